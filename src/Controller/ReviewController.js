import { memberTable, selectMembers } from '../Database/memberTable';
import {
  selectConflictRows,
  selectDuplicateNameIds,
  selectNewestConflictId,
} from '../Database/reviewQueries';
import { surveyConflictTable } from '../Database/surveyConflictTable';
import { surveyTable } from '../Database/surveyTable';
import { selectAttachments } from '../Database/syncedTables';
import { compareVersions } from '../Domain/Survey/compareVersions';
import { listSurveyEvents } from '../Domain/Survey/history';
import { indexById } from '../Utils/collections';
import { requireSurvey } from './SurveyController';
import { requireTemplate } from './TemplateController';

export const listConflicts = ({ database }, projectId) =>
  selectConflictRows(database, projectId);

export const findConflictId = ({ database }, surveyId) =>
  selectNewestConflictId(database, surveyId);

export const listDuplicateNameIds = ({ database }, projectId) =>
  selectDuplicateNameIds(database, projectId);

/** Returns a conflict compared with its survey, or null once it has been resolved. */
export const loadConflict = async ({ database }, conflictId) => {
  const conflict = await surveyConflictTable.findRecord(database, conflictId);
  if (!conflict) {
    return null;
  }
  const [{ values, ...survey }] = await surveyTable.selectByIds(database, [
    conflict.surveyId,
  ]);
  const author = await memberTable.findRecord(database, survey.authorId);
  const attachments = await selectAttachments(database, survey.id);
  return {
    id: conflict.id,
    editedAt: conflict.editedAt,
    survey,
    authorName: author?.displayName,
    attachments: indexById(attachments),
    sections: compareVersions(
      await requireTemplate(database, survey.templateId),
      { name: survey.name, values: survey.deleted ? {} : values, attachments },
      { ...conflict, attachments: [...conflict.points, ...conflict.photos] },
    ),
  };
};

/** Returns { name, events }: the events of listSurveyEvents, each with its userName. */
export const loadSurveyHistory = async ({ database, user }, surveyId) => {
  const survey = await requireSurvey(database, surveyId);
  const members = indexById(await selectMembers(database));
  return {
    name: survey.name,
    events: listSurveyEvents(survey, user).map(event => ({
      ...event,
      userName: members[event.userId]?.displayName,
    })),
  };
};
