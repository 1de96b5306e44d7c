import { memberTable } from '../Database/memberTable';
import { photoTable } from '../Database/photoTable';
import { pointTable } from '../Database/pointTable';
import {
  selectFamilySurveys,
  hasDuplicateName,
  surveyTable,
} from '../Database/surveyTable';
import { evaluateForm, isError } from '../Domain/Form/evaluateForm';
import { readsOtherSurveys } from '../Domain/Form/scope';
import { checkValuesSize } from '../Domain/Survey/limits';
import { canEditSurvey } from '../Domain/Survey/permissions';
import { summarizeSurvey } from '../Domain/Survey/summary';
import { indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { saveAttachments } from './AttachmentController';
import { requireProject } from './ProjectController';
import { refreshSpeciesRatings } from './SpeciesController';
import { requireSurvey } from './SurveyController';
import { requireTemplate } from './TemplateController';

const loadOtherSurveyValues = async (executor, survey, template) => {
  if (!readsOtherSurveys(template)) {
    return [];
  }
  const surveys = await selectFamilySurveys(executor, {
    projectId: survey.projectId,
    familyId: template.familyId,
  });
  return surveys
    .filter(other => other.id !== survey.id)
    .map(other => other.values);
};

/** Loads what the survey form shows. It writes nothing, even when ratings have changed. */
export const loadSurveyForm = async (session, surveyId) => {
  const { database, user } = session;
  const { values, ...survey } = await requireSurvey(database, surveyId);
  const template = await requireTemplate(database, survey.templateId);
  const project = await requireProject(database, survey.projectId);
  const isEditable = canEditSurvey(user, survey);
  return {
    survey,
    template,
    isEditable,
    values: isEditable
      ? await refreshSpeciesRatings(session, { template, project, values })
      : values,
    context: {
      project,
      points: indexById(
        await pointTable.selectRecords(database, 'surveyId = ?', [surveyId]),
      ),
      photos: indexById(
        await photoTable.selectRecords(database, 'surveyId = ?', [surveyId]),
      ),
      otherSurveyValues: await loadOtherSurveyValues(
        database,
        survey,
        template,
      ),
    },
    authorName: (await memberTable.findRecord(database, survey.authorId))
      ?.displayName,
    hasDuplicateName: await hasDuplicateName(database, survey),
  };
};

/**
 * Saves the form's values and its new or changed points and photos in one transaction, and
 * returns the survey without its values.
 */
export const saveSurveyForm = (
  { database },
  { survey, template, values, attachments = [] },
) =>
  database.transact(async transaction => {
    checkValuesSize(values);
    await saveAttachments(transaction, { survey, values, attachments });
    const saved = await surveyTable.saveEdit(transaction, {
      ...survey,
      values,
      summary: summarizeSurvey(template, values),
    });
    return { ...saved, values: undefined };
  });

/** Stores fresh results and submits the survey, unless validation finds an error. */
export const submitSurveyForm = async (session, form) => {
  if (!canEditSurvey(session.user, form.survey)) {
    throw new UserError('This survey can no longer be changed.');
  }
  const { values, issues } = evaluateForm(
    form.template,
    form.values,
    form.context,
  );
  const firstError = issues.find(isError);
  if (firstError) {
    throw new UserError(firstError.message);
  }
  return saveSurveyForm(session, {
    ...form,
    values,
    survey: { ...form.survey, status: 'submitted', reviewComment: '' },
  });
};
