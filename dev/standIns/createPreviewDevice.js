import { createCaptureStandIns } from './capture/createCaptureStandIns';
import { InlinePicker } from './InlinePicker';
import { createMapStandIns } from './map/createMapStandIns';
import {
  browserHttpAdapter,
  createOfflineAwareAdapter,
  network,
} from './network';
import { openDatabase } from './sqlite';

const CREDENTIALS_KEY = 'credentials';

const keychain = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  writeCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export const createPreviewDevice = ({
  serverUrl,
  httpAdapter = browserHttpAdapter,
}) => {
  const coreDevice = {
    defaultServerUrl: serverUrl,
    httpAdapter: createOfflineAwareAdapter(httpAdapter),
    openDatabase,
    keychain,
    storage,
    network,
    datePicker: { InlinePicker },
    crashReporter: { recordError: error => console.error(error) },
  };
  const device = { ...coreDevice, ...createCaptureStandIns(coreDevice) };
  return { ...device, ...createMapStandIns(device) };
};
