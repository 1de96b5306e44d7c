import { canManage } from '../Account/roles';

export const canEditSurvey = (user, survey) =>
  survey.authorId === user.id && ['draft', 'returned'].includes(survey.status);

export const canDeleteSurvey = (user, survey) =>
  survey.authorId === user.id && survey.status === 'draft';

/** A review applies to the version on the server, so the submission must have synced. */
export const canReviewSurvey = (user, survey) =>
  canManage(user) &&
  survey.status === 'submitted' &&
  survey.syncState !== 'local';
