import { i18n } from '@/i18n';
import {
  disableBiometrics,
  enableBiometrics,
  getCredentials,
  reconcilePinChange,
  signOut,
  updateCredentials,
} from '@/services/session';
import { unlockSession } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { derivePinHash } from '@/utils/pin';

const ATTEMPTS_PER_LOCKOUT = 5;
const LOCKOUT_DURATION_MS = 15 * 60_000;

// The device clock can be moved past a lockout, so the total number of attempts is bounded too.
const MAX_FAILED_ATTEMPT_COUNT = 10;

export function getRemainingAttemptCount(failedPinCount: number): number {
  return ATTEMPTS_PER_LOCKOUT - (failedPinCount % ATTEMPTS_PER_LOCKOUT);
}

/** Reports whether using up the remaining attempts signs the device out instead of locking the pad. */
export function isInFinalAttempts(failedPinCount: number): boolean {
  return failedPinCount >= MAX_FAILED_ATTEMPT_COUNT - ATTEMPTS_PER_LOCKOUT;
}

/** A declined prompt turns fingerprint unlock off, so that the next unlock does not ask again. */
async function renewDeviceKey(pin: string): Promise<void> {
  const isEnabled = await enableBiometrics(pin);
  if (!isEnabled) await disableBiometrics();
}

/** Checks `pin` against the keychain's hash, so it also works offline. */
export async function unlockWithPin(pin: string, nowMs: number): Promise<boolean> {
  if (nowMs < getCredentials().pinLockedUntilMs) return false;
  await reconcilePinChange(pin);

  const credentials = getCredentials();
  if (derivePinHash(pin, credentials.pinSalt) === credentials.pinHash) {
    await updateCredentials({ failedPinCount: 0, pinLockedUntilMs: 0 });
    unlockSession();
    if (credentials.biometricStatus === 'invalidated') await renewDeviceKey(pin);
    return true;
  }

  const failedPinCount = credentials.failedPinCount + 1;
  if (failedPinCount >= MAX_FAILED_ATTEMPT_COUNT) {
    await signOut();
    showToast(i18n.t('lock.signedOut'));
    return false;
  }
  const isLockedOut = failedPinCount % ATTEMPTS_PER_LOCKOUT === 0;
  await updateCredentials({
    failedPinCount,
    pinLockedUntilMs: isLockedOut ? nowMs + LOCKOUT_DURATION_MS : 0,
  });
  return false;
}
