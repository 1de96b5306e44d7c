import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import { getValueAt, toPathKey } from '../Domain/Form/paths';
import { selectForm } from '../Redux/openSurveySlice';

const NO_KEYS = [];
const NO_INPUTS = {};

/**
 * Returns select(form, state) for the open survey, and re-renders only when that value changes.
 * form has the keys of loadSurveyForm's and evaluateForm's results.
 */
export const useFormSelector = select =>
  useSelector(
    state => (selectForm(state) ? select(selectForm(state), state) : undefined),
    isEqual,
  );

export const useFieldValue = path =>
  useFormSelector(form => getValueAt(form.values, path));

/** Returns the resolved inputs of the field at path, which is not a computed field. */
export const useFieldInputs = path =>
  useFormSelector(form => form.inputsByPath[toPathKey(path)]) ?? NO_INPUTS;

/** Returns the keys of the hidden fields of the survey (path []) or of the row at path. */
export const useHiddenKeys = path =>
  useFormSelector(form => form.hiddenKeysByPath[toPathKey(path)]) ?? NO_KEYS;

const isIssueShown = (issue, state) =>
  !issue.isDeferred || state.openSurvey.wasSubmitAttempted;

const isWithin = (issuePath, path) =>
  path.every((step, index) => issuePath[index] === step);

/** Returns the issues on display at path and, for a table or row, below it. */
export const useIssuesWithin = path =>
  useFormSelector((form, state) =>
    form.issues.filter(
      issue => isIssueShown(issue, state) && isWithin(issue.path, path),
    ),
  ) ?? NO_KEYS;
