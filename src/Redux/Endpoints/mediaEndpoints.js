import {
  downloadForOffline,
  findMedia,
  getMediaUri,
  getThumbnailUri,
  MEDIA_TABLE_NAMES,
} from '../../Controller/MediaController';
import { listUploads, retryUploads } from '../../Controller/UploadController';
import { callController, localApi } from '../localApi';
import { transferProgressed } from '../uploadSlice';

/** Returns a queryFn for controller(session, owner, onProgress) that publishes its progress. */
const callWithProgress = controller => async (owner, api) => {
  const reportProgress = fraction =>
    api.dispatch(transferProgressed({ mediaId: owner.mediaId, fraction }));
  const result = await callController(session =>
    controller(session, owner, reportProgress),
  )(owner, api);
  reportProgress(null);
  return result;
};

// An edit of the owner's other keys, such as a caption, does not load its file again.
const serializeQueryArgs = ({ queryArgs: { mediaId } }) => ({ mediaId });

export const { endpoints: mediaEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    getMediaUri: build.query({
      queryFn: callWithProgress(getMediaUri),
      serializeQueryArgs,
    }),
    getThumbnailUri: build.query({
      queryFn: callController(getThumbnailUri),
      serializeQueryArgs,
    }),
    findMedia: build.query({
      queryFn: callController(findMedia),
      providesTags: ['media'],
    }),
    downloadMedia: build.mutation({
      queryFn: callWithProgress(downloadForOffline),
    }),
    listUploads: build.query({
      queryFn: callController(listUploads),
      providesTags: MEDIA_TABLE_NAMES,
    }),
    retryUploads: build.mutation({ queryFn: callController(retryUploads) }),
  }),
});
