import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const CREDENTIALS = { refreshToken: 'token', user: { id: 'user-1' } };

test('reads back the credentials that it wrote', async () => {
  setGenericPassword.mockImplementation(async (username, password) => {
    getGenericPassword.mockResolvedValue({ username, password });
    return { storage: 'keychain' };
  });

  await keychain.writeCredentials(CREDENTIALS);

  expect(await keychain.readCredentials()).toEqual(CREDENTIALS);
});

test('returns null when the keychain is empty', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readCredentials()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.writeCredentials(CREDENTIALS)).rejects.toThrow(
    'setGenericPassword returned false',
  );
});
