/**
 * Returns a survey's events, oldest first: [{ status, userId, at, comment, isLocal? }].
 * The server records history, so a change of status that user has not synced is added here.
 */
export const listSurveyEvents = (survey, user) => {
  const events = [
    {
      status: 'draft',
      userId: survey.authorId,
      at: survey.createdAt,
      comment: '',
    },
    ...survey.history,
  ];
  if (survey.syncState !== 'local' || events.at(-1).status === survey.status) {
    return events;
  }
  return [
    ...events,
    {
      status: survey.status,
      userId: user.id,
      at: survey.updatedAt,
      comment: survey.reviewComment,
      isLocal: true,
    },
  ];
};
