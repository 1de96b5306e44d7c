import { CanceledError } from 'axios';
import { createMediaFixture } from '../../test/createMediaFixture';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import { STALL_TIMEOUT_MS } from '../API/MediaAPI';
import { photoTable } from '../Database/photoTable';
import { surveyConflictTable } from '../Database/surveyConflictTable';
import { toSyncedRecord } from '../Domain/Sync/push';
import { countUnsyncedRecords, syncRecords } from './SyncController';
import {
  listUploads,
  processUploads,
  requeueUnlinkedMedia,
  retryUploads,
} from './UploadController';

let fixture;
let session;
let routes;

beforeEach(async () => {
  fixture = await createMediaFixture();
  ({ session } = fixture);
  ({ routes } = fixture.org.server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => jest.useRealTimers());

/** Answers the uploads that match with an error, and returns the function that stops doing so. */
const refuseUploads = (status, isMatch = () => true) => {
  const route = routes['POST /media'];
  routes['POST /media'] = request => {
    if (isMatch(request.body.get('id'))) {
      throw new HttpError(status, 'Refused.');
    }
    return route(request);
  };
  return () => {
    routes['POST /media'] = route;
  };
};

/** Runs the queue until no retry is scheduled, and returns the delay before each retry. */
const drainQueue = async () => {
  const delays = [];
  let { nextDelayMs } = await processUploads(session);
  while (nextDelayMs !== null) {
    delays.push(nextDelayMs);
    jest.advanceTimersByTime(nextDelayMs);
    ({ nextDelayMs } = await processUploads(session));
  }
  return delays;
};

test('of 5 queued photos, skips the deleted one, fails the missing one and uploads 3', async () => {
  const photos = [];
  for (let count = 0; count < 5; count += 1) {
    photos.push(await fixture.takePhoto());
  }
  await session.device.files.deleteFile(photos[0].path);
  await fixture.deletePhoto(photos[1]);

  const { uploadedCount } = await processUploads(session);
  await syncRecords(session);

  expect(uploadedCount).toBe(3);
  expect(await listUploads(session)).toMatchObject([
    {
      id: photos[0].mediaId,
      uploadState: 'failed',
      error: 'The file is no longer on this phone.',
    },
  ]);
  expect((await countUnsyncedRecords(session)).unsyncedCount).toBe(0);
});

test('retries five times with exponential backoff and then fails', async () => {
  await fixture.takePhoto();
  refuseUploads(503);

  const delays = await drainQueue();

  expect(delays).toEqual([2000, 4000, 8000, 16000, 32000]);
  expect(await listUploads(session)).toMatchObject([
    { uploadState: 'failed', error: 'Refused.' },
  ]);
});

test.each([403, 413, 415, 422])('does not retry after a %i', async status => {
  await fixture.takePhoto();
  refuseUploads(status);

  expect(await processUploads(session)).toMatchObject({ failedCount: 1 });
});

test('uploads a failed file after a manual retry', async () => {
  const photo = await fixture.takePhoto();
  const acceptUploads = refuseUploads(503);
  await drainQueue();
  acceptUploads();

  await retryUploads(session, photo.mediaId);

  expect(await processUploads(session)).toMatchObject({ uploadedCount: 1 });
});

test('uploads the next file while the first waits for its retry', async () => {
  const firstPhoto = await fixture.takePhoto();
  await fixture.takePhoto();
  refuseUploads(500, id => id === firstPhoto.mediaId);

  expect(await processUploads(session)).toEqual({
    uploadedCount: 1,
    failedCount: 0,
    nextDelayMs: 2000,
  });
});

test('uses no retry when going offline interrupts an attempt', async () => {
  await fixture.takePhoto();
  const controller = new AbortController();
  const goOffline = () => {
    session.device.network.setOnline(false);
    controller.abort();
  };

  await processUploads(session, {
    signal: controller.signal,
    onProgress: goOffline,
  });

  expect(await listUploads(session)).toMatchObject([
    { uploadState: 'pending', retryCount: 0 },
  ]);
});

test('ends an attempt that makes no progress for STALL_TIMEOUT_MS', async () => {
  await fixture.takePhoto();
  routes['POST /media'] = () => {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    throw new CanceledError();
  };

  await processUploads(session);

  expect(await listUploads(session)).toMatchObject([
    { retryCount: 1, error: "Can't reach the server" },
  ]);
});

test('retries at once when the clock is set back', async () => {
  await fixture.takePhoto();
  const acceptUploads = refuseUploads(503);
  await processUploads(session);
  acceptUploads();

  jest.setSystemTime(new Date('2017-01-01'));

  expect(await processUploads(session)).toMatchObject({ uploadedCount: 1 });
});

test('sends no file until the server has accepted its project', async () => {
  await fixture.takePhoto();
  await session.database.execute('UPDATE project SET baseUpdatedAt = NULL');

  await processUploads(session);

  expect(fixture.countRequests('POST /media')).toBe(0);
});

test('refreshes an expired access token', async () => {
  await fixture.takePhoto();
  fixture.org.server.revokeTokens('access');

  expect(await processUploads(session)).toMatchObject({ uploadedCount: 1 });
});

test('uploads a photo that Undo restored after its deletion synced', async () => {
  const photo = await fixture.takePhoto();
  await fixture.deletePhoto(photo);
  await syncRecords(session);

  await fixture.restorePhoto(photo);

  expect(await processUploads(session)).toMatchObject({ uploadedCount: 1 });
});

test('uploads a deleted photo that a conflict copy lists', async () => {
  const photo = await fixture.takePhoto();
  await fixture.deletePhoto(photo);
  const conflict = toSyncedRecord({ ...fixture.survey, photos: [photo] });

  await session.database.transact(transaction =>
    surveyConflictTable.putRecords(transaction, [conflict]),
  );

  expect(await processUploads(session)).toMatchObject({ uploadedCount: 1 });
});

describe('requeueUnlinkedMedia', () => {
  const uploadAndSyncPhoto = async () => {
    const { id } = await fixture.takePhoto();
    await syncRecords(session);
    await processUploads(session);
    await syncRecords(session);
    return photoTable.findRecord(session.database, id);
  };

  const removeRemotePath = photo =>
    session.database.transact(transaction =>
      photoTable.putRecords(transaction, [{ ...photo, remotePath: null }]),
    );

  test('queues a file that a restored server lacks', async () => {
    await removeRemotePath(await uploadAndSyncPhoto());

    await requeueUnlinkedMedia(session, Date.now() + 1);

    expect(await listUploads(session)).toHaveLength(1);
  });

  test('queues a moved photo for the project that lacks its file', async () => {
    const photo = await uploadAndSyncPhoto();
    await removeRemotePath({ ...photo, id: 'copy', projectId: 'destination' });

    await requeueUnlinkedMedia(session, Date.now() + 1);

    expect(await listUploads(session)).toMatchObject([
      { projectId: 'destination' },
    ]);
  });

  test('ignores a file that finished uploading during the sync', async () => {
    await removeRemotePath(await uploadAndSyncPhoto());

    await requeueUnlinkedMedia(session, Date.now() - 1);

    expect(await listUploads(session)).toEqual([]);
  });

  test('ignores a file that the server has', async () => {
    await uploadAndSyncPhoto();

    await requeueUnlinkedMedia(session, Date.now() + 1);

    expect(await listUploads(session)).toEqual([]);
  });
});
