import { getMediaKind } from '../src/Domain/Media/kinds';

/** Uploads bytes to the real server as the file of owner. api is a result of connectAs. */
export const uploadMedia = (api, owner, bytes) => {
  const body = new FormData();
  body.append('id', owner.mediaId);
  body.append('kind', getMediaKind(owner));
  if (owner.projectId) {
    body.append('projectId', owner.projectId);
  }
  body.append('file', new Blob([bytes]), 'file');
  return api.client.post('/media', body);
};
