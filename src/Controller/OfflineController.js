import { countProjectFiles } from '../Database/offlineQueries';
import { selectProjectAccess } from '../Database/projectAccessTable';
import { countSurveysByFilter } from '../Database/surveyTable';
import { getMediaKind, MEDIA_KINDS } from '../Domain/Media/kinds';
import { downloadForOffline, listMissingMedia } from './MediaController';
import { requireProject } from './ProjectController';

/** Returns how much of a project is on this phone. */
export const loadOfflineStatus = async ({ database }, projectId) => ({
  projectName: (await requireProject(database, projectId)).name,
  surveyCount: (await countSurveysByFilter(database, projectId)).all,
  isBackfilling: (await selectProjectAccess(database)).some(
    access => access.projectId === projectId && access.backfillSince,
  ),
  fileCounts: await countProjectFiles(database, projectId),
});

/**
 * Downloads the project's missing files, and returns [{ id, name, cause }] for those that the
 * server refused. A lost connection or full storage would fail the rest too, so either rejects.
 * onProgress receives { fileIndex, fileCount, fraction }, where fraction covers all the files.
 */
export const downloadProjectFiles = async (session, projectId, onProgress) => {
  const owners = await listMissingMedia(session, projectId);
  const fileCount = owners.length;
  const failures = [];
  for (const [fileIndex, owner] of owners.entries()) {
    const reportProgress = fileFraction =>
      onProgress({
        fileIndex,
        fileCount,
        fraction: (fileIndex + fileFraction) / fileCount,
      });
    reportProgress(0);
    try {
      await downloadForOffline(session, owner, reportProgress);
    } catch (error) {
      if (!error.status) {
        throw error;
      }
      const name =
        owner.name || owner.caption || MEDIA_KINDS[getMediaKind(owner)].label;
      failures.push({ id: owner.id, name, cause: error.message });
    }
  }
  return failures;
};
