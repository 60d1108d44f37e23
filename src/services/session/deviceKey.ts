import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { callApi } from '@/services/api';

import { getCredentials, updateCredentials } from './credentials';

const SECRET_KEY_BYTE_COUNT = 32;
const MAX_SCAN_ATTEMPT_COUNT = 3;

/** Creates a device key behind biometrics and enrolls it. Resolves to false if the user cancels. */
export async function enableBiometrics(pin: string): Promise<boolean> {
  const { biometrics } = getAdapters();
  const prompt = i18n.t('lock.biometricUnlock', { context: await biometrics.getMethod() });
  const secretKey = getRandomValues(new Uint8Array(SECRET_KEY_BYTE_COUNT));
  const isStored = await biometrics.storeDeviceKey(bytesToHex(secretKey), prompt);
  if (!isStored) return false;

  const publicKey = bytesToHex(ed25519.getPublicKey(secretKey));
  await callApi((api) => api.PUT('/auth/device-key', { body: { pin, publicKey } }));
  await updateCredentials({ biometricStatus: 'enabled' });
  return true;
}

/** Destroys the device key. It also works offline, because the public key alone authorizes nothing. */
export async function disableBiometrics(): Promise<void> {
  await getAdapters().biometrics.deleteDeviceKey();
  await updateCredentials({ biometricStatus: 'disabled' });
  await callApi((api) => api.DELETE('/auth/device-key')).catch(() => undefined);
}

/** Enrolls a new device key after the server has revoked the previous one. */
export async function replaceDeviceKey(pin: string): Promise<void> {
  if (getCredentials().biometricStatus === 'disabled') return;
  await disableBiometrics();
  await enableBiometrics(pin);
}

/** Prompts for a fingerprint. Resolves to undefined when the PIN must be used instead. */
export async function unlockDeviceKey(prompt: string): Promise<string | undefined> {
  for (let attemptCount = 0; attemptCount < MAX_SCAN_ATTEMPT_COUNT; attemptCount++) {
    const result = await getAdapters().biometrics.readDeviceKey(prompt);
    if (result.status === 'success') return result.secretKey;
    if (result.status === 'invalidated') {
      await updateCredentials({ biometricStatus: 'invalidated' });
    }
    if (result.status !== 'failed') break;
  }
  return undefined;
}
