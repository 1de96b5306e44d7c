import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '../Redux/syncThunks';

/** Returns the List props that sync when the user pulls down. */
export const usePullToRefresh = () => {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
