import * as Keychain from 'react-native-keychain';

import { credentialStorage } from '@/services/device/credentialStorage';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
}));

test('reads an empty keychain as null', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await credentialStorage.readCredentials()).toBeNull();
});

test('throws when the keychain refuses a write', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(credentialStorage.writeCredentials('{}')).rejects.toThrow('keychain write failed');
});

test('does not report an unreadable keychain as empty', async () => {
  jest.mocked(Keychain.getGenericPassword).mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(credentialStorage.readCredentials()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});
