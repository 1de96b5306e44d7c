import { createTestOrg } from '../../test/createTestOrg';
import { buildPoint, buildProject, buildTemplate } from '../../test/factories';
import {
  createDraft,
  listPhoneRecords,
  savePointAndPhoto,
  saveValues,
  setMembers,
} from '../../test/syncSupport';
import { brandingProfileTable } from '../Database/brandingProfileTable';
import { insertMedia } from '../Database/mediaTable';
import { templateTable } from '../Database/templateTable';
import { createProject, listProjects } from './ProjectController';
import { countUnsyncedRecords, syncRecords } from './SyncController';
import {
  discardRejectedChange,
  listUnsyncedItems,
  moveUnsyncedWork,
} from './UnsyncedController';
import { listUploads } from './UploadController';

let org;
let phone;
let survey;

const saveEdit = (table, record) =>
  phone.database.transact(transaction => table.saveEdit(transaction, record));

beforeEach(async () => {
  org = createTestOrg();
  phone = await org.createSession(org.technician);
  survey = await createDraft(org, phone);
  await syncRecords(phone);
});

test('lists an unsynced survey and its point as one item', async () => {
  const point = buildPoint({ survey });
  await saveValues(phone, survey, { position: point.id }, [point]);

  expect(await listUnsyncedItems(phone)).toMatchObject([
    {
      name: 'SV-JM-01',
      project: { name: 'Laguna Creek Delineation' },
      records: [{ type: 'survey' }, { type: 'point' }],
    },
  ]);
});

describe('moveUnsyncedWork', () => {
  let projectIds;

  const revokeAndMove = async () => {
    setMembers(org, []);
    await syncRecords(phone);
    await moveUnsyncedWork(phone, projectIds);
    await syncRecords(phone);
  };
  const listMoved = type =>
    org.server.store
      .listRecords(type)
      .filter(record => record.projectId === projectIds.targetProjectId);

  beforeEach(() => {
    const target = buildProject({ memberIds: [org.technician.id] });
    org.addRecords(target);
    projectIds = {
      sourceProjectId: org.project.id,
      targetProjectId: target.id,
    };
  });

  test('syncs an edited survey to the target project with the point and photo it already had', async () => {
    const { point, photo } = await savePointAndPhoto(phone, survey);
    await syncRecords(phone);
    await saveValues(phone, survey, {
      site: 'East',
      location: point.id,
      photos: [photo.id],
    });

    await revokeAndMove();

    const [{ id, values }] = listMoved('survey');
    expect(values.site).toBe('East');
    expect(listMoved('point')).toMatchObject([
      { id: values.location, surveyId: id, lat: point.lat },
    ]);
    expect(listMoved('photo')).toMatchObject([
      { id: values.photos[0], surveyId: id, mediaId: photo.mediaId },
    ]);
  });

  test('moves a synced survey whose photo file has not been uploaded', async () => {
    const { photo } = await savePointAndPhoto(phone, survey);
    const media = {
      id: photo.mediaId,
      kind: 'photo',
      name: 'Photo',
      path: 'photo.jpg',
      sizeBytes: 1,
      uploadState: 'pending',
    };
    await phone.database.transact(transaction =>
      insertMedia(transaction, media),
    );
    await syncRecords(phone);

    await revokeAndMove();

    expect(await listUploads(phone)).toMatchObject([
      { id: photo.mediaId, projectId: projectIds.targetProjectId },
    ]);
  });

  test('keeps a link between two moved surveys', async () => {
    const linked = await createDraft(org, phone);
    await saveValues(phone, survey, { pair: { surveyId: linked.id } });

    await revokeAndMove();

    const findMoved = ({ name }) =>
      listMoved('survey').find(moved => moved.name === name);
    expect(findMoved(survey).values.pair.surveyId).toBe(findMoved(linked).id);
  });

  test('removes the source project from the phone', async () => {
    await saveValues(phone, survey, { site: 'East' });

    await revokeAndMove();

    expect(await listProjects(phone)).toMatchObject([
      { id: projectIds.targetProjectId },
    ]);
    expect((await countUnsyncedRecords(phone)).unsyncedCount).toBe(0);
  });

  test('refuses a source project that the user can access', async () => {
    await expect(moveUnsyncedWork(phone, projectIds)).rejects.toThrow(
      'You have access to this project',
    );
  });
});

describe('discardRejectedChange', () => {
  test('brings back the server’s survey and photo', async () => {
    const { photo } = await savePointAndPhoto(phone, survey);
    await syncRecords(phone);
    await saveValues(phone, survey, { site: 'a\0' });
    await syncRecords(phone);

    await discardRejectedChange(phone, survey);
    await syncRecords(phone);

    expect(await listPhoneRecords(phone, 'survey')).toMatchObject([
      { values: { photos: [photo.id] }, syncState: 'synced' },
    ]);
    expect(await listPhoneRecords(phone, 'photo')).toMatchObject([
      { id: photo.id },
    ]);
  });

  test('brings back the server’s version of a record that has no project', async () => {
    const profile = {
      type: 'brandingProfile',
      id: 'profile',
      name: 'Alder',
      updatedAt: survey.updatedAt,
    };
    org.addRecords(profile);
    await syncRecords(phone);
    await saveEdit(brandingProfileTable, { ...profile, name: 'Rush' });
    await syncRecords(phone);

    await discardRejectedChange(phone, profile);
    await syncRecords(phone);

    expect(
      await brandingProfileTable.findRecord(phone.database, profile.id),
    ).toMatchObject({ name: 'Alder' });
  });

  test('leaves the surveys of a discarded new project ready to move', async () => {
    const project = await createProject(phone, {
      ...org.project,
      name: 'Zamora',
    });
    await createDraft({ ...org, project }, phone);
    await syncRecords(phone);

    await discardRejectedChange(phone, project);
    await syncRecords(phone);

    expect((await listProjects(phone))[1]).toMatchObject({
      isAccessLost: true,
      unsyncedCount: 1,
    });
  });

  test('refuses to discard a template that a survey uses', async () => {
    const template = await saveEdit(templateTable, buildTemplate());
    await createDraft({ ...org, template }, phone);
    await syncRecords(phone);

    await expect(discardRejectedChange(phone, template)).rejects.toThrow(
      'uses this form',
    );
  });

  test('refuses a change that is only waiting to sync', async () => {
    await saveValues(phone, survey, { site: 'East' });

    await expect(discardRejectedChange(phone, survey)).rejects.toThrow(
      'did not accept',
    );
  });
});
