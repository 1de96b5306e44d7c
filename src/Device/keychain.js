import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.tussock.app.session';

export const keychain = {
  readCredentials: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },

  writeCredentials: async credentials => {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword(
      credentials.user.id,
      JSON.stringify(credentials),
      { service, accessible },
    );
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for service "${service}"`,
      );
    }
  },

  clearCredentials: () => resetGenericPassword({ service }),
};
