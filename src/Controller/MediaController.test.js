import { createMediaFixture } from '../../test/createMediaFixture';
import { JPEG_BYTES } from '../../test/mediaFiles';
import { photoTable } from '../Database/photoTable';
import { cleanUpMedia } from './MediaCleanupController';
import {
  downloadForOffline,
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
