import { createTestOrg } from '../../test/createTestOrg';
import { buildPhoto } from '../../test/factories';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import {
  createDraft,
  delaySecondRequest,
  listServerValues,
  saveValues,
  setClock,
} from '../../test/syncSupport';
import { surveyTable } from '../Database/surveyTable';
import { createId } from '../Utils/ids';
import { countUnsyncedRecords, syncRecords } from './SyncController';

let org;
let phone;
let survey;

const addPhotos = (draft, photoCount) => {
  const photos = Array.from({ length: photoCount }, () =>
    buildPhoto({ survey: draft }),
  );
  return saveValues(
    phone,
    draft,
    { photos: photos.map(photo => photo.id) },
    photos,
  );
};

beforeEach(async () => {
  org = createTestOrg();
  phone = await org.createSession(org.technician);
  survey = await createDraft(org, phone);
});

afterEach(() => jest.restoreAllMocks());

test('sends a survey in the same request as its photos', async () => {
  for (const draft of [survey, await createDraft(org, phone)]) {
    await addPhotos(draft, 260);
  }
  const onProgress = jest.fn();

  await syncRecords(phone, onProgress);

  expect(
    onProgress.mock.calls.map(([progress]) => progress.pushedCount),
  ).toEqual([261, 522, 522]);
});

describe('with concurrent requests', () => {
  const delaySecondPush = onResume =>
    delaySecondRequest(org.server, 'POST /sync/push', onResume);

  /** Leaves 1,100 unsynced surveys, which take three requests. */
  const addBacklog = () =>
    phone.database.transact(transaction =>
      surveyTable.putRecords(
        transaction,
        Array.from({ length: 1099 }, () => ({ ...survey, id: createId() })),
      ),
    );

  // A stopped clock makes every request fast enough for concurrency.
  beforeEach(() => {
    setClock(Date.now());
  });

  test('presents the checkpoint of each to the next request', async () => {
    await addBacklog();
    delaySecondPush(() => {});
    const pushRecords = jest.spyOn(org.server.store, 'pushRecords');
    const pullRecords = jest.spyOn(org.server.store, 'pullRecords');

    await syncRecords(phone);

    const [, second, third] = pushRecords.mock.results;
    const [[, params]] = pullRecords.mock.calls;
    expect(params.checkpoint).toEqual([
      second.value.checkpoint,
      third.value.checkpoint,
    ]);
  });

  test('loses nothing when one fails after a later one was applied', async () => {
    await addBacklog();
    delaySecondPush(() => {
      throw new HttpError(502, 'Bad gateway');
    });
    await expect(syncRecords(phone)).rejects.toThrow('Bad gateway');

    await syncRecords(phone);

    expect(listServerValues(org, 'survey')).toHaveLength(1100);
    expect((await countUnsyncedRecords(phone)).unsyncedCount).toBe(0);
  });

  test('sends the photos that overflow a request only after their survey', async () => {
    const draft = await createDraft(org, phone);
    await saveValues(phone, survey, { site: 'a'.repeat(400000) });
    setClock(Date.now() + 1000);
    await addPhotos(draft, 510);
    delaySecondPush(() => {});
    const pushRecords = jest.spyOn(org.server.store, 'pushRecords');

    await syncRecords(phone);

    expect(
      pushRecords.mock.calls.map(([, body]) => body.records.length),
    ).toEqual([1, 500, 11]);
  });
});

test('keeps text intact across the chunks of a gzipped push', async () => {
  const values = { site: 'Kāneʻohe 🌾 '.repeat(20000) };
  await saveValues(phone, survey, values);

  await syncRecords(phone);

  expect(listServerValues(org, 'survey')).toEqual([values]);
});
