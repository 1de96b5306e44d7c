import { evaluateForm } from './evaluateForm';
import { setValueAt } from './paths';
import { clearSignatures } from './signatures';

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

/** Returns form with value at path, evaluated again. */
export const editForm = (form, { path, value, attachments }) => {
  const context = attachments.reduce(mergeAttachment, form.context);
  const values = clearSignatures(
    form.template.fields,
    setValueAt(form.values, path, value),
    path,
  );
  return { ...form, context, ...evaluateForm(form.template, values, context) };
};
