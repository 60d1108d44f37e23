import type { Page } from '@playwright/test';

import {
  getText,
  pressButton,
  restartApp,
  submitProfile,
  typeOneTimeCode,
  typePin,
  unlockApp,
  verifyPhone,
} from './support/actions';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';

async function signInWithFingerprint(page: Page, server: DevServer) {
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] });
  await verifyPhone(page, server, user.profile.phone);
  await typePin(page);
  const enrollment = page.waitForResponse('**/auth/device-key');
  await pressButton(page, 'Turn on fingerprint unlock');
  await enrollment;
  await expect(getText(page, '€100.00')).toBeVisible();
}

test('a new user signs up by phone', async ({ openApp, server }) => {
  const page = await openApp();

  await verifyPhone(page, server, '07400 123456');
  await submitProfile(page, '@Nina');
  await typePin(page);
  await typePin(page);
  await pressButton(page, 'Get my recovery code');
  await pressButton(page, 'I’ve saved it');
  await pressButton(page, 'Not now');

  await expect(getText(page, '£0.00')).toBeVisible();
});

test('a code sent by e-mail leads to the profile form', async ({ openApp, server }) => {
  const page = await openApp();

  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(' Nina@Example.com ');
  await pressButton(page, 'Send me a code');
  await typeOneTimeCode(page, server);

  await expect(getText(page, 'Tell us who you are')).toBeVisible();
});

test('a taken handle is refused on the profile form', async ({ openApp, server }) => {
  const { profile } = await server.createUser();
  const page = await openApp();

  await verifyPhone(page, server);
  await submitProfile(page, profile.handle);

  await expect(getText(page, 'That handle is taken. Try another.')).toBeVisible();
});

test('acceptance check 11: the PIN pad appears after three failed scans', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signInWithFingerprint(page, server);

  await restartApp(page, { scanResults: ['failed', 'failed', 'failed'] });

  await expect(page.getByRole('group', { name: 'Enter your PIN' })).toBeVisible();
});

test('a deep link keeps its parameters through the lock', async ({ openApp, server }) => {
  const recipient = await server.createUser({ displayName: 'Leo Novak' });
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] });
  const path = `/send?handle=${recipient.profile.handle}`;
  const page = await openApp({ user, path, isLocked: true });

  await unlockApp(page);

  await expect(getText(page, 'Leo Novak')).toBeVisible();
});

test('a fingerprint enabled at sign-in confirms a payment', async ({ openApp, server }) => {
  const page = await openApp();
  await signInWithFingerprint(page, server);

  await page.goto('/exchange');
  await page.getByLabel('You exchange').fill('10');
  await pressButton(page, 'Review');
  await pressButton(page, 'Use fingerprint');

  await expect(getText(page, 'Completed')).toBeVisible();
});

test('signing out erases the user’s data from the device', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/settings' });

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getText(page, 'Send me a code')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.profile.id);
});
