import { isInFinalAttempts, unlockWithPin } from '@/features/lock/unlockWithPin';
import { getAdapters } from '@/services/adapters';
import { getCredentials, updateCredentials } from '@/services/session';
import { getAccessToken } from '@/store/sessionStore';

import { PIN, signIn, stubServer } from '../../support/fixtures';

const LOCKOUT_MS = 900_000;

async function enterWrongPins(attemptCount: number, nowMs: number) {
  for (let index = 0; index < attemptCount; index++) await unlockWithPin('000001', nowMs);
}

beforeEach(signIn);

test('accepts the PIN after four wrong attempts', async () => {
  await enterWrongPins(4, 0);

  expect(await unlockWithPin(PIN, 0)).toBe(true);
});

test('refuses the PIN for 15 minutes after five wrong attempts', async () => {
  await enterWrongPins(5, 0);

  expect(await unlockWithPin(PIN, LOCKOUT_MS - 1)).toBe(false);
});

test('accepts the PIN when the lockout has ended', async () => {
  await enterWrongPins(5, 0);

  expect(await unlockWithPin(PIN, LOCKOUT_MS)).toBe(true);
});

test('signs out after ten wrong attempts', async () => {
  stubServer(() => new Response(null, { status: 204 }));

  await enterWrongPins(5, 0);
  await enterWrongPins(5, LOCKOUT_MS);

  expect(getAccessToken()).toBeUndefined();
});

test.each([
  [4, false],
  [5, true],
])('after %i wrong attempts, the warning of a sign-out is %s', (failedPinCount, expected) => {
  expect(isInFinalAttempts(failedPinCount)).toBe(expected);
});

describe('after the fingerprints have changed', () => {
  beforeEach(async () => {
    stubServer(() => new Response(null, { status: 204 }));
    await updateCredentials({ biometricStatus: 'invalidated' });
  });

  test('the PIN turns fingerprint unlock on again', async () => {
    await unlockWithPin(PIN, 0);

    expect(getCredentials().biometricStatus).toBe('enabled');
  });

  test('a declined prompt turns fingerprint unlock off', async () => {
    jest.spyOn(getAdapters().biometrics, 'storeDeviceKey').mockResolvedValueOnce(false);

    await unlockWithPin(PIN, 0);

    expect(getCredentials().biometricStatus).toBe('disabled');
  });
});
