import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { plantListEndpoints } from '../Redux/Endpoints/plantListEndpoints';
import { selectSync } from '../Redux/syncSlice';

/** Returns [download, { isLoading, error }]. Every caller shares the result of the latest download. */
export const usePlantListDownload = () =>
  plantListEndpoints.downloadPlantLists.useMutation({
    fixedCacheKey: 'plantListDownload',
  });

/** After each sync, downloads any plant list that it announced. The next sync retries a failure. */
export const usePlantListUpdate = () => {
  const lastSyncedAt = useSelector(state => selectSync(state).lastSyncedAt);
  const [download, { isLoading }] = usePlantListDownload();
  const handledSyncTime = useRef(null);

  useEffect(() => {
    if (!isLoading && handledSyncTime.current !== lastSyncedAt) {
      handledSyncTime.current = lastSyncedAt;
      download();
    }
  }, [download, isLoading, lastSyncedAt]);
};
