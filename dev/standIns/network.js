import axios, { AxiosError } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { createGzipAdapter } from '../../test/gzipAdapter';
import { getConditions, subscribeToConditions } from '../conditions';

const isOnline = () => navigator.onLine && !getConditions().isOffline;

export const network = {
  subscribe: listener => {
    listener(isOnline());
    return subscribeToConditions(() => listener(isOnline()));
  },
};

export const browserHttpAdapter = createGzipAdapter(
  axios.getAdapter('xhr'),
  text => gzipSync(strToU8(text)),
);

export const createOfflineAwareAdapter = adapter => config =>
  isOnline()
    ? adapter(config)
    : Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
      );
