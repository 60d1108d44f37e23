import { getText, pressButton, typeOneTimeCode, typePin } from './support/actions';
import { attachFile, SAMPLE_PHOTO_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { chooseNewPin, NEW_PIN, sendOneEuro } from './support/security';

const DARK_THEME_TEXT_COLOR = 'rgb(242, 248, 250)';

test('a chosen photo becomes the profile photo', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings/profile' });

  await pressButton(page, 'Add photo');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);

  await expect(getText(page, 'Change photo')).toBeVisible();
});

test('a saved name shows on the profile', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings/profile' });

  await pressButton(page, /Full name$/);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Maya Berg');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Maya Berg')).toBeVisible();
});

test('a new phone number is saved after the PIN and a code', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings/profile' });

  await pressButton(page, /Phone number$/);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+447400123456');
  await pressButton(page, 'Continue');
  await typePin(page);
  await typeOneTimeCode(page, server);

  await expect(getText(page, '+44 7400 123456')).toBeVisible();
});

test('the chosen appearance overrides the system’s', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings' });

  await pressButton(page, /^Appearance/);
  await pressButton(page, 'Dark');

  await expect(getText(page, 'Settings')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the total balance follows the display currency', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });
  await pressButton(page, 'Settings');

  await pressButton(page, /^Display currency/);
  await pressButton(page, /^Japanese yen/);
  await pressButton(page, 'Back');

  await expect(getText(page, '¥0')).toBeVisible();
});

test('after a PIN change, only the new PIN unlocks the app', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings' });
  await pressButton(page, 'Change PIN');
  await typePin(page);
  await chooseNewPin(page);
  await expect(getText(page, 'Your new PIN is set')).toBeVisible();

  await page.goto('/');

  await typePin(page);
  await expect(getText(page, 'Wrong PIN. Attempts left: 4.')).toBeVisible();
  await typePin(page, NEW_PIN);
  await expect(getText(page, 'Total balance')).toBeVisible();
});

test('an account closes only once its money is gone', async ({ openApp, server }) => {
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 100 }] });
  const page = await openApp({ user, path: '/settings/close-account' });
  await pressButton(page, /^€1.00 in your wallet/);
  await sendOneEuro(server, user);
  await pressButton(page, 'Back');

  await pressButton(page, 'Close my account');
  await typePin(page);

  await expect(getText(page, 'Send me a code')).toBeVisible();
  await expect(getText(page, 'Your account is closed')).toBeVisible();
});
