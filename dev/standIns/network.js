import { AxiosError } from 'axios';
import { getConditions, subscribeToConditions } from '../conditions';

const isOnline = () => navigator.onLine && !getConditions().isOffline;

export const network = {
  subscribe: listener => {
    listener(isOnline());
    return subscribeToConditions(() => listener(isOnline()));
  },
};

export const createOfflineAwareAdapter = adapter => config =>
  isOnline()
    ? adapter(config)
    : Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
      );
