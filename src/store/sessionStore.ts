import type { Profile } from '@/services/api';

import { createUserStore } from './userStores';

/** The session as the keychain stores it. */
export type Credentials = {
  version: 1;
  token: string;
  /** The profile at sign-in, shown until a newer one is cached. */
  profile: Profile;
  pinSalt: string;
  pinHash: string;
  failedPinCount: number;
  pinLockedUntilMs: number;
  biometricStatus: 'disabled' | 'enabled' | 'invalidated';
};

type SessionState = {
  credentials?: Credentials;
  isLocked: boolean;
  /** False from launch until the first unlock. */
  hasUnlocked: boolean;
};

export const useSessionStore = createUserStore<SessionState>({
  isLocked: true,
  hasUnlocked: false,
});

export function getAccessToken(): string | undefined {
  return useSessionStore.getState().credentials?.token;
}

export function useBiometricStatus(): Credentials['biometricStatus'] {
  return useSessionStore((state) => state.credentials?.biometricStatus ?? 'disabled');
}

export function lockSession(): void {
  useSessionStore.setState({ isLocked: true });
}

export function unlockSession(): void {
  useSessionStore.setState({ isLocked: false, hasUnlocked: true });
}
