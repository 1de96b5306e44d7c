import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { mediaEndpoints } from '../Redux/Endpoints/mediaEndpoints';
import { selectIsOnline } from '../Redux/syncSlice';
import { selectTransferProgress } from '../Redux/uploadSlice';

// Selecting only these keys spares a render for each change of the request's status.
const QUERY_OPTIONS = {
  selectFromResult: ({ currentData, error, isFetching }) => ({
    currentData,
    error: isFetching ? undefined : error,
  }),
};

const useFileQuery = (endpoint, owner) => {
  const { currentData, error, refetch } = endpoint.useQuery(
    owner,
    QUERY_OPTIONS,
  );
  const isOnline = useSelector(selectIsOnline);
  const retryIfFailed = useEffectEvent(() => error && refetch());

  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline, owner.remotePath]);

  return { uri: currentData, error, refetch };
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
  mediaEndpoints.findMedia.useQuery(owner.mediaId, QUERY_OPTIONS).currentData;
