import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, RowCard } from '../../../Control/Card';
import { ChipBar } from '../../../Control/ChipBar';
import { EmptyState } from '../../../Control/EmptyState';
import { List } from '../../../Control/List';
import { ListRow } from '../../../Control/ListRow';
import { PromptSheet } from '../../../Control/PromptSheet';
import { describeCondition } from '../../../Domain/Template/conditionClauses';
import {
  addSection,
  createSection,
  listSectionFields,
} from '../../../Domain/Template/editSections';
import { getRootScope } from '../../../Domain/Template/fieldScopes';
import { getSectionLabel } from '../../../Domain/Template/labels';
import { getIssueSectionKey } from '../../../Domain/Template/validateTemplate';
import { CARD_GAP } from '../../../Themes/metrics';
import { FieldRow } from '../Item/FieldRow';
import { ListHeading } from '../Item/ListHeading';
import { useDraft } from '../useDraft';

const ADD_SECTION_CHIP = { value: '$add', label: 'Add section', icon: 'plus' };

const getDraftId = field => field.draftId;

const buildChip = (section, issues) => {
  const chip = { value: section.key, label: getSectionLabel(section) };
  return issues.some(issue => getIssueSectionKey(issue) === section.key)
    ? {
        ...chip,
        icon: 'alert-circle-outline',
        iconColor: 'errorText',
        accessibilityLabel: `${chip.label}, has a problem`,
      }
    : chip;
};

const SectionRow = ({ section }) => {
  const navigation = useNavigation();
  const { draft, issues } = useDraft();
  const issue = issues.find(candidate => candidate.section === section);
  const describeVisibility = () =>
    section.visibleWhen &&
    `Shown when ${describeCondition(section.visibleWhen, getRootScope(draft))}`;
  return (
    <RowCard>
      <ListRow
        icon={issue ? 'alert-circle-outline' : 'tune-variant'}
        color={issue ? 'errorText' : 'text'}
        title="Section settings"
        subtitle={issue?.message ?? describeVisibility()}
        onPress={() =>
          navigation.navigate('SectionEditor', { sectionKey: section.key })
        }
      />
    </RowCard>
  );
};

/** The draft's sections as chips, and the fields of section. */
export const BuilderFields = ({ section, onSectionChange }) => {
  const { draft, issues, applyEdit } = useDraft();
  const [isReordering, setIsReordering] = useState(false);
  const [isAddingSection, setIsAddingSection] = useState(false);
  const fields = listSectionFields(draft, section.key);

  const handleAddSection = label => {
    const newSection = createSection(label);
    applyEdit(addSection, newSection);
    onSectionChange(newSection.key);
  };

  const renderField = ({ index }) => (
    <CardSegment isFirst={index === 0} isLast={index === fields.length - 1}>
      <FieldRow siblings={fields} index={index} isReordering={isReordering} />
    </CardSegment>
  );

  return (
    <>
      <ChipBar
        hasSurface
        chips={[
          ...draft.sections.map(other => buildChip(other, issues)),
          ADD_SECTION_CHIP,
        ]}
        value={section.key}
        onChange={key =>
          key === ADD_SECTION_CHIP.value
            ? setIsAddingSection(true)
            : onSectionChange(key)
        }
      />
      <List
        key={section.key}
        data={fields}
        keyExtractor={getDraftId}
        renderItem={renderField}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionRow section={section} />
            {fields.length > 0 && (
              <ListHeading
                title="Fields"
                itemCount={fields.length}
                isReordering={isReordering}
                onReorderingChange={setIsReordering}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="form-select"
            title="No fields yet"
            message="Use Add field for each thing the crew should record in this section."
          />
        }
      />
      {isAddingSection && (
        <PromptSheet
          title="New section"
          label="Section name"
          confirmLabel="Add section"
          onConfirm={handleAddSection}
          onClose={() => setIsAddingSection(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
