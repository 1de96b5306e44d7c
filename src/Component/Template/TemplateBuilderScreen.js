import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../Control/Button';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { HeaderTabs } from '../../Control/HeaderTabs';
import { Banner } from '../../Control/Notice';
import { Screen } from '../../Control/Screen';
import { addField, createField } from '../../Domain/Template/editFields';
import { getDraftName } from '../../Domain/Template/labels';
import {
  FIELD_LIMIT_MESSAGE,
  getIssueSectionKey,
  MAX_FIELD_COUNT,
} from '../../Domain/Template/validateTemplate';
import { useCommand } from '../../Hooks/useCommand';
import { templateEndpoints } from '../../Redux/Endpoints/templateEndpoints';
import { selectDraftSaveError } from '../../Redux/templateDraftSlice';
import { flushDraft } from '../../Redux/templateDraftThunks';
import { formatCount } from '../../Utils/format';
import { showErrorToast, showToast } from '../../Utils/toast';
import { ButtonPair } from '../Shared/ButtonPair';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { BuilderDetails } from './Page/BuilderDetails';
import { BuilderFields } from './Page/BuilderFields';
import { BuilderPreview } from './Page/BuilderPreview';
import { AutosaveErrorBanner, OutdatedBaseBanner } from './Page/DraftBanners';
import { FieldTypeSheet } from './Page/FieldTypeSheet';
import { useDraft } from './useDraft';

const TABS = [
  { value: 'fields', label: 'Fields' },
  { value: 'details', label: 'Details' },
  { value: 'preview', label: 'Preview' },
];

const DETAIL_PROPERTIES = ['name', 'summaryField'];

/** Edits the open draft. Back keeps it as an unfinished edit; Save makes it a version. */
export const TemplateBuilderScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { draft, issues, applyEdit } = useDraft();
  const saveError = useSelector(selectDraftSaveError);
  const [saveVersion, isSaving] = useCommand(
    templateEndpoints.saveTemplateVersion,
  );
  const [discardDraft] = useCommand(templateEndpoints.discardTemplateDraft);
  const [tab, setTab] = useState('fields');
  const [sectionKey, setSectionKey] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const section =
    draft.sections.find(({ key }) => key === sectionKey) ?? draft.sections[0];
  const closeSheet = () => setOpenSheet(null);

  const showIssue = issue => {
    setTab(DETAIL_PROPERTIES.includes(issue.property) ? 'details' : 'fields');
    setSectionKey(getIssueSectionKey(issue));
  };

  const openIssue = issue => {
    showIssue(issue);
    if (issue.field) {
      navigation.push('FieldEditor', { draftId: issue.field.draftId });
    }
  };

  // An autosave that was still queued would bring the draft back after runCommand removes it.
  const closeDraft = async (runCommand, argument, message) => {
    await dispatch(flushDraft());
    runCommand(argument, () => {
      showToast(message);
      navigation.popTo('TemplateLibrary');
    });
  };

  const handleSave = () => {
    setWasSaveAttempted(true);
    if (issues.length > 0) {
      showIssue(issues[0]);
    } else {
      closeDraft(saveVersion, draft, `${getDraftName(draft)} saved`);
    }
  };

  const saveProps = {
    label: 'Save form',
    isBusy: isSaving,
    onPress: handleSave,
  };

  const openTypeSheet = () =>
    draft.fields.length < MAX_FIELD_COUNT
      ? setOpenSheet('type')
      : showErrorToast(FIELD_LIMIT_MESSAGE);

  const handleAddField = type => {
    const field = createField(type);
    applyEdit(addField, section.key, field);
    navigation.push('FieldEditor', { draftId: field.draftId, isNew: true });
  };

  return (
    <Screen>
      <Header
        title={getDraftName(draft)}
        subtitle={`${
          draft.baseTemplateId ? 'New version' : 'New form'
        } · ${formatCount(draft.fields.length, 'field')}`}
        action={{
          icon: 'trash-can-outline',
          label: 'Discard edit',
          onPress: () => setOpenSheet('discard'),
        }}
        onBack={navigation.goBack}
      >
        <HeaderTabs tabs={TABS} value={tab} onChange={setTab} />
      </Header>
      <AutosaveErrorBanner />
      <OutdatedBaseBanner draft={draft} />
      {wasSaveAttempted && issues.length > 0 && (
        <Banner
          tone="error"
          title={formatCount(issues.length, 'problem')}
          message={
            draft.fields.length === 0
              ? 'to fix: add at least one field'
              : 'to fix before saving'
          }
          actionLabel="Show"
          onPress={() => openIssue(issues[0])}
        />
      )}
      {tab === 'fields' && (
        <BuilderFields section={section} onSectionChange={setSectionKey} />
      )}
      {tab === 'details' && <BuilderDetails />}
      {tab === 'preview' && <BuilderPreview section={section} />}
      <Footer>
        {tab === 'fields' ? (
          <ButtonPair
            secondary={{
              icon: 'plus',
              label: 'Add field',
              onPress: openTypeSheet,
            }}
            primary={saveProps}
          />
        ) : (
          <Button {...saveProps} />
        )}
      </Footer>
      {openSheet === 'type' && (
        <FieldTypeSheet
          title="Add a field"
          onSelect={handleAddField}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          isDestructive
          title="Discard this edit?"
          message="Everything you changed since the last save is lost. Saved versions and their surveys stay."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() =>
            closeDraft(discardDraft, draft.familyId, 'Edit discarded')
          }
          onClose={closeSheet}
        />
      )}
      <LeaveGuard
        isActive={saveError !== null}
        message="Your latest changes could not be saved on this phone."
      />
    </Screen>
  );
};
