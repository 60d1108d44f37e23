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
  enableFingerprint,
  NEW_PIN,
  RECOVERY_CODE_PATTERN,
  requestStaffReset,
  sendOneEuro,
} from './support/security';
import { createStaffClient } from './support/staff';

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
  await pressButton(newPhone, /^Use recovery code/);
  await newPhone.getByLabel('Recovery code').fill(recoveryCode.toLowerCase());
  await pressButton(newPhone, 'Reset PIN');
  await pressButton(newPhone, 'Maybe later');

  await expect(getText(newPhone, '€100.00')).toBeVisible();
  await expect(getText(oldPhone, 'Send me a code')).toBeVisible();
});

test('a lost phone can no longer pay, and is signed out from a new one', async ({
  openApp,
  server,
}) => {
  const owner = await createOwner(server);
  const lostPhone = await openApp({ user: owner });
  const newPhone = await openApp({ device: { hasBiometrics: false } });
  await verifyPhone(newPhone, server, owner.profile.phone);
  await typePin(newPhone);

  await pressButton(newPhone, 'Settings');
  await pressButton(newPhone, 'Freeze account');
  await pressButton(newPhone, 'Freeze now');
  await expect(getText(lostPhone, 'Your account is frozen.')).toBeVisible();
  expect(await sendOneEuro(server, owner)).toBe('account_frozen');

  await pressButton(newPhone, 'Check my devices');
  await pressButton(newPhone, 'Sign out Test device');
  await pressButton(newPhone.getByRole('dialog'), 'Sign out');
  await expect(getText(lostPhone, 'Send me a code')).toBeVisible();

  await pressButton(newPhone, 'Back');
  await pressButton(newPhone, 'Unfreeze');
  await typePin(newPhone);
  await expect(getText(newPhone, 'Freeze now')).toBeVisible();
  await pressButton(newPhone, 'Back');
  await pressButton(newPhone, 'Back');
  await expect(getText(newPhone, '€100.00')).toBeVisible();
});

test('a stolen SIM gets no new PIN: the owner cancels the reset and changes the number', async ({
  openApp,
  server,
}) => {
  const owner = await createOwner(server);
  const ownerPhone = await openApp({ user: owner });
  const otherPhone = await openApp();
  await verifyPhone(otherPhone, server, owner.profile.phone);
  await pressButton(otherPhone, 'Forgot PIN?');
  await chooseNewPin(otherPhone);
  const reference = await requestStaffReset(otherPhone);
  await createStaffClient(server).PUT('/staff/pin-resets/{reference}/approval', {
    params: { path: { reference } },
  });

  await expect(getText(ownerPhone, /^Your PIN will be reset on/)).toBeVisible();
  await getText(ownerPhone, /^Your Tidewire PIN will be reset/)
    .and(ownerPhone.locator('#dev-inbox *'))
    .click();
  await pressButton(ownerPhone, 'Review');
  await pressButton(ownerPhone, 'Cancel the reset');
  await pressButton(ownerPhone, 'Check phone and e-mail');
  await pressButton(ownerPhone, /Phone number$/);
  await ownerPhone.getByRole('textbox', { name: 'Phone number' }).fill('+44 7400 123456');
  await pressButton(ownerPhone, 'Continue');
  await typePin(ownerPhone);
  await typeOneTimeCode(ownerPhone, server);
  await expect(getText(ownerPhone, '+44 7400 123456')).toBeVisible();

  await server.advanceClock(25 * 3600);
  await server.runJobs();
  expect(await sendOneEuro(server, owner)).toBeUndefined();
  await pressButton(otherPhone, 'Done');
  await typePin(otherPhone, NEW_PIN);
  await expect(getText(otherPhone, 'Send me a code')).toBeVisible();
});
