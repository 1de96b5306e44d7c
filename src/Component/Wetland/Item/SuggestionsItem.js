import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Button } from '../../../Control/Button';
import { RowCard } from '../../../Control/Card';
import { SectionLabel } from '../../../Control/SectionLabel';
import { isPending } from '../../../Domain/Wetland/reviewIndicators';
import { TOUCH_TARGET } from '../../../Themes/metrics';
import { RejectionSheet } from '../Page/RejectionSheet';
import { useIndicatorDecisions } from '../useIndicatorDecisions';

const STATE_BADGES = {
  pending: { tone: 'warning', icon: 'help-circle-outline', label: 'Undecided' },
  confirmed: { tone: 'success', icon: 'check', label: 'Confirmed' },
  derived: { tone: 'success', icon: 'check', label: 'Counted' },
  rejected: { tone: 'neutral', icon: 'close', label: 'Rejected' },
};

const SuggestionRow = ({
  suggestion,
  remark,
  isReadOnly,
  onConfirm,
  onReject,
  onRestore,
}) => {
  const { title, explanation, condition, state } = suggestion;
  const isRejected = state === 'rejected';
  const actionLabel = isRejected ? 'Restore' : 'Reject';
  return (
    <View style={styles.row}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {isPending(suggestion) && !isReadOnly ? (
          <Button
            variant="tonal"
            label="Confirm"
            aria-label={`Confirm ${title}`}
            style={styles.confirm}
            onPress={onConfirm}
          />
        ) : (
          <Badge {...STATE_BADGES[state]} />
        )}
      </View>
      <AppText variant="secondary" color="secondaryText">
        {explanation}
      </AppText>
      {condition && !isRejected && (
        <AppText variant="secondary" color="warningText">
          {condition}
        </AppText>
      )}
      {isRejected && <AppText variant="secondary">“{remark}”</AppText>}
      {!isReadOnly && (
        <Button
          variant="text"
          label={actionLabel}
          aria-label={`${actionLabel} ${title}`}
          style={styles.action}
          onPress={isRejected ? onRestore : onReject}
        />
      )}
    </View>
  );
};

/** The indicators that the data support, each with its reason, for the user to confirm or reject. */
export const SuggestionsItem = ({ field, value, isReadOnly }) => {
  const { rejections, setChecked, rejectSuggestion, restoreSuggestion } =
    useIndicatorDecisions({
      checklistKey: field.inputs.checked.rows,
      findingsKey: field.key,
    });
  const [suggestionToReject, setSuggestionToReject] = useState(null);
  const suggestions = value?.suggestions ?? [];

  return (
    <>
      <SectionLabel>{field.title}</SectionLabel>
      <RowCard role="group" aria-label={field.title}>
        {suggestions.map(suggestion => (
          <SuggestionRow
            key={suggestion.id}
            suggestion={suggestion}
            remark={rejections[suggestion.id]}
            isReadOnly={isReadOnly}
            onConfirm={() => setChecked(suggestion.codes, true)}
            onReject={() => setSuggestionToReject(suggestion)}
            onRestore={() => restoreSuggestion(suggestion)}
          />
        ))}
        {suggestions.length === 0 && (
          <AppText variant="secondary" color="secondaryText" style={styles.row}>
            {isReadOnly
              ? 'None'
              : `None so far. ${value?.openQuestion ?? field.help}`}
          </AppText>
        )}
      </RowCard>
      {suggestionToReject && (
        <RejectionSheet
          suggestion={suggestionToReject}
          onReject={rejectSuggestion}
          onClose={() => setSuggestionToReject(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 16, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  confirm: { minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
  action: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    marginTop: -6,
    marginBottom: -12,
    paddingHorizontal: 0,
  },
});
