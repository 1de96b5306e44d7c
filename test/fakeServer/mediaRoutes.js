import { detectFileType } from '../../src/Domain/Media/fileTypes';
import { checkFileSize } from '../../src/Domain/Media/kinds';
import { HttpError } from './httpAdapter';

/** Keeps files in memory, and answers with the original for every rendition. */
export const createMediaRoutes = store => {
  const filesByPath = new Map();

  const checkAccess = (user, projectId, detail) => {
    if (projectId && !store.listProjectIds(user).includes(projectId)) {
      throw new HttpError(404, detail);
    }
  };

  const uploadMedia = async ({ user, body }) => {
    const { id, kind, projectId, file } = Object.fromEntries(body);
    checkAccess(user, projectId, 'This project is not on the server.');
    try {
      checkFileSize(kind, { name: 'This file', sizeBytes: file.size });
    } catch (error) {
      throw new HttpError(413, error.message);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    const extension = detectFileType(bytes)?.extension ?? 'bin';
    const remotePath = `${projectId ?? 'logos'}/${id}.${extension}`;
    filesByPath.set(remotePath, { projectId, bytes });
    store.linkMedia({ mediaId: id, projectId, remotePath });
    return { remotePath };
  };

  const downloadMedia = ({ user, path }) => {
    const detail = 'This file is not on the server.';
    const file = filesByPath.get(path.replace('/media/', ''));
    if (!file) {
      throw new HttpError(404, detail);
    }
    checkAccess(user, file.projectId, detail);
    return file.bytes;
  };

  return { 'POST /media': uploadMedia, 'GET /media/*': downloadMedia };
};
