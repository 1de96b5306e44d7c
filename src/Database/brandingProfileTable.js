import { createRecordTable } from './recordTable';

export const brandingProfileTable = createRecordTable({
  type: 'brandingProfile',
  columns: ['name', 'mediaId', 'remotePath'],
});

/** Returns the organization's own profile, whose id is orgId, and then the others by name. */
export const selectBrandingProfiles = (executor, orgId) =>
  brandingProfileTable.selectRecords(
    executor,
    'deleted = 0 ORDER BY id = ? DESC, name COLLATE NOCASE',
    [orgId],
  );
