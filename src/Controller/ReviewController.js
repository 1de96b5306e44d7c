import { selectMembers } from '../Database/memberTable';
import { selectDuplicateNameIds } from '../Database/reviewQueries';
import { listSurveyEvents } from '../Domain/Survey/history';
import { indexById } from '../Utils/collections';
import { requireSurvey } from './SurveyController';

export const listDuplicateNameIds = ({ database }, projectId) =>
  selectDuplicateNameIds(database, projectId);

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
