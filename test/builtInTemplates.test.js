import isEqual from 'fast-deep-equal';
import { editForm, prepareForm } from '../src/Domain/Form/formState';
import { FORMULAS } from '../src/Domain/Formula/formulas';
import { createCopyDraft, toDefinition } from '../src/Domain/Template/drafts';
import { listFieldEntries } from '../src/Domain/Template/fieldScopes';
import { validateTemplate } from '../src/Domain/Template/validateTemplate';
import { indexById } from '../src/Utils/collections';
import { LIBRARY_KEYS, loadBuiltInTemplate } from './builtInTemplates';
import { buildMember, buildProject } from './factories';
import { buildFilledSurvey, listVisibleFields } from './fillTemplate';
import { listSampleAnswers } from './sampleAnswers';

/** Returns a filled form of template, and edits that clear each answer or replace it. */
const buildFormAndEdits = template => {
  const [project, user] = [buildProject(), buildMember()];
  const { survey, points } = buildFilledSurvey({
    project,
    template,
    author: user,
  });
  const form = prepareForm({
    template,
    isEditable: true,
    values: survey.values,
    context: { project, points: indexById(points) },
  });
  const edits = listVisibleFields(template.fields, form.values)
    .filter(({ field }) => field.type !== 'computed')
    .flatMap(({ field, path }) =>
      [
        { value: null, attachments: [] },
        ...listSampleAnswers(field, { project, user, survey }),
      ].map(answer => ({ path, ...answer })),
    );
  return { form, edits };
};

describe.each(LIBRARY_KEYS)('%s', libraryKey => {
  const template = loadBuiltInTemplate(libraryKey);

  test('passes the builder’s validation', () => {
    expect(
      validateTemplate(template).map(
        ({ field, message }) => `${field?.key}: ${message}`,
      ),
    ).toEqual([]);
  });

  test('uses only registered formulas', () => {
    const formulaKeys = listFieldEntries(template).flatMap(
      ({ field }) => field.formula ?? [],
    );

    expect(formulaKeys.filter(key => !FORMULAS[key])).toEqual([]);
  });

  test('gives an edit the same results as evaluating the whole form', () => {
    const { form, edits } = buildFormAndEdits(template);

    const mismatchedEdits = edits.filter(edit => {
      const editedForm = editForm(form, edit);
      return !isEqual(editedForm, prepareForm(editedForm));
    });

    expect(mismatchedEdits).toEqual([]);
  });

  test('names its source and edition', () => {
    expect(template.properties).toMatchObject({
      source: expect.any(String),
      edition: expect.any(String),
    });
  });

  test('keeps every key when it is duplicated', () => {
    const { discipline, properties, sections, fields } = template;

    expect(toDefinition(createCopyDraft(template))).toEqual({
      name: `${template.name} (copy)`,
      discipline,
      properties,
      sections,
      fields,
    });
  });
});
