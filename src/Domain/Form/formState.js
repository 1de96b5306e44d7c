import { groupBy } from '../../Utils/collections';
import { findAffectedKeys } from './affectedKeys';
import { evaluateForm } from './evaluateForm';
import { setValueAt } from './paths';
import { clearSignatures, hasSignature } from './signatures';

/** Adds evaluateForm's result to a loaded form. A locked survey keeps its stored results. */
export const prepareForm = form => ({
  ...form,
  ...evaluateForm(form.template, form.values, {
    ...form.context,
    isLocked: !form.isEditable,
  }),
});

const CONTEXT_KEYS = { point: 'points', photo: 'photos' };

const mergeAttachment = (context, changes) => {
  const key = CONTEXT_KEYS[changes.type];
  const record = { ...context[key]?.[changes.id], ...changes };
  return { ...context, [key]: { ...context[key], [record.id]: record } };
};

/** Returns the entries of entriesByPath that are within a top-level field not in fieldKeys. */
const omitFields = (entriesByPath, fieldKeys) =>
  Object.fromEntries(
    Object.entries(entriesByPath).filter(
      ([pathKey]) => pathKey !== '' && !fieldKeys.has(pathKey.split('/')[0]),
    ),
  );

const sortByField = (issues, fields) => {
  const issuesByKey = groupBy(issues, issue => issue.path[0]);
  return fields.flatMap(field => issuesByKey.get(field.key) ?? []);
};

/** Returns form with evaluation, which covers only fieldKeys, in place of their previous results. */
const mergeEvaluation = (form, evaluation, fieldKeys) => {
  const keptIssues = form.issues.filter(issue => !fieldKeys.has(issue.path[0]));
  const mergeByPath = name => ({
    ...omitFields(form[name], fieldKeys),
    ...evaluation[name],
  });
  return {
    ...form,
    values: evaluation.values,
    issues:
      evaluation.issues.length > 0
        ? sortByField(
            [...keptIssues, ...evaluation.issues],
            form.template.fields,
          )
        : keptIssues,
    inputsByPath: mergeByPath('inputsByPath'),
    hiddenKeysByPath: mergeByPath('hiddenKeysByPath'),
  };
};

/** Returns form with value at path. Only the fields that can depend on it are evaluated again. */
export const editForm = (form, { path, value, attachments }) => {
  const { template } = form;
  const context = attachments.reduce(mergeAttachment, form.context);
  const values = clearSignatures(
    template.fields,
    setValueAt(form.values, path, value),
    path,
  );
  const signedKeys = template.fields
    .filter(hasSignature)
    .map(field => field.key);
  const fieldKeys = findAffectedKeys(template, [path[0], ...signedKeys]);
  return mergeEvaluation(
    { ...form, context },
    evaluateForm(template, values, context, fieldKeys),
    fieldKeys,
  );
};
