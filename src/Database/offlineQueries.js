const OWNER_TYPES = ['document', 'mapLayer', 'photo'];

/**
 * Returns, by owner type, the counts of a project's files: all of them, those on this phone, and
 * those to download. The remainder have not been uploaded from the phones that added them.
 */
export const countProjectFiles = async (executor, projectId) => {
  const counts = {};
  for (const type of OWNER_TYPES) {
    [counts[type]] = await executor.execute(
      `SELECT COUNT(*) AS totalCount, COUNT(media.id) AS storedCount,
         COUNT(CASE WHEN media.id IS NULL THEN owner.remotePath END) AS missingCount
       FROM ${type} AS owner LEFT JOIN media ON media.id = owner.mediaId
       WHERE owner.projectId = ? AND owner.deleted = 0 AND owner.mediaId IS NOT NULL`,
      [projectId],
    );
  }
  return counts;
};
