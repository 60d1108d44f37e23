import {
  getButton,
  getText,
  openTab,
  pressButton,
  restartApp,
  submitProfile,
  typeOneTimeCode,
  typePin,
  verifyPhone,
} from '../support/actions';
import { captureFormErrors, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { enableFingerprint } from '../support/security';

const INCORRECT_PIN = '135790';

test('sign-up by phone', async ({ openApp, server }) => {
  const { profile } = await server.createUser();
  const page = await openApp();
  await page.getByLabel('Phone number').fill('7400 123456');
  await captureScreen(page, 'welcome');
  await pressButton(page, /^Country code/);
  await captureScreen(page, 'country-picker');
  await page.getByRole('textbox', { name: 'Search' }).fill('united k');
  await pressButton(page, /^United Kingdom/);
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'code');
  await pressButton(page, 'Not getting a code?');
  await expect(getText(page, 'help@example.com')).toBeVisible();
  await captureScreen(page, 'code-help');
  await pressButton(page.getByRole('dialog'), 'Close');
  await typeOneTimeCode(page, server);
  await page.getByLabel('Full name').fill('Nina Berg');
  await captureScreen(page, 'profile-setup');
  await submitProfile(page, profile.handle);
  await captureFormErrors(getButton(page, 'Continue'), 'profile-handle-taken');
  await submitProfile(page, 'nina');
  await captureScreen(page, 'pin-setup');
  await typePin(page);
  await captureScreen(page, 'pin-repeat');
  await typePin(page);
  await captureScreen(page, 'recovery-offer');
  await pressButton(page, 'Not now');
  await expect(getText(page, 'Unlock with your fingerprint')).toBeVisible();
  await captureScreen(page, 'fingerprint-offer');
});

test('sign-up by e-mail', async ({ openApp, server }) => {
  const page = await openApp();
  await openTab(page, 'E-mail');
  await page.getByLabel('E-mail address').fill('nina@example');
  await captureFormErrors(getButton(page, 'Send me a code'), 'welcome-email-invalid');
  await page.getByLabel('E-mail address').fill('nina@example.com');
  await pressButton(page, 'Send me a code');
  await expect(getText(page, 'Enter your code')).toBeVisible();
  await server.advanceClock(600);
  await typeOneTimeCode(page, server);
  await captureScreen(page, 'code-expired');
});

test('sign-in on a phone with Face ID', async ({ openApp, server }) => {
  const { profile } = await server.createUser();
  const page = await openApp({ device: { biometricMethod: 'faceId' } });
  await verifyPhone(page, server, profile.phone);
  await typePin(page);
  await expect(getText(page, 'Unlock with Face ID')).toBeVisible();
  await captureScreen(page, 'face-id-offer');
  await pressButton(page, 'Turn on Face ID');
  await pressButton(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Face ID' })).toBeChecked();
  await restartApp(page, { scanResults: ['cancelled'] });
  await expect(getButton(page, 'Use Face ID')).toBeVisible();
  await captureScreen(page, 'lock-face-id');
});

test('lock screen after changed fingerprints', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings' });
  await enableFingerprint(page);
  await restartApp(page, { scanResults: ['invalidated'] });
  await expect(getText(page, /fingerprints on this phone have changed/)).toBeVisible();
  await captureScreen(page, 'lock-fingerprints-changed');
});

test('lock screen after wrong PINs', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), isLocked: true });
  await typePin(page, INCORRECT_PIN);
  await captureScreen(page, 'lock-wrong-pin');
  for (let attemptCount = 1; attemptCount < 5; attemptCount++) await typePin(page, INCORRECT_PIN);
  await captureScreen(page, 'lock-locked-out');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await restartApp(page);
  await expect(getText(page, '5 attempts left before you’re signed out.')).toBeVisible();
  await captureScreen(page, 'lock-final-attempts');
});
