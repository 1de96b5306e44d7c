import { createDefaultValues } from '../src/Domain/Form/defaults';
import { isError } from '../src/Domain/Form/evaluateForm';
import { editForm, prepareForm } from '../src/Domain/Form/formState';
import { isEmptyValue, isFieldHidden } from '../src/Domain/Form/values';
import { summarizeSurvey } from '../src/Domain/Survey/summary';
import { buildSurvey } from './factories';
import { listSampleAnswers } from './sampleAnswers';

const SURVEY_TIME = '2026-06-30T09:30:00';

/** Returns [{ field, path, value }] for the visible fields of values and of its rows. */
export const listVisibleFields = (fields, values, parentPath = []) =>
  fields
    .filter(field => !isFieldHidden(field, values))
    .flatMap(field => {
      const path = [...parentPath, field.key];
      const value = values[field.key];
      const rows = field.columns ? value ?? [] : [];
      return [
        { field, path, value },
        ...rows.flatMap(row =>
          listVisibleFields(field.columns, row, [...path, row.id]),
        ),
      ];
    });

// Any other edit clears a signature, so signatures come last.
const findNextQuestion = ({ template, values }) => {
  const unanswered = listVisibleFields(template.fields, values).filter(
    ({ field, value }) => field.type !== 'computed' && isEmptyValue(value),
  );
  return unanswered.find(({ field }) => !field.isSignature) ?? unanswered[0];
};

const countHiddenFields = ({ form }) =>
  Object.values(form.hiddenKeysByPath).flat().length;

/** Applies the sample answer that reveals the most fields. Returns { form, attachments }. */
const answerQuestion = (form, { field, path }, sources) =>
  listSampleAnswers(field, sources)
    .map(answer => ({
      form: editForm(form, { path, ...answer }),
      attachments: answer.attachments,
    }))
    .sort(
      (first, second) => countHiddenFields(first) - countHiddenFields(second),
    )[0];

/**
 * Answers every visible field of template through the form engine, starting from its defaults and
 * values. Returns the records of a submitted survey as { survey, points, photos }, or throws if the
 * form has an error. The other keys override the survey's.
 */
export const buildFilledSurvey = ({
  project,
  template,
  author,
  values,
  ...overrides
}) => {
  const survey = buildSurvey({
    project,
    template,
    author,
    status: 'submitted',
    ...overrides,
  });
  const sources = { project, user: author, survey, now: SURVEY_TIME };
  const attachments = [];
  let form = prepareForm({
    template,
    isEditable: true,
    values: { ...createDefaultValues(template.fields, sources), ...values },
    context: { project, points: {} },
  });
  for (
    let question = findNextQuestion(form);
    question;
    question = findNextQuestion(form)
  ) {
    const result = answerQuestion(form, question, sources);
    form = result.form;
    attachments.push(...result.attachments);
  }
  const error = form.issues.find(isError);
  if (error) {
    throw new Error(
      `Template "${template.name}" has an error at ${error.path.join('/')}: ${
        error.message
      }`,
    );
  }
  return {
    survey: {
      ...survey,
      values: form.values,
      summary: summarizeSurvey(template, form.values),
    },
    points: attachments.filter(({ type }) => type === 'point'),
    photos: attachments.filter(({ type }) => type === 'photo'),
  };
};
