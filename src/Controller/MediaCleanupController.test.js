import { createMediaFixture } from '../../test/createMediaFixture';
import { cleanUpMedia, ORPHAN_RETENTION_MS } from './MediaCleanupController';
import { findMediaPath } from './MediaController';
import { deleteSurvey } from './SurveyController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

let fixture;

beforeEach(async () => {
  fixture = await createMediaFixture();
});

afterEach(() => jest.restoreAllMocks());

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
