import { AxiosError } from 'axios';
import { createCaptureFakes } from './createCaptureFakes';
import { createMapFakes } from './createMapFakes';
import { createMemoryDatabases } from './createMemoryDatabases';

const createKeychain = () => {
  let storedCredentials = null;
  return {
    readCredentials: async () => storedCredentials,
    writeCredentials: async credentials => {
      storedCredentials = credentials;
    },
    clearCredentials: async () => {
      storedCredentials = null;
    },
  };
};

const createStorage = () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
};

const createNetwork = () => {
  const listeners = new Set();
  const network = {
    isOnline: true,
    setOnline: isOnline => {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe: listener => {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return network;
};

/**
 * Returns an in-memory device whose requests go to httpAdapter. Tests control it through
 * network.setOnline and faults, and read crashReporter.errors.
 */
export const createTestDevice = ({
  httpAdapter,
  serverUrl = 'https://field.example.com',
}) => {
  const network = createNetwork();
  const faults = { isStorageFull: false, beforeStatement: null };
  const errors = [];
  const coreDevice = {
    defaultServerUrl: serverUrl,
    httpAdapter: config =>
      network.isOnline
        ? httpAdapter(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          ),
    openDatabase: createMemoryDatabases((sql, parameters) => {
      if (faults.isStorageFull && sql.startsWith('INSERT')) {
        throw new Error('database or disk is full');
      }
      faults.beforeStatement?.(sql, parameters);
    }),
    keychain: createKeychain(),
    storage: createStorage(),
    network,
    faults,
    datePicker: { openDialog: async () => null },
    crashReporter: { errors, recordError: error => errors.push(error) },
  };
  const device = { ...coreDevice, ...createCaptureFakes(coreDevice) };
  return { ...device, ...createMapFakes(device) };
};
