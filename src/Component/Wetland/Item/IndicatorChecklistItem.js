import { useState } from 'react';
import { listIndicatorChoices } from '../../../Domain/Wetland/indicatorTable';
import { useFieldInputs } from '../../../Hooks/useOpenForm';
import { joinDetails } from '../../../Utils/format';
import { ChecklistCard } from '../../Survey/Item/ChecklistItem';
import { RejectionSheet } from '../Page/RejectionSheet';
import { useIndicatorDecisions } from '../useIndicatorDecisions';

// In display order.
const GROUP_LABELS = {
  primary: 'Primary: one is enough',
  secondary: 'Secondary: two are needed',
  other: 'Recorded, but not counted',
  approved: 'One is enough',
  problematic: 'Problematic soils: only with wetland vegetation and hydrology',
  ignored: 'Not used in this region or subregion',
};

const STATE_HINTS = {
  pending: 'Suggested',
  derived: 'From your observations',
  rejected: 'Rejected',
};

/** The checkboxes of the point's region. Clearing one that the observations derive takes a remark. */
export const IndicatorChecklistItem = itemProps => {
  const { field, path } = itemProps;
  const { site = {}, findings: { checkedCodes = [], suggestions = [] } = {} } =
    useFieldInputs(path);
  const { setChecked, rejectSuggestion, restoreSuggestion } =
    useIndicatorDecisions({
      checklistKey: field.key,
      findingsKey: field.inputs.findings,
    });
  const [suggestionToReject, setSuggestionToReject] = useState(null);
  const findSuggestion = code =>
    suggestions.find(({ codes }) => codes.includes(code));

  const choices = listIndicatorChoices(field.items, site, checkedCodes);
  const items = Object.entries(GROUP_LABELS).flatMap(([group, groupLabel]) =>
    choices
      .filter(choice => choice.group === group)
      .map(({ code, label, note }) => ({
        value: code,
        label,
        group: groupLabel,
        help: joinDetails(STATE_HINTS[findSuggestion(code)?.state], note),
      })),
  );

  const handleToggle = ({ value: code }, isChecked) => {
    const suggestion = findSuggestion(code);
    if (!suggestion?.isDerived) {
      setChecked([code], isChecked);
    } else if (isChecked) {
      restoreSuggestion(suggestion);
    } else {
      setSuggestionToReject(suggestion);
    }
  };

  return (
    <>
      <ChecklistCard
        {...itemProps}
        field={{ ...field, items }}
        derivedValues={checkedCodes}
        onToggle={handleToggle}
      />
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
