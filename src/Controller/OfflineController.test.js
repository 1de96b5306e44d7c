import { createMediaFixture } from '../../test/createMediaFixture';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import { downloadProjectFiles, loadOfflineStatus } from './OfflineController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

let org;
let session;

// The server has the records of three photos and the files of two.
beforeEach(async () => {
  const author = await createMediaFixture();
  await author.takePhoto();
  await author.takePhoto();
  await syncRecords(author.session);
  await processUploads(author.session);
  await author.takePhoto();
  await syncRecords(author.session);
  org = author.org;
  session = await org.createSession(org.manager);
});

const downloadFiles = (onProgress = () => {}) =>
  downloadProjectFiles(session, org.project.id, onProgress);

const countPhotos = async () =>
  (await loadOfflineStatus(session, org.project.id)).fileCounts.photo;

test('counts as missing only the files that the server has', async () => {
  expect(await countPhotos()).toEqual({
    totalCount: 3,
    storedCount: 0,
    missingCount: 2,
  });
});

test('downloads every missing file', async () => {
  await downloadFiles();

  expect(await countPhotos()).toEqual({
    totalCount: 3,
    storedCount: 2,
    missingCount: 0,
  });
});

test('reports progress across all the files', async () => {
  const onProgress = jest.fn();

  await downloadFiles(onProgress);

  expect(onProgress).toHaveBeenCalledWith({
    fileIndex: 1,
    fileCount: 2,
    fraction: 0.5,
  });
});

test('continues after a file that the server refuses, and returns its cause', async () => {
  jest
    .spyOn(org.server.routes, 'GET /media/*')
    .mockRejectedValueOnce(new HttpError(404, 'Not found.'));

  const failures = await downloadFiles();

  expect(failures).toMatchObject([{ name: 'Photo', cause: 'Not found.' }]);
  expect((await countPhotos()).storedCount).toBe(1);
});

test('rejects when the connection is lost', async () => {
  session.device.network.setOnline(false);

  await expect(downloadFiles()).rejects.toThrow("Can't reach the server");
});
