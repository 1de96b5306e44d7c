import { formatValue } from '../src/Domain/Form/formatValue';
import { LIBRARY_FORMULAS } from '../src/Domain/Formula/libraryFormulas';
import { LIBRARY_KEYS } from '../test/builtInTemplates';
import { buildFilledSurvey, listVisibleFields } from '../test/fillTemplate';
import { createAndReadReport } from '../test/readPdf';
import { expect, test } from './fixtures';

// The Corps sheet prints the symbol that it reads from the MLRA text, so that needs a real one.
const INITIAL_VALUES = { wetlandDetermination: { mlra: '17' } };

// A narrow cell wraps its text, even inside a word.
const removeSpaces = text => text.replace(/\s/g, '');

/** Returns survey's typed answers, library formula results and headline result as the app shows them. */
const listAnswers = (template, survey) =>
  listVisibleFields(template.fields, survey.values)
    .filter(
      ({ field }) =>
        field.type === 'text' ||
        field.formula in LIBRARY_FORMULAS ||
        (field.type === 'computed' &&
          field.key === template.properties.summaryField),
    )
    .map(({ field, value }) => ({ field, text: formatValue(field, value) }));

test('every built-in template is filled, submitted and printed', async ({
  org,
}) => {
  const { project, templates } = await org.addProject({
    libraryKeys: LIBRARY_KEYS,
  });
  const technicianApi = await org.connectAs(org.technician);
  const managerApi = await org.connectAs(org.manager);

  const printSurvey = async (survey, includesConfidentialLocations) => {
    const request = {
      projectId: project.id,
      surveyIds: [survey.id],
      includesConfidentialLocations,
    };
    const reportText = removeSpaces(
      (await createAndReadReport(managerApi, request)).text,
    );
    return ({ text }) => reportText.includes(removeSpaces(text));
  };

  for (const template of templates) {
    await test.step(template.libraryKey, async () => {
      const { survey, points, photos } = buildFilledSurvey({
        project,
        template,
        author: org.technician,
        values: INITIAL_VALUES[template.libraryKey],
      });
      await technicianApi.pushRecords([survey, ...points, ...photos]);
      const answers = listAnswers(template, survey);
      const isConfidential = Boolean(template.properties.isConfidential);

      const isPrinted = await printSurvey(survey, isConfidential);

      const missingTexts = answers
        .filter(answer => !isPrinted(answer))
        .map(({ text }) => text);
      expect
        .soft(missingTexts, `missing from ${template.libraryKey}`)
        .toEqual([]);
      if (isConfidential) {
        const locations = answers.filter(({ field }) => field.isConfidential);
        const leakedTexts = locations
          .filter(await printSurvey(survey, false))
          .map(({ text }) => text);
        expect
          .soft(leakedTexts, `leaked by ${template.libraryKey}`)
          .toEqual([]);
      }
    });
  }
});
