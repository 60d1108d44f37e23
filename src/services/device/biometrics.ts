import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Biometrics } from '@/services/adapters/core';

const KEY_NAME = 'deviceKey';

// SecureStore invalidates this item on both platforms when the enrolled fingerprints change.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'tidewire.deviceKey',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export const biometrics: Biometrics = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },

  async getMethod() {
    // Android also reports face sensors that are too weak to protect a key.
    if (Platform.OS !== 'ios') return 'fingerprint';
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION)
      ? 'faceId'
      : 'fingerprint';
  },

  async storeDeviceKey(secretKey, prompt) {
    // Android prompts when the item is written; iOS does not prompt for a new item.
    if (Platform.OS === 'ios') {
      const { success } = await LocalAuthentication.authenticateAsync({
        promptMessage: prompt,
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      if (!success) return false;
    }
    await SecureStore.deleteItemAsync(KEY_NAME, STORE_OPTIONS);
    try {
      await SecureStore.setItemAsync(KEY_NAME, secretKey, {
        ...STORE_OPTIONS,
        authenticationPrompt: prompt,
      });
      return true;
    } catch {
      return false;
    }
  },

  async readDeviceKey(prompt) {
    try {
      const secretKey = await SecureStore.getItemAsync(KEY_NAME, {
        ...STORE_OPTIONS,
        authenticationPrompt: prompt,
      });
      return secretKey === null ? { status: 'invalidated' } : { status: 'success', secretKey };
    } catch {
      // The system retries failed scans inside its prompt, and throws only on cancel or lockout.
      return { status: 'cancelled' };
    }
  },

  deleteDeviceKey: () => SecureStore.deleteItemAsync(KEY_NAME, STORE_OPTIONS),
};
