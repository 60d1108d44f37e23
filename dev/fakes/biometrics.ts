import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Biometrics } from '@/services/adapters/core';

import { fakeDevice } from './fakeDevice';

const STORAGE_KEY = 'fake.deviceKey';

export const fakeBiometrics: Biometrics = {
  isAvailable: () => Promise.resolve(fakeDevice.hasBiometrics),

  getMethod: () => Promise.resolve(fakeDevice.biometricMethod),

  async storeDeviceKey(secretKey) {
    await AsyncStorage.setItem(STORAGE_KEY, secretKey);
    return true;
  },

  async readDeviceKey() {
    const status = fakeDevice.scanResults.shift() ?? 'success';
    if (status !== 'success') return { status };
    const secretKey = await AsyncStorage.getItem(STORAGE_KEY);
    return secretKey ? { status, secretKey } : { status: 'invalidated' };
  },

  deleteDeviceKey: () => AsyncStorage.removeItem(STORAGE_KEY),
};
