import {
  enableBiometrics,
  getCredentials,
  restoreCredentials,
  unlockDeviceKey,
} from '@/services/session';
import { resetUserStores } from '@/store/userStores';

import { fakeDevice } from '../../dev/fakes/fakeDevice';
import { PIN, signIn, stubServer } from '../support/fixtures';

beforeEach(async () => {
  stubServer(() => new Response(null, { status: 204 }));
  await signIn();
  await enableBiometrics(PIN);
});

test('releases the key when the third scan matches', async () => {
  fakeDevice.scanResults = ['failed', 'failed'];

  expect(await unlockDeviceKey('Prompt')).toMatch(/^[0-9a-f]{64}$/);
});

test('does not scan again after a cancelled prompt', async () => {
  fakeDevice.scanResults = ['cancelled'];

  expect(await unlockDeviceKey('Prompt')).toBeUndefined();
});

test('changed fingerprints keep fingerprint unlock off across a restart', async () => {
  fakeDevice.scanResults = ['invalidated'];
  await unlockDeviceKey('Prompt');

  resetUserStores();
  await restoreCredentials();

  expect(getCredentials().biometricStatus).toBe('invalidated');
});
