import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { IconTile } from '../../../Control/IconTile';
import { Touchable } from '../../../Control/Touchable';
import { moveField } from '../../../Domain/Template/editFields';
import { getFieldLabel, getFieldType } from '../../../Domain/Template/labels';
import { isIssueWithin } from '../../../Domain/Template/validateTemplate';
import { formatCount, joinDetails } from '../../../Utils/format';
import { useDraft } from '../useDraft';
import { MoveButtons } from './MoveButtons';

const describeType = field => {
  const label = field.isSignature ? 'Signature' : getFieldType(field).label;
  return field.unit ? `${label} (${field.unit})` : label;
};

const describeField = field =>
  joinDetails(
    describeType(field),
    field.options && formatCount(field.options.length, 'option'),
    field.type === 'table' && formatCount(field.columns.length, 'column'),
    field.required && 'Required',
    field.visibleWhen && 'Conditional',
  );

const describeIssue = (issue, field) =>
  issue.field === field
    ? issue.message
    : `${getFieldLabel(issue.field)}: ${issue.message}`;

const MovableFieldRow = ({ siblings, index }) => {
  const { applyEdit } = useDraft();
  const field = siblings[index];

  return (
    <View style={[styles.row, styles.reorderingRow]}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.texts}>
        {getFieldLabel(field)}
      </AppText>
      <MoveButtons
        label={getFieldLabel(field)}
        index={index}
        count={siblings.length}
        onMove={newIndex => applyEdit(moveField, field.draftId, newIndex)}
      />
    </View>
  );
};

const EditableFieldRow = ({ field }) => {
  const navigation = useNavigation();
  const { issues } = useDraft();
  const issue = issues.find(candidate => isIssueWithin(candidate, field));

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.push('FieldEditor', { draftId: field.draftId })}
    >
      <IconTile
        icon={issue ? 'alert-circle-outline' : getFieldType(field).icon}
        tone={issue ? 'error' : 'success'}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getFieldLabel(field)}
        </AppText>
        <AppText
          variant="secondary"
          color={issue ? 'errorText' : 'secondaryText'}
        >
          {issue ? describeIssue(issue, field) : describeField(field)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
};

/** The field at index of siblings. It opens its editor or, while isReordering, moves. */
export const FieldRow = ({ siblings, index, isReordering }) =>
  isReordering ? (
    <MovableFieldRow siblings={siblings} index={index} />
  ) : (
    <EditableFieldRow field={siblings[index]} />
  );

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  reorderingRow: { paddingRight: 4 },
  texts: { flex: 1 },
});
