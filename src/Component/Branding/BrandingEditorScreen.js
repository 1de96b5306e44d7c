import { useRef, useState } from 'react';
import { Button } from '../../Control/Button';
import { Card, RowCard } from '../../Control/Card';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { Footer } from '../../Control/Footer';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { TextField } from '../../Control/TextField';
import {
  BRAND_COLORS,
  parseHexColor,
  validateBranding,
} from '../../Domain/Report/branding';
import { useCommand } from '../../Hooks/useCommand';
import { useUser } from '../../Hooks/useUser';
import { brandingEndpoints } from '../../Redux/Endpoints/brandingEndpoints';
import { createId } from '../../Utils/ids';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { PagePreview } from './Page/BrandPreview';
import { ColorField } from './Page/ColorField';
import { LogoField } from './Page/LogoField';

const MAX_TEXT_LENGTH = 200;

const createBlankProfile = () => ({
  id: createId(),
  name: '',
  headerText: '',
  brandColor: BRAND_COLORS[0].value,
  mediaId: null,
});

/** Edits route.params.profile, or creates a profile if it is absent. */
export const BrandingEditorScreen = ({ navigation, route }) => {
  const isNew = !route.params.profile;
  const { orgId } = useUser();
  const scrollRef = useRef(null);
  const [profile] = useState(route.params.profile ?? createBlankProfile);
  const [changes, setChanges] = useState({});
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [saveProfile, isSaving] = useCommand(
    brandingEndpoints.saveBrandingProfile,
  );

  const fields = { ...profile, ...changes };
  const brandColor = parseHexColor(fields.brandColor) ?? profile.brandColor;
  const errors = validateBranding(fields);
  const shownErrors = wasSaveAttempted ? errors : {};
  const addChanges = values =>
    setChanges(current => ({ ...current, ...values }));
  const saveAndClose = values =>
    saveProfile({ ...values, id: profile.id }, () =>
      navigation.popTo('Branding'),
    );

  const handleSave = () => {
    setWasSaveAttempted(true);
    if (errors.name) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (errors.brandColor) {
      scrollRef.current.scrollToEnd();
    } else {
      saveAndClose({ ...(isNew ? fields : changes), brandColor });
    }
  };

  const deleteAction = !isNew &&
    profile.id !== orgId && {
      icon: 'trash-can-outline',
      label: 'Delete profile',
      onPress: () => setIsConfirmingDelete(true),
    };

  return (
    <Screen>
      <Header
        title={isNew ? 'New profile' : 'Edit branding'}
        onClose={navigation.goBack}
        action={deleteAction}
      />
      <FormScrollView ref={scrollRef}>
        <RowCard>
          <PagePreview profile={{ ...fields, brandColor }} />
        </RowCard>
        <Card>
          <TextField
            isRequired
            label="Name on reports"
            value={fields.name}
            error={shownErrors.name}
            maxLength={MAX_TEXT_LENGTH}
            autoCapitalize="words"
            onChangeText={name => addChanges({ name })}
          />
          <TextField
            label="Header text"
            placeholder="Such as your address"
            value={fields.headerText}
            maxLength={MAX_TEXT_LENGTH}
            onChangeText={headerText => addChanges({ headerText })}
          />
          <LogoField
            mediaId={fields.mediaId}
            onChange={mediaId => addChanges({ mediaId, remotePath: null })}
          />
          <ColorField
            value={fields.brandColor}
            error={shownErrors.brandColor}
            onChange={text => addChanges({ brandColor: text })}
          />
        </Card>
      </FormScrollView>
      <Footer>
        <Button label="Save branding" isBusy={isSaving} onPress={handleSave} />
      </Footer>
      <LeaveGuard isActive={Object.keys(changes).length > 0} />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this profile?"
          message="Reports that were made with it do not change."
          confirmLabel="Delete"
          onConfirm={() => saveAndClose({ deleted: true })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
};
