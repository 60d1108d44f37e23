import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from '@/services/adapters';
import { callApi, type Profile } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { getAccessToken, unlockSession } from '@/store/sessionStore';
import { resetUserStores } from '@/store/userStores';

import { createPinCredentials, saveCredentials } from './credentials';

export async function startSession(token: string, profile: Profile, pin: string): Promise<void> {
  unlockSession();
  await saveCredentials({
    version: 1,
    token,
    profile,
    biometricStatus: 'disabled',
    ...createPinCredentials(pin),
  });
}

/** Erases all of the user's data from this device. */
export async function eraseLocalData(): Promise<void> {
  const { biometrics, credentialStorage, files } = getAdapters();
  resetUserStores();
  queryClient.clear();
  await Promise.all([
    credentialStorage.deleteCredentials(),
    biometrics.deleteDeviceKey(),
    files.storage.eraseFiles(),
    AsyncStorage.clear(),
  ]);
}

export async function signOut(): Promise<void> {
  const accessToken = getAccessToken();
  await eraseLocalData();
  // Signing out also works offline: the only copy of the token is already erased.
  await callApi((api) => api.DELETE('/auth/session'), { accessToken }).catch(() => undefined);
}
