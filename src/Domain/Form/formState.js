import { indexById } from '../../Utils/collections';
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

/** Returns form with value at path, evaluated again. */
export const editForm = (form, { path, value, attachments }) => {
  const points = attachments.filter(attachment => attachment.type === 'point');
  const context =
    points.length > 0
      ? {
          ...form.context,
          points: { ...form.context.points, ...indexById(points) },
        }
      : form.context;
  const values = clearSignatures(
    form.template.fields,
    setValueAt(form.values, path, value),
    path,
  );
  return { ...form, context, ...evaluateForm(form.template, values, context) };
};
