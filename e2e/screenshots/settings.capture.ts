import {
  getButton,
  getText,
  pressButton,
  restartApp,
  typeOneTimeCode,
  typePin,
  verifyPhone,
} from '../support/actions';
import { captureFormErrors, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  chooseNewPin,
  enableFingerprint,
  RECOVERY_CODE_PATTERN,
  requestStaffReset,
} from '../support/security';
import { createStaffClient } from '../support/staff';

test.use({ isSeeded: true });

test('settings and profile', async ({ openApp, server }) => {
  await server.createSession('maya');
  const page = await openApp({ user: await server.createSession('maya'), path: '/settings' });
  await enableFingerprint(page);
  await captureScreen(page, 'settings');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'System');
  await getText(page, /^Tidewire \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Maya Santos/);
  await captureScreen(page, 'edit-profile');
  await pressButton(page, /Full name$/);
  await captureScreen(page, 'edit-name');
  await pressButton(page, 'Back');
  await pressButton(page, /Phone number$/);
  await captureFormErrors(getButton(page, 'Continue'), 'change-contact-invalid');
  const { profile: otherProfile } = await server.createUser();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(otherProfile.phone ?? '');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'change-contact-pin');
  await typePin(page);
  await captureScreen(page, 'change-contact-code');
  await typeOneTimeCode(page, server);
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  await captureScreen(page, 'change-contact-taken');
});

test('security settings', async ({ openApp, server }) => {
  await server.createSession('maya');
  const page = await openApp({ user: await server.createSession('maya'), path: '/settings' });
  await pressButton(page, 'Change PIN');
  await captureScreen(page, 'change-pin');
  await pressButton(page, 'Back');
  await pressButton(page, /^Devices/);
  await captureScreen(page, 'devices');
  await pressButton(page, 'Sign out all other devices');
  await captureScreen(page, 'devices-confirm');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await captureScreen(page, 'devices-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Recovery code/);
  await captureScreen(page, 'recovery-code-missing');
  await pressButton(page, 'Get my recovery code');
  await typePin(page);
  await expect(getText(page, RECOVERY_CODE_PATTERN)).toBeVisible();
  await captureScreen(page, 'recovery-code');
  await pressButton(page, 'I’ve saved it');
  await pressButton(page, /^Recovery code/);
  await captureScreen(page, 'recovery-code-active');
  await pressButton(page, 'Back');
  await pressButton(page, 'Freeze account');
  await captureScreen(page, 'freeze');
  await pressButton(page, 'Freeze now');
  await captureScreen(page, 'freeze-by-user');
  await createStaffClient(server).PUT('/staff/accounts/{handle}/freeze', {
    params: { path: { handle: 'maya' } },
  });
  await captureScreen(page, 'freeze-by-staff');
});

test('PIN reset on the lock screen', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/settings' });
  await enableFingerprint(page);
  await restartApp(page, { scanResults: ['cancelled'] });
  await pressButton(page, 'Forgot PIN?');
  await captureScreen(page, 'pin-reset-contacts');
  await pressButton(page, /^Text me a code/);
  await captureScreen(page, 'pin-reset-code');
  await typeOneTimeCode(page, server);
  await captureScreen(page, 'pin-reset-new-pin');
  await chooseNewPin(page);
  await captureScreen(page, 'pin-reset-methods');
  await pressButton(page, /^Use recovery code/);
  await page.getByRole('textbox', { name: 'Recovery code' }).fill('7K2M-94QD-X3TB-0HWE');
  await captureFormErrors(getButton(page, 'Reset PIN'), 'pin-reset-recovery-code');
  await pressButton(page, 'Back');
  await pressButton(page, /^Ask support/);
  await captureScreen(page, 'pin-reset-staff');
  await pressButton(page, 'Request a reset');
  await captureScreen(page, 'pin-reset-requested');
});

test('pending PIN reset', async ({ openApp, server }) => {
  const user = await server.createSession('maya');
  const newPhone = await openApp();
  await verifyPhone(newPhone, server, user.profile.phone);
  await captureScreen(newPhone, 'sign-in-pin');
  await pressButton(newPhone, 'Forgot PIN?');
  await chooseNewPin(newPhone);
  await captureScreen(newPhone, 'sign-in-pin-reset');
  const reference = await requestStaffReset(newPhone);
  await createStaffClient(server).PUT('/staff/pin-resets/{reference}/approval', {
    params: { path: { reference } },
  });
  await server.createApiClient(user).PUT('/me/freeze');

  const page = await openApp({ user });
  await captureScreen(page, 'home-security-banners');
  await pressButton(page, 'Review');
  await captureScreen(page, 'pin-reset-pending');
  await pressButton(page, 'Cancel the reset');
  await captureScreen(page, 'pin-reset-none');
});

test('account closure', async ({ openApp, server }) => {
  const path = '/settings/close-account';
  await captureScreen(
    await openApp({ user: await server.createSession('maya'), path }),
    'close-account-blocked',
  );
  const page = await openApp({ user: await server.createUser(), path });
  await captureScreen(page, 'close-account');
  await pressButton(page, 'Close my account');
  await captureScreen(page, 'close-account-pin');
  await pressButton(page, 'Forgot PIN?');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'pin-reset-from-sheet');
});
