import isEqual from 'fast-deep-equal';
import { canManage, isAdmin } from '../../src/Domain/Account/roles';

const MAX_VALUES_LENGTH = 1024 * 1024;
const NO_PROJECT_ACCESS =
  'This project was deleted, or you are no longer a member of it.';
const NOT_AUTHOR = 'Only its author can change a survey.';
const EDITABLE_STATUSES = ['draft', 'returned'];
const REVIEW_STATUSES = ['approved', 'returned'];
const NON_CONTENT_KEYS = [
  'updatedAt',
  'baseUpdatedAt',
  'deleted',
  'receipt',
  'history',
  'templateVersion',
  'version',
  'builtIn',
  'remotePath',
];

export class RecordRejectedError extends Error {}

const rejectIf = (condition, reason) => {
  if (condition) {
    throw new RecordRejectedError(reason);
  }
};

/** Returns record without its sync keys and the keys that the server assigns. */
export const getContent = record =>
  Object.fromEntries(
    Object.entries(record).filter(([key]) => !NON_CONTENT_KEYS.includes(key)),
  );

export const hasSameContent = (stored, incoming, ignoredKeys = []) =>
  Object.keys(getContent(incoming)).every(
    key => ignoredKeys.includes(key) || isEqual(stored[key], incoming[key]),
  );

const checkSurvey = ({ store, user }, stored, incoming) => {
  rejectIf(
    JSON.stringify(incoming.values).length > MAX_VALUES_LENGTH,
    'A survey can hold at most 1 MB of answers.',
  );
  const isReviewed = REVIEW_STATUSES.includes(incoming.status);
  if (!stored) {
    rejectIf(
      incoming.authorId !== user.id,
      'Only its author can create a survey.',
    );
    rejectIf(isReviewed, 'A survey must be submitted before it is reviewed.');
    rejectIf(
      !store.findRecord('template', incoming.templateId),
      "This survey's template is not on the server.",
    );
    return;
  }
  rejectIf(
    incoming.authorId !== stored.authorId ||
      incoming.templateId !== stored.templateId,
    "A survey's author and template cannot change.",
  );
  if (!(isReviewed && canManage(user))) {
    rejectIf(
      incoming.status === 'approved',
      'Only a manager can approve a survey.',
    );
    rejectIf(stored.authorId !== user.id, NOT_AUTHOR);
  }
};

const canReplaceSurvey = ({ user }, stored, incoming) => {
  const isReview =
    REVIEW_STATUSES.includes(incoming.status) &&
    incoming.status !== stored.status &&
    !incoming.deleted &&
    hasSameContent(stored, incoming, ['status', 'reviewComment']);
  if (isReview) {
    return (
      canManage(user) &&
      stored.status === 'submitted' &&
      incoming.baseUpdatedAt === stored.updatedAt
    );
  }
  if (stored.authorId !== user.id) {
    return false;
  }
  if (incoming.deleted) {
    return stored.status === 'draft' && incoming.status === 'draft';
  }
  return (
    EDITABLE_STATUSES.includes(stored.status) &&
    ['draft', 'submitted', stored.status].includes(incoming.status)
  );
};

const assignSurveyFields = (
  { store, user },
  stored,
  { status, reviewComment, templateId },
) => {
  const history = [...(stored?.history ?? [])];
  if (![stored?.status, 'draft'].includes(status)) {
    const comment = REVIEW_STATUSES.includes(status) ? reviewComment : '';
    history.push({
      status,
      userId: user.id,
      at: new Date().toISOString(),
      comment,
    });
  }
  return {
    history,
    templateVersion: store.findRecord('template', templateId).version,
  };
};

/** Returns whether the survey was editable before this push, and its pushed version did not lose. */
export const acceptsEdits = ({ store, resolutions }, surveyId) => {
  const resolution = resolutions.find(
    ({ incoming }) => incoming.id === surveyId,
  );
  const survey = resolution
    ? resolution.stored
    : store.findRecord('survey', surveyId);
  return (
    resolution?.status !== 'conflict' &&
    EDITABLE_STATUSES.includes(survey?.status ?? 'draft')
  );
};

