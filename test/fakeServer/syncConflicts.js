import isEqual from 'fast-deep-equal';
import { reidentifyAttachments } from '../../src/Domain/Form/copyValues';
import { groupBy, indexById } from '../../src/Utils/collections';
import { createId } from '../../src/Utils/ids';
import { acceptsEdits, getContent } from './syncGuards';

const getSurveyId = record =>
  record.type === 'survey' ? record.id : record.surveyId;

const listChildren = (store, type, survey) =>
  store.listRecords(type).filter(record => record.surveyId === survey.id);

/** Returns the survey's name, values, points and photos, with overrides replacing records by id. */
const buildContent = (store, survey, overrides) => {
  const { name, values } = overrides[survey.id] ?? survey;
  const listAttachments = type =>
    listChildren(store, type, survey)
      .filter(({ id }) => JSON.stringify(values).includes(id))
      .sort((first, second) => first.id.localeCompare(second.id))
      .map(record => getContent(overrides[record.id] ?? record));
  return {
    name,
    values,
    points: listAttachments('point'),
    photos: listAttachments('photo'),
  };
};

const saveConflict = (store, survey, supersededRecords) => {
  const content = buildContent(store, survey, indexById(supersededRecords));
  const isStored =
    !survey.deleted && isEqual(content, buildContent(store, survey, {}));
  const isKept = listChildren(store, 'surveyConflict', survey).some(conflict =>
    isEqual(conflict, { ...conflict, ...content }),
  );
  if (isStored || isKept) {
    return;
  }
  const [{ updatedAt }] = supersededRecords;
  store.putRecord({
    type: 'surveyConflict',
    id: createId(),
    projectId: survey.projectId,
    surveyId: survey.id,
    updatedAt,
    editedAt: updatedAt,
    deleted: false,
    resolution: null,
    ...content,
  });
};

const saveAsDraft = (store, survey, conflict) => {
  if (store.rows.some(row => row.conflictId === conflict.id)) {
    return;
  }
  const { values, attachments } = reidentifyAttachments(conflict.values, [
    ...conflict.points,
    ...conflict.photos,
  ]);
  const draft = {
    ...survey,
    id: createId(),
    name: `${conflict.name} (conflict copy)`,
    status: 'draft',
    summary: '',
    values,
    reviewComment: '',
    history: [],
    updatedAt: conflict.editedAt,
    deleted: false,
  };
  store.putRow({ record: draft, conflictId: conflict.id });
  store.putRecord({ ...conflict, resolution: 'savedAsDraft', deleted: true });
  for (const attachment of attachments) {
    store.putRecord({
      ...attachment,
      surveyId: draft.id,
      updatedAt: draft.updatedAt,
      ...(attachment.type === 'photo' && {
        remotePath: store.findRemotePath(attachment),
      }),
    });
  }
};

const needsReconciliation = (
  context,
  { status, stored, incoming, superseded },
) => {
  if (status === 'unchanged' || !getSurveyId(incoming)) {
    return false;
  }
  if (superseded || incoming.deleted || stored?.deleted) {
    return true;
  }
  return (
    incoming.type !== 'survey' &&
    (context.store.findRecord('survey', incoming.surveyId).deleted ||
      !acceptsEdits(context, incoming.surveyId))
  );
};

const hasSupersededEdit = (user, { incoming, superseded }) =>
  superseded &&
  !superseded.deleted &&
  incoming.type !== 'surveyConflict' &&
  (incoming.type !== 'survey' || incoming.authorId === user.id);

const updateTombstones = (store, survey, versions) => {
  const valuesJson = JSON.stringify(versions.map(version => version.values));
  for (const record of ['point', 'photo'].flatMap(type =>
    listChildren(store, type, survey),
  )) {
    const deleted = !valuesJson.includes(record.id);
    if (record.deleted !== deleted) {
      store.putRow({ record: { ...record, deleted } });
    }
  }
};

const reconcileSurvey = ({ store, user }, survey, resolutions) => {
  const supersessions = resolutions.filter(resolution =>
    hasSupersededEdit(user, resolution),
  );
  for (const group of groupBy(supersessions, ({ status }) => status).values()) {
    saveConflict(
      store,
      survey,
      group.map(({ superseded }) => superseded),
    );
  }
  for (const { incoming } of resolutions) {
    if (incoming.resolution === 'savedAsDraft') {
      saveAsDraft(store, survey, incoming);
    }
  }
  const openConflicts = listChildren(store, 'surveyConflict', survey).filter(
    ({ deleted }) => !deleted,
  );
  if (survey.deleted) {
    for (const conflict of openConflicts) {
      saveAsDraft(store, survey, conflict);
    }
  }
  updateTombstones(
    store,
    survey,
    survey.deleted ? [] : [survey, ...openConflicts],
  );
};

/** Keeps superseded versions, saves conflicts as drafts, and cascades deletions. */
export const reconcileSurveys = context => {
  const resolutions = context.resolutions.filter(resolution =>
    needsReconciliation(context, resolution),
  );
  for (const [surveyId, group] of groupBy(resolutions, ({ incoming }) =>
    getSurveyId(incoming),
  )) {
    reconcileSurvey(
      context,
      context.store.findRecord('survey', surveyId),
      group,
    );
  }
};
