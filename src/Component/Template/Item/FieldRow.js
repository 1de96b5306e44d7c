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

const describeField = (field, typeLabel) =>
  joinDetails(
    field.isSignature ? 'Signature' : typeLabel,
    field.unit,
    field.options && formatCount(field.options.length, 'option'),
    field.type === 'table' && formatCount(field.columns.length, 'column'),
    field.required && 'Required',
    field.visibleWhen && 'Conditional',
  );

const describeIssue = (issue, field) =>
  issue.field === field
    ? issue.message
    : `${getFieldLabel(issue.field)}: ${issue.message}`;

/** The field at index of siblings. It opens its editor or, while isReordering, moves. */
export const FieldRow = ({ siblings, index, isReordering }) => {
  const navigation = useNavigation();
  const { issues, applyEdit } = useDraft();
  const field = siblings[index];
  const type = getFieldType(field);
  const issue = issues.find(candidate => isIssueWithin(candidate, field));

  const content = (
    <>
      <IconTile
        icon={issue ? 'alert-circle-outline' : type.icon}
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
          {issue
            ? describeIssue(issue, field)
            : describeField(field, type.label)}
        </AppText>
      </View>
    </>
  );

  return isReordering ? (
    <View style={[styles.row, styles.reorderingRow]}>
      {content}
      <MoveButtons
        label={getFieldLabel(field)}
        index={index}
        count={siblings.length}
        onMove={newIndex => applyEdit(moveField, field.draftId, newIndex)}
      />
    </View>
  ) : (
    <Touchable
      style={styles.row}
      onPress={() => navigation.push('FieldEditor', { draftId: field.draftId })}
    >
      {content}
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
};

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
