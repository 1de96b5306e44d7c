import { sumBy } from '../../Utils/collections';
import { formatCount, formatNumber } from '../../Utils/format';

export const MAX_SURVEY_COUNT = 500;

/** Returns the message for a selection over the server's limit, or null. */
export const validateSurveyCount = surveyCount => {
  const excessText = formatNumber(surveyCount - MAX_SURVEY_COUNT);
  return surveyCount > MAX_SURVEY_COUNT
    ? `A report holds at most ${MAX_SURVEY_COUNT} surveys. Uncheck ${excessText} to continue.`
    : null;
};

const hasConfidentialField = (fields = []) =>
  fields.some(
    field => field.isConfidential || hasConfidentialField(field.columns),
  );

const isConfidential = template =>
  template.properties.isConfidential || hasConfidentialField(template.fields);

const isOnServer = survey =>
  survey.syncState !== 'local' || survey.baseUpdatedAt !== null;

/** surveys are rows of selectSurveyReadiness, and templates are their template records. */
export const summarizeSelection = (surveys, templates) => {
  const serverSurveys = surveys.filter(isOnServer);
  const countSurveys = isCounted => serverSurveys.filter(isCounted).length;
  return {
    serverSurveyIds: serverSurveys.map(survey => survey.id),
    missingCount: surveys.length - serverSurveys.length,
    changedCount: countSurveys(survey => survey.syncState === 'local'),
    unapprovedCount: countSurveys(survey => survey.status !== 'approved'),
    pendingPhotoCount: sumBy(serverSurveys, survey => survey.pendingPhotoCount),
    hasConfidentialForms: templates.some(isConfidential),
  };
};

const isProfilePending = profile =>
  profile.syncState === 'local' ||
  Boolean(profile.mediaId && !profile.remotePath);

/** Returns a sentence for each kind of thing that the server lacks. An export has no profile. */
export const listSyncWarnings = (
  { missingCount, changedCount, pendingPhotoCount },
  profile,
) =>
  [
    missingCount > 0 &&
      `${formatCount(
        missingCount,
        'survey is',
        'surveys are',
      )} only on this phone and will be left out.`,
    changedCount > 0 &&
      `${formatCount(
        changedCount,
        'survey has',
        'surveys have',
      )} unsynced changes that will be left out.`,
    pendingPhotoCount > 0 &&
      `${formatCount(
        pendingPhotoCount,
        'photo has',
        'photos have',
      )} not been uploaded and will be left out.`,
    profile &&
      isProfilePending(profile) &&
      'The latest branding changes have not reached the server.',
  ].filter(Boolean);
