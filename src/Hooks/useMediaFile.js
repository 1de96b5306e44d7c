import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { mediaEndpoints } from '../Redux/Endpoints/mediaEndpoints';
import { selectIsOnline } from '../Redux/syncSlice';
import { selectTransferProgress } from '../Redux/uploadSlice';

const useFileQuery = (endpoint, owner) => {
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(owner);
  const isOnline = useSelector(selectIsOnline);
  const retryIfFailed = useEffectEvent(() => error && refetch());

  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline, owner.remotePath]);

  return { uri: currentData, error: isFetching ? null : error, refetch };
};

/** Returns { uri, error, refetch } for owner's file. It downloads if needed, again on reconnection. */
export const useMediaFile = owner =>
  useFileQuery(mediaEndpoints.getMediaUri, owner);

export const useThumbnail = owner =>
  useFileQuery(mediaEndpoints.getThumbnailUri, owner);

/** Returns the completed fraction of the upload or download of owner's file, or null. */
export const useTransferProgress = owner =>
  useSelector(state => selectTransferProgress(state, owner.mediaId));

/** Returns the row of owner's file: undefined while it loads, and null if it is not on this phone. */
export const useLocalMedia = owner =>
  mediaEndpoints.findMedia.useQuery(owner.mediaId).currentData;
