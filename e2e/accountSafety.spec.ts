import {
  getText,
  pressButton,
  restartApp,
  typeOneTimeCode,
  typePin,
  verifyPhone,
} from './support/actions';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import {
  chooseNewPin,
  createRecoveryCode,
  enableFingerprint,
  NEW_PIN,
  RECOVERY_CODE_PATTERN,
  requestStaffReset,
  sendOneEuro,
  submitRecoveryCode,
} from './support/security';

function createOwner(server: DevServer) {
  return server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] });
}

test('a forgotten PIN is reset on the lock screen with a code and the fingerprint', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await createOwner(server), path: '/settings' });
  await enableFingerprint(page);
  await restartApp(page, { scanResults: ['cancelled'] });

  await pressButton(page, 'Forgot PIN?');
  await pressButton(page, /^Text me a code/);
  await typeOneTimeCode(page, server);
  await chooseNewPin(page);
  await pressButton(page, /^Use fingerprint/);
  await expect(page.getByRole('switch', { name: 'Fingerprint unlock' })).toBeChecked();

  await page.goto('/');
  await typePin(page, NEW_PIN);
  await expect(getText(page, '€100.00')).toBeVisible();
});

test('a forgotten PIN is reset on a new phone with the recovery code', async ({
  openApp,
  server,
}) => {
  const owner = await createOwner(server);
  const oldPhone = await openApp({ user: owner, path: '/settings/recovery-code' });
  await pressButton(oldPhone, 'Get my recovery code');
  await typePin(oldPhone);
  const recoveryCode = await getText(oldPhone, RECOVERY_CODE_PATTERN).innerText();
  const newPhone = await openApp({ device: { hasBiometrics: false } });

  await verifyPhone(newPhone, server, owner.profile.phone);
  await pressButton(newPhone, 'Forgot PIN?');
  await chooseNewPin(newPhone);
  await submitRecoveryCode(newPhone, recoveryCode);

  await expect(getText(newPhone, '€100.00')).toBeVisible();
});

test('a PIN reset started in a payment leads back to that payment', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const recoveryCode = await createRecoveryCode(server, owner);
  const page = await openApp({ user: owner, path: '/exchange' });
  await page.getByLabel('You exchange').fill('10');
  await pressButton(page, 'Review');

  await pressButton(page, 'Forgot PIN?');
  await pressButton(page, /^Text me a code/);
  await typeOneTimeCode(page, server);
  await chooseNewPin(page);
  await submitRecoveryCode(page, recoveryCode);

  await pressButton(page, 'Review');
  await typePin(page, NEW_PIN);
  await expect(getText(page, 'Completed')).toBeVisible();
});

test('the owner cancels a PIN reset that another phone requested', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const ownerPhone = await openApp({ user: owner, path: '/settings/pin-reset' });
  const otherPhone = await openApp();
  await verifyPhone(otherPhone, server, owner.profile.phone);
  await pressButton(otherPhone, 'Forgot PIN?');
  await chooseNewPin(otherPhone);
  await requestStaffReset(otherPhone);

  await pressButton(ownerPhone, 'Cancel the reset');

  await expect(getText(ownerPhone, 'No reset is pending')).toBeVisible();
});

test('a lost phone is signed out from another one', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const lostPhone = await openApp({ user: owner });
  const user = await server.createSession(owner.profile.handle);
  const otherPhone = await openApp({ user, path: '/settings/devices' });

  await pressButton(otherPhone, 'Sign out Test device');
  await pressButton(otherPhone.getByRole('dialog'), 'Sign out');

  await expect(getText(lostPhone, 'Send me a code')).toBeVisible();
});

test('a freeze stops payments', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp({ user: owner, path: '/settings/freeze' });

  await pressButton(page, 'Freeze now');

  await expect(getText(page, 'Your account is frozen')).toBeVisible();
  expect(await sendOneEuro(server, owner)).toBe('account_frozen');
});

test('the PIN removes a freeze', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  await server.createApiClient(owner).PUT('/me/freeze');
  const page = await openApp({ user: owner, path: '/settings/freeze' });

  await pressButton(page, 'Unfreeze');
  await typePin(page);

  await expect(getText(page, 'Freeze now')).toBeVisible();
});
