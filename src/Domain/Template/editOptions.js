import { createStableKey } from './drafts';

export const createOption = label => ({
  value: createStableKey('option'),
  label,
});

/** Returns an option for each line of text that is not blank. */
export const parseOptionList = text =>
  text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean)
    .map(createOption);

/** Removes option and, from a checklist, its sub-items, which could no longer be reached. */
export const removeOption = (options, option) =>
  options.filter(other => other !== option && other.parent !== option.value);
