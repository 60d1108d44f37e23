import { randomUUID } from 'expo-crypto';

import { getAdapters } from '@/services/adapters';
import { type Credentials, useSessionStore } from '@/store/sessionStore';
import { derivePinHash } from '@/utils/pin';

export function getCredentials(): Credentials {
  const { credentials } = useSessionStore.getState();
  if (!credentials) throw new Error('credentials were read without a signed-in session');
  return credentials;
}

export async function restoreCredentials(): Promise<void> {
  const json = await getAdapters().credentialStorage.readCredentials();
  if (json) useSessionStore.setState({ credentials: JSON.parse(json) as Credentials });
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await getAdapters().credentialStorage.writeCredentials(JSON.stringify(credentials));
  useSessionStore.setState({ credentials });
}

export function updateCredentials(changes: Partial<Credentials>): Promise<void> {
  return saveCredentials({ ...getCredentials(), ...changes });
}

/** Returns the fields that let `pin` unlock the app without the server. */
export function createPinCredentials(pin: string) {
  const pinSalt = randomUUID();
  return { pinSalt, pinHash: derivePinHash(pin, pinSalt), failedPinCount: 0, pinLockedUntilMs: 0 };
}