const attachmentRules = {
  checkPermission: ({ store, user }, stored, incoming) => {
    const survey = store.findRecord('survey', incoming.surveyId);
    rejectIf(
      survey?.projectId !== incoming.projectId,
      'Its survey is not on the server.',
    );
    rejectIf(survey.authorId !== user.id, NOT_AUTHOR);
    rejectIf(
      stored && stored.surveyId !== survey.id,
      'A point or photo cannot move to another survey.',
    );
  },
  canReplace: (context, stored) => acceptsEdits(context, stored.surveyId),
};

const projectFileRules = {
  checkPermission: ({ user }, stored, { authorId, deleted }) => {
    rejectIf(
      authorId !== (stored?.authorId ?? user.id),
      "A file cannot be added in someone else's name.",
    );
    rejectIf(
      deleted && authorId !== user.id && !canManage(user),
      'Only a manager or the person who added this can delete it.',
    );
  },
};

const listFamily = (store, { familyId }) =>
  store
    .listRecords('template')
    .filter(template => template.familyId === familyId);

/** The guards of each record type, in the order in which a push is applied. */
export const PUSH_RULES = {
  brandingProfile: {
    checkPermission: ({ user }, stored, { id, deleted }) => {
      rejectIf(!isAdmin(user), 'Only an admin can change branding.');
      rejectIf(
        deleted && id === user.orgId,
        "The organization's own branding cannot be deleted.",
      );
    },
  },
  favorite: {
    checkPermission: ({ user }, stored, incoming) =>
      rejectIf(
        (stored ?? incoming).userId !== user.id,
        'You can change only your own favorites.',
      ),
  },
  template: {
    checkPermission: ({ store, user }, stored, incoming) => {
      rejectIf(!isAdmin(user), 'Only an admin can change a template.');
      rejectIf(
        listFamily(store, incoming).some(template => template.builtIn),
        'A built-in template cannot be changed. Duplicate it first.',
      );
    },
    canReplace: () => false,
    assignFields: ({ store }, stored, incoming) => ({
      version: listFamily(store, incoming).length + 1,
      builtIn: false,
    }),
  },
  project: {
    checkPermission: ({ store, user }, stored) => {
      rejectIf(!canManage(user), 'Only a manager can change a project.');
      rejectIf(
        stored && !store.listProjectIds(user).includes(stored.id),
        NO_PROJECT_ACCESS,
      );
    },
    canReplace: ({ store }, stored, { deleted }) =>
      !deleted ||
      !store
        .listRecords('survey')
        .some(
          ({ projectId, status }) =>
            projectId === stored.id && status === 'approved',
        ),
  },
  document: projectFileRules,
  mapLayer: projectFileRules,
  survey: {
    checkPermission: checkSurvey,
    canReplace: canReplaceSurvey,
    assignFields: assignSurveyFields,
  },
  point: attachmentRules,
  photo: attachmentRules,
  surveyConflict: {
    canReplace: (context, stored) => stored.resolution !== 'savedAsDraft',
    checkPermission: ({ user }, stored, incoming) => {
      rejectIf(!canManage(user), 'Only a manager can resolve a conflict.');
      rejectIf(!stored, 'This conflict is not on the server.');
      rejectIf(
        !incoming.deleted ||
          !incoming.resolution ||
          !hasSameContent(stored, incoming, ['resolution']),
        'A conflict can only be dismissed or saved as a draft.',
      );
    },
  },
};

/** Throws RecordRejectedError for a malformed record. Unlike the server, it checks no field types. */
export const validateRecord = record => {
  rejectIf(
    !PUSH_RULES[record?.type],
    'The server does not know this kind of record.',
  );
  rejectIf(
    !record.id || !Date.parse(record.updatedAt),
    'It needs an id and an updatedAt.',
  );
  rejectIf(
    /[^\\](\\\\)*\\u0000/.test(JSON.stringify(record)),
    'It holds a null character. Retype any pasted text.',
  );
};

export const checkPermission = (context, stored, incoming) => {
  const { type, projectId } = incoming;
  if (projectId) {
    rejectIf(
      !context.store.listProjectIds(context.user).includes(projectId),
      NO_PROJECT_ACCESS,
    );
    rejectIf(
      stored && stored.projectId !== projectId,
      'It belongs to another project.',
    );
  }
  PUSH_RULES[type].checkPermission(context, stored, incoming);
};
