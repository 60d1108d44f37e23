import { getText, pressButton, typePin } from './support/actions';
import { attachFile, SAMPLE_PHOTO_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { chooseNewPin, NEW_PIN, sendOneEuro } from './support/security';

const DARK_THEME_TEXT_COLOR = 'rgb(242, 248, 250)';

test('profile edits reach the server', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/settings' });

  await pressButton(page, /^Maya Santos/);
  await pressButton(page, 'Add photo');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await expect(getText(page, 'Change photo')).toBeVisible();
  await pressButton(page, /Full name$/);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Maya Berg');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Maya Berg')).toBeVisible();
  const { data: profile } = await server.createApiClient(user).GET('/me');
  expect(profile).toMatchObject({ displayName: 'Maya Berg', avatarFileId: expect.any(String) });
});

test('preferences take effect', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/settings' });

  await pressButton(page, /^Display currency/);
  await pressButton(page, /^US dollar/);
  await pressButton(page, /^Appearance/);
  await pressButton(page, 'Dark');
  await pressButton(page, /^Language/);
  await pressButton(page, 'Deutsch');

  await expect(getText(page, 'Einstellungen')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await expect
    .poll(async () => (await server.createApiClient(user).GET('/me')).data)
    .toMatchObject({ displayCurrency: 'USD', language: 'de' });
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
