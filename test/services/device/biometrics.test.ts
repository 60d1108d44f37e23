import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from '@/services/device/biometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

beforeEach(() => jest.clearAllMocks());

test.each([
  [LocalAuthentication.SecurityLevel.SECRET, false],
  [LocalAuthentication.SecurityLevel.BIOMETRIC_WEAK, false],
  [LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG, true],
])('at security level %d, availability is %s', async (level, expected) => {
  jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await biometrics.isAvailable()).toBe(expected);
});

test('reports face recognition as Face ID on iOS only', async () => {
  jest
    .mocked(LocalAuthentication.supportedAuthenticationTypesAsync)
    .mockResolvedValue([LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION]);

  expect(await biometrics.getMethod()).toBe(Platform.OS === 'ios' ? 'faceId' : 'fingerprint');
});

test('stores the key behind authentication', async () => {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });

  await biometrics.storeDeviceKey('secret', 'Prompt');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'deviceKey',
    'secret',
    expect.objectContaining({ requireAuthentication: true }),
  );
});

test('reports a cancelled opt-in prompt', async () => {
  if (Platform.OS === 'ios') {
    jest
      .mocked(LocalAuthentication.authenticateAsync)
      .mockResolvedValue({ success: false, error: 'user_cancel' });
  } else {
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('User canceled'));
  }

  expect(await biometrics.storeDeviceKey('secret', 'Prompt')).toBe(false);
});

test('reports a missing key as invalidated', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  expect(await biometrics.readDeviceKey('Prompt')).toEqual({ status: 'invalidated' });
});

test('reports a lockout as cancelled', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Lockout'));

  expect(await biometrics.readDeviceKey('Prompt')).toEqual({ status: 'cancelled' });
});
