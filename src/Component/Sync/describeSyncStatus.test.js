import {
  describeActivity,
  describeClockOffset,
  describeFailure,
} from './describeSyncStatus';

const HOUR_MS = 60 * 60 * 1000;
const IDLE_STATUS = {
  isOnline: true,
  unsyncedCount: 0,
  rejectedCount: 0,
  uploads: [],
};

test.each([
  [{}, undefined],
  [{ unsyncedCount: 3 }, undefined],
  [{ isOnline: false }, 'You can keep working'],
  [
    { isOnline: false, unsyncedCount: 3, error: {} },
    '3 changes saved on this phone',
  ],
  [{ isOnline: false, uploads: [{}] }, '1 file saved on this phone'],
  [{ error: { message: 'Storage full' }, rejectedCount: 1 }, 'Storage full'],
  [{ rejectedCount: 2 }, 'The server did not accept 2 changes'],
  [
    { uploads: [{ uploadState: 'failed' }, { uploadState: 'pending' }] },
    '1 upload failed',
  ],
])('describeFailure of %j is %j', (changes, expected) => {
  expect(describeFailure({ ...IDLE_STATUS, ...changes })?.message).toBe(
    expected,
  );
});

test.each([
  [
    { unsyncedCount: 1, progress: { pushedCount: 3 } },
    { message: 'Syncing 1 change', progress: 0.75 },
  ],
  [
    { progress: { pulledCount: 1500 } },
    { message: 'Syncing, 1,500 changes received' },
  ],
  [{ uploads: [{}, {}] }, { message: '2 files waiting to upload' }],
  [
    {
      uploadRun: {
        kind: 'photo',
        uploadedCount: 3,
        totalCount: 12,
        fileProgress: 0,
      },
    },
    { message: 'Uploading photo 4 of 12', progress: 0.25 },
  ],
])('describeActivity of %j is %j', (changes, expected) => {
  expect(describeActivity({ ...IDLE_STATUS, ...changes })).toMatchObject(
    expected,
  );
});

test.each([
  [60000, undefined],
  [3 * HOUR_MS, 'This phone’s clock is 3 hours ahead'],
  [-9 * 365 * 24 * HOUR_MS, 'This phone’s clock is 9 years behind'],
])('describeClockOffset of %i ms is %j', (clockOffsetMs, expected) => {
  expect(describeClockOffset({ clockOffsetMs })?.message).toBe(expected);
});
