import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCaptureAdapters } from './createCaptureAdapters';
import { createMapAdapters } from './createMapAdapters';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { keychain } from './keychain';
import { network } from './network';
import { openDatabase } from './sqlite';

export const createNativeDevice = () => ({
  defaultServerUrl: null,
  crashReporter: createCrashReporter(),
  openDatabase,
  keychain,
  network,
  datePicker,
  storage: createAsyncStorage('settings'),
  ...createCaptureAdapters(),
  ...createMapAdapters(),
});
