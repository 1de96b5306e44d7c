const PRESENT_MARK = { tone: 'success', icon: 'check', state: 'present' };
const ABSENT_MARK = { tone: 'info', icon: 'close', state: 'absent' };
const UNDETERMINED_MARK = {
  tone: 'neutral',
  icon: 'circle-outline',
  state: 'undetermined',
};
const SUGGESTED_MARK = {
  tone: 'warning',
  icon: 'help-circle-outline',
  state: 'suggestion to confirm',
};

/** Returns the tone, icon and words for a finding that is true, false, or absent while undetermined. */
export const getFindingMark = (finding, hasPendingSuggestion) => {
  if (typeof finding === 'boolean') {
    return finding ? PRESENT_MARK : ABSENT_MARK;
  }
  return hasPendingSuggestion ? SUGGESTED_MARK : UNDETERMINED_MARK;
};
