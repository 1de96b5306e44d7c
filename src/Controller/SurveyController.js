import {
  countSurveysByFilter,
  selectFamilySurveys,
  selectSurveyNames,
  selectSurveyRows,
  surveyTable,
} from '../Database/surveyTable';
import { selectAttachments, TABLES_BY_TYPE } from '../Database/syncedTables';
import { selectLatestTemplates } from '../Database/templateTable';
import {
  carryForward,
  copyAnswers,
  reidentifyAttachments,
} from '../Domain/Form/copyValues';
import { createDefaultValues } from '../Domain/Form/defaults';
import { evaluateForm } from '../Domain/Form/evaluateForm';
import { buildSurveyName, getNamePrefix } from '../Domain/Survey/names';
import { canDeleteSurvey, canReviewSurvey } from '../Domain/Survey/permissions';
import { summarizeSurvey } from '../Domain/Survey/summary';
import { indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { createId } from '../Utils/ids';
import { saveAttachments } from './AttachmentController';
import { requireProject } from './ProjectController';
import { requireTemplate } from './TemplateController';

/** Returns { rows, counts }. criteria is { projectId, filter?, query?, limit? }. */
export const listSurveys = async ({ database }, criteria) => ({
  rows: await selectSurveyRows(database, criteria),
  counts: await countSurveysByFilter(database, criteria.projectId),
});

export const requireSurvey = async (executor, surveyId) => {
  const survey = await surveyTable.findRecord(executor, surveyId);
  if (!survey) {
    throw new UserError('This survey is no longer on this phone.');
  }
  return survey;
};

/** Saves a new draft by user: the template's defaults, then initialValues and their attachments. */
const insertDraft = async (
  transaction,
  { user, projectId, template, initialValues, attachments = [] },
) => {
  const project = await requireProject(transaction, projectId);
  const [previous] = await selectFamilySurveys(transaction, {
    projectId,
    familyId: template.familyId,
    limit: 1,
  });
  const defaults = createDefaultValues(template.fields, {
    project,
    user,
    previousValues: previous?.values,
  });
  const { values } = evaluateForm(
    template,
    { ...defaults, ...initialValues },
    { project, points: indexById(attachments) },
  );
  const prefix = getNamePrefix(template, user);
  const survey = await surveyTable.saveEdit(transaction, {
    id: createId(),
    projectId,
    templateId: template.id,
    templateVersion: template.version,
    authorId: user.id,
    name: buildSurveyName(
      prefix,
      await selectSurveyNames(transaction, projectId, prefix),
    ),
    status: 'draft',
    values,
    summary: summarizeSurvey(template, values),
    reviewComment: '',
    history: [],
    createdAt: new Date().toISOString(),
  });
  await saveAttachments(transaction, { survey, values, attachments });
  return survey;
};

export const createSurvey = (
  { database, user },
  { projectId, templateId, initialValues },
) =>
  database.transact(async transaction => {
    const template = await requireTemplate(transaction, templateId);
    return insertDraft(transaction, {
      user,
      projectId,
      template,
      initialValues,
    });
  });

export const duplicateSurvey = ({ database, user }, surveyId) =>
  database.transact(async transaction => {
    const { projectId, templateId, values } = await requireSurvey(
      transaction,
      surveyId,
    );
    const template = await requireTemplate(transaction, templateId);
    return insertDraft(transaction, {
      user,
      projectId,
      template,
      initialValues: copyAnswers(template.fields, values),
    });
  });

/** Starts a draft, on the latest template version, with the survey's carried-forward values. */
export const createFollowUp = ({ database, user }, surveyId) =>
  database.transact(async transaction => {
    const { projectId, templateId, values } = await requireSurvey(
      transaction,
      surveyId,
    );
    const sourceTemplate = await requireTemplate(transaction, templateId);
    const latest = (await selectLatestTemplates(transaction)).find(
      ({ familyId }) => familyId === sourceTemplate.familyId,
    );
    const template = await requireTemplate(transaction, latest.id);
    const copy = reidentifyAttachments(
      carryForward(template.fields, sourceTemplate.fields, values),
      await selectAttachments(transaction, surveyId),
    );
    return insertDraft(transaction, {
      user,
      projectId,
      template,
      initialValues: copy.values,
      attachments: copy.attachments,
    });
  });

/** Deletes a draft with its points and photos. */
export const deleteSurvey = ({ database, user }, surveyId) =>
  database.transact(async transaction => {
    const survey = await requireSurvey(transaction, surveyId);
    if (!canDeleteSurvey(user, survey)) {
      throw new UserError(
        'Only its author can delete a survey, and only while it is a draft.',
      );
    }
    for (const record of [
      survey,
      ...(await selectAttachments(transaction, surveyId)),
    ]) {
      await TABLES_BY_TYPE[record.type].saveEdit(transaction, {
        ...record,
        deleted: true,
      });
    }
  });

/** Sets status to 'approved' or 'returned' on every one of surveyIds, or on none. */
export const reviewSurveys = (
  { database, user },
  { surveyIds, status, comment = '' },
) =>
  database.transact(async transaction => {
    for (const surveyId of surveyIds) {
      const survey = await requireSurvey(transaction, surveyId);
      if (!canReviewSurvey(user, survey)) {
        throw new UserError(`${survey.name} is not waiting for review.`);
      }
      await surveyTable.saveEdit(transaction, {
        ...survey,
        status,
        reviewComment: comment,
      });
    }
  });
