import moment from 'moment';
import { createDefaultValues } from '../../src/Domain/Form/defaults';
import { evaluateForm } from '../../src/Domain/Form/evaluateForm';
import { buildSurveyName, getNamePrefix } from '../../src/Domain/Survey/names';
import { summarizeSurvey } from '../../src/Domain/Survey/summary';
import { calculateUpdatedAt } from '../../src/Domain/Sync/timestamps';
import { indexById } from '../../src/Utils/collections';
import { buildPoint, buildProject, buildSurvey } from '../../test/factories';
import { DELINEATION_SAMPLE } from './delineation';
import { OTHER_SAMPLES } from './otherDisciplines';

const MINUTES_PER_SURVEY = 35;

const buildSampleSurvey = (sample, surveyFields) => {
  const { project, template, author, createdAt } = surveyFields;
  const survey = buildSurvey({
    ...surveyFields,
    status: sample.status === 'draft' ? 'draft' : 'submitted',
  });
  const pointField = template.fields.find(field => field.type === 'point');
  const points = pointField
    ? [
        buildPoint({
          survey,
          lat: sample.lat,
          lon: sample.lon,
          accuracyM: 0.4,
          source: 'external',
          capturedAt: createdAt,
        }),
      ]
    : [];
  const enteredValues = {
    ...createDefaultValues(template.fields, {
      project,
      user: author,
      now: createdAt,
    }),
    ...sample.values,
    ...(pointField && { [pointField.key]: points[0].id }),
  };
  const { values } = evaluateForm(template, enteredValues, {
    project,
    points: indexById(points),
  });
  return {
    survey: { ...survey, values, summary: summarizeSurvey(template, values) },
    points,
  };
};

const buildReview = (survey, { status, reviewComment = '' }) => ({
  ...survey,
  status,
  reviewComment,
  baseUpdatedAt: survey.updatedAt,
  updatedAt: calculateUpdatedAt(survey.updatedAt),
});

/** Returns the sample records in the order they are pushed: by a manager, the technician, a manager. */
export const buildSampleRecords = ({ templates, technician, memberIds }) => {
  const records = { projects: [], fieldRecords: [], reviews: [] };
  for (const { project: projectFields, surveys: samples } of [
    DELINEATION_SAMPLE,
    ...OTHER_SAMPLES,
  ]) {
    const templateIds = templates
      .filter(template => template.discipline === projectFields.discipline)
      .map(template => template.familyId);
    const project = buildProject({ ...projectFields, memberIds, templateIds });
    const names = [];
    records.projects.push(project);

    samples.forEach((sample, index) => {
      const template = templates.findLast(
        ({ libraryKey }) => libraryKey === sample.libraryKey,
      );
      const prefix = getNamePrefix(template, technician);
      const name = buildSurveyName(
        prefix,
        names.filter(other => other.startsWith(prefix)),
      );
      const createdAt = moment()
        .subtract({
          days: sample.ageInDays,
          minutes: (samples.length - index) * MINUTES_PER_SURVEY,
        })
        .toISOString();
      const { survey, points } = buildSampleSurvey(sample, {
        project,
        template,
        author: technician,
        name,
        createdAt,
      });
      names.push(name);
      records.fieldRecords.push(survey, ...points);
      if (sample.status !== survey.status) {
        records.reviews.push(buildReview(survey, sample));
      }
    });
  }
  return records;
};
