import { useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipBar } from '../../../Control/ChipBar';
import { Banner, Notice } from '../../../Control/Notice';
import { isError } from '../../../Domain/Form/evaluateForm';
import { isSectionComplete, listSections } from '../../../Domain/Form/sections';
import { useFormSelector, useHiddenKeys } from '../../../Hooks/useOpenForm';
import { CARD_GAP } from '../../../Themes/metrics';
import { formatCount } from '../../../Utils/format';
import { FieldList } from './FieldList';

const ROOT_PATH = [];

/** Returns the keys of the top-level fields that hold an error, in form order. */
const listErrorKeys = form => [
  ...new Set(form.issues.filter(isError).map(issue => issue.path[0])),
];

const SectionChips = ({ sections, value, onChange }) => {
  const chips = useFormSelector((form, state) => {
    const errorKeys = new Set(listErrorKeys(form));
    return sections.map(section => {
      const chip = { value: section.key, label: section.label };
      const hasError = section.fields.some(field => errorKeys.has(field.key));
      if (hasError && state.openSurvey.wasSubmitAttempted) {
        return {
          ...chip,
          icon: 'alert-circle-outline',
          iconColor: 'errorText',
          accessibilityLabel: `${chip.label}, needs attention`,
        };
      }
      const isComplete =
        form.isEditable && !hasError && isSectionComplete(section, form.values);
      return isComplete
        ? {
            ...chip,
            icon: 'check-circle',
            accessibilityLabel: `${chip.label}, complete`,
          }
        : chip;
    });
  });
  return <ChipBar hasSurface chips={chips} value={value} onChange={onChange} />;
};

const ErrorBanner = ({ currentKey, onSelect }) => {
  const errorKeys = useFormSelector((form, state) =>
    state.openSurvey.wasSubmitAttempted ? listErrorKeys(form) : [],
  );
  if (errorKeys.length === 0) {
    return null;
  }
  const nextKey =
    errorKeys[(errorKeys.indexOf(currentKey) + 1) % errorKeys.length];
  return (
    <Banner
      tone="error"
      title={formatCount(errorKeys.length, 'field')}
      message={errorKeys.length === 1 ? 'needs attention' : 'need attention'}
      actionLabel="Next"
      onPress={() => onSelect(nextKey)}
    />
  );
};

/** The open survey's section chips and fields. ref exposes showField(key). */
export const FormSections = ({ ref, header }) => {
  const template = useFormSelector(form => form.template);
  const hiddenKeys = useHiddenKeys(ROOT_PATH);
  const sections = useMemo(
    () => listSections(template, hiddenKeys),
    [template, hiddenKeys],
  );
  const [selection, setSelection] = useState({});
  const section = sections.find(({ key }) => key === selection.sectionKey) ??
    sections[0] ?? { fields: [] };

  const showField = key => {
    const fieldSection = sections.find(({ fields }) =>
      fields.some(field => field.key === key),
    );
    setSelection({ sectionKey: fieldSection?.key, scrollTarget: { key } });
  };
  useImperativeHandle(ref, () => ({ showField }));

  return (
    <>
      {sections.length > 1 && (
        <SectionChips
          sections={sections}
          value={section.key}
          onChange={sectionKey => setSelection({ sectionKey })}
        />
      )}
      <ErrorBanner
        currentKey={selection.scrollTarget?.key}
        onSelect={showField}
      />
      <FieldList
        key={section.key}
        fields={section.fields}
        parentPath={ROOT_PATH}
        scrollTarget={selection.scrollTarget}
        header={
          <>
            {section === sections[0] && header}
            {Boolean(section.help) && (
              <Notice
                tone="neutral"
                message={section.help}
                style={styles.help}
              />
            )}
          </>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ help: { marginBottom: CARD_GAP } });
