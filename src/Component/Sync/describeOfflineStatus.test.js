import { describeOfflineStatus } from './describeOfflineStatus';

const COMPLETE_STATUS = {
  isBackfilling: false,
  fileCounts: { photo: { totalCount: 2, storedCount: 2, missingCount: 0 } },
};
const COMPLETE_SYNC = { lastSyncedAt: '2026-06-30T17:00:00.000Z' };

test.each([
  [{}, {}, 'Ready for the field'],
  [
    {
      fileCounts: { photo: { missingCount: 2 }, document: { missingCount: 1 } },
    },
    {},
    '3 files to download',
  ],
  [
    {
      fileCounts: { photo: { totalCount: 3, storedCount: 2, missingCount: 0 } },
    },
    {},
    'Ready, except for 1 file',
  ],
  [{ isBackfilling: true }, {}, 'Sync before you go'],
  [{}, { error: {} }, 'Sync before you go'],
  [{}, { lastSyncedAt: null }, 'Sync before you go'],
  [{}, { isSyncing: true }, 'Checking for changes'],
])('titles status %j with sync state %j as %j', (status, sync, expected) => {
  const { title } = describeOfflineStatus(
    { ...COMPLETE_STATUS, ...status },
    {},
    { ...COMPLETE_SYNC, ...sync },
  );

  expect(title).toBe(expected);
});
