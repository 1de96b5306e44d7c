import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_FIX_AGE_MS } from '../../Domain/Position/fixes';
import { changePhoto } from '../../Redux/captureThunks';

/**
 * Returns requestPosition(photoId), for a photo taken before the first fix. The photo gets
 * position if one arrives within MAX_FIX_AGE_MS, and otherwise stays without.
 */
export const usePhotoPositioning = (path, position) => {
  const dispatch = useDispatch();
  const requestsRef = useRef([]);

  const fulfillRequests = useEffectEvent(() => {
    for (const { photoId, requestedAt } of requestsRef.current.splice(0)) {
      if (Date.now() - requestedAt <= MAX_FIX_AGE_MS) {
        dispatch(changePhoto(path, photoId, position));
      }
    }
  });

  useEffect(() => {
    if (position) {
      fulfillRequests();
    }
  }, [position]);

  return photoId =>
    requestsRef.current.push({ photoId, requestedAt: Date.now() });
};
