import { createMediaFixture } from '../../test/createMediaFixture';
import { JPEG_BYTES } from '../../test/mediaFiles';
import { photoTable } from '../Database/photoTable';
import { cleanUpMedia, ORPHAN_RETENTION_MS } from './MediaCleanupController';
import {
  downloadForOffline,
  findMediaPath,
  getMediaPath,
  getThumbnailUri,
  listMissingMedia,
} from './MediaController';
import { deleteSurvey } from './SurveyController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

let fixture;

beforeEach(async () => {
  fixture = await createMediaFixture();
});

afterEach(() => jest.restoreAllMocks());

describe("another member's photo", () => {
  let session;
  let photo;

  beforeEach(async () => {
    const { id } = await fixture.takePhoto();
    await processUploads(fixture.session);
    await syncRecords(fixture.session);
    session = await fixture.org.createSession(fixture.org.manager);
    photo = await photoTable.findRecord(session.database, id);
  });

  test('downloads once and then opens offline', async () => {
    await getMediaPath(session, photo);
    session.device.network.setOnline(false);

    const path = await getMediaPath(session, photo);

    expect(Buffer.from(await session.device.files.readBytes(path))).toEqual(
      JPEG_BYTES,
    );
  });

  test('is listed as missing until downloadForOffline has run', async () => {
    const [missingPhoto] = await listMissingMedia(session, photo.projectId);

    await downloadForOffline(session, missingPhoto);

    expect(await listMissingMedia(session, photo.projectId)).toEqual([]);
  });

  test('gets a thumbnail without its original', async () => {
    await getThumbnailUri(session, photo);

    expect(session.device.files.listPaths()).toEqual([
      expect.stringContaining('/thumbnails/'),
    ]);
  });

  test('downloads with a refreshed access token', async () => {
    fixture.org.server.revokeTokens('access');

    expect(await getMediaPath(session, photo)).toMatch(/\.jpg$/);
  });

  test("fails with the server's reason", async () => {
    await expect(
      getMediaPath(session, { ...photo, remotePath: 'other.jpg' }),
    ).rejects.toThrow('This file is not on the server.');
  });

  test.each([
    ['an interrupted download', () => Promise.reject(new Error('reset'))],
    ['a Wi-Fi login page', () => ({ status: 200, contentType: 'text/html' })],
  ])('leaves no file after %s', async (_, getResult) => {
    const { files } = session.device;
    files.download = ({ path }) =>
      files.writeText(path, 'partial').then(getResult);

    await expect(getMediaPath(session, photo)).rejects.toThrow(
      "Can't reach the server",
    );
    expect(files.listPaths()).toEqual([]);
  });

  test('loses its thumbnail once the survey is deleted', async () => {
    await getThumbnailUri(session, photo);
    await deleteSurvey(fixture.session, fixture.survey.id);
    await syncRecords(fixture.session);
    await syncRecords(session);

    await cleanUpMedia(session);

    expect(session.device.files.listPaths()).toEqual([]);
  });
});

describe('cleanUpMedia', () => {
  /** Cleans up now and again after elapsedMs. */
  const cleanUpTwice = async elapsedMs => {
    await cleanUpMedia(fixture.session);
    const laterTime = Date.now() + elapsedMs;
    jest.spyOn(Date, 'now').mockReturnValue(laterTime);
    await cleanUpMedia(fixture.session);
  };

  test('removes the uploaded photos of a deleted survey', async () => {
    const { session, survey } = fixture;
    await fixture.takePhoto();
    await processUploads(session);
    await deleteSurvey(session, survey.id);
    await syncRecords(session);

    await cleanUpMedia(session);

    expect(session.device.files.listPaths()).toEqual([]);
  });

  test('keeps a photo and its thumbnail while a survey lists it', async () => {
    await fixture.takePhoto();
    await processUploads(fixture.session);
    await syncRecords(fixture.session);

    await cleanUpTwice(2 * ORPHAN_RETENTION_MS);

    expect(fixture.session.device.files.listPaths()).toHaveLength(2);
  });

  test('keeps a photo that never uploaded after the user loses its project', async () => {
    const { org, session } = fixture;
    const photo = await fixture.takePhoto();
    await syncRecords(session);
    org.addRecords({ ...org.project, memberIds: [] });
    await syncRecords(session);

    await cleanUpTwice(2 * ORPHAN_RETENTION_MS);

    expect(await findMediaPath(session, photo.mediaId)).toBe(photo.path);
  });

  test('keeps a deleted photo until the deletion has synced', async () => {
    const photo = await fixture.takePhoto();
    await fixture.deletePhoto(photo);

    await cleanUpTwice(2 * ORPHAN_RETENTION_MS);

    expect(await findMediaPath(fixture.session, photo.mediaId)).toBe(
      photo.path,
    );
  });

  test.each([
    [0.9, true],
    [1.1, false],
  ])(
    'after %d of ORPHAN_RETENTION_MS, a deleted photo that never uploaded exists: %s',
    async (fraction, expected) => {
      const photo = await fixture.takePhoto();
      await fixture.deletePhoto(photo);
      await syncRecords(fixture.session);

      await cleanUpTwice(fraction * ORPHAN_RETENTION_MS);

      expect(await fixture.session.device.files.exists(photo.path)).toBe(
        expected,
      );
    },
  );
});
