import { getButton, getText, pressButton, typePin } from './support/actions';
import type { TestUser } from './support/DevServer';
import { test as baseTest, expect } from './support/fixtures';
import {
  createMerchant,
  createQrPayload,
  OTHER_NETWORK_PAYLOAD,
  scanQrCode,
} from './support/merchants';
import { sendEuros } from './support/transfers';

const test = baseTest.extend<{ user: TestUser }>({
  user: async ({ server }, use) =>
    use(await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] })),
});

test('a dynamic code is paid from another currency', async ({ openApp, server, user }) => {
  const payload = await createQrPayload(server, await createMerchant(server, 'JPY'), {
    amountMinor: 1600,
    singleUse: { ttlSeconds: 600, note: 'Table 4' },
  });
  const page = await openApp({ user, path: '/wallet' });

  await pressButton(page, 'Pay');
  await scanQrCode(page, payload);
  await expect(getText(page.getByRole('dialog'), '€10.04')).toBeVisible();
  await typePin(page);
  await expect(getText(page, 'Completed')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getButton(page, 'Euro EUR €89.96')).toBeVisible();
});

test('without the camera, a typed shop code and amount lead to the receipt', async ({
  openApp,
  server,
  user,
}) => {
  const code = await createMerchant(server);
  const page = await openApp({ user, path: '/pay', device: { isCameraAllowed: false } });

  await pressButton(page, 'Enter a shop code');
  await page.getByRole('textbox', { name: 'Shop code' }).fill(code);
  await pressButton(page, 'Continue');
  await page.getByLabel('Amount in EUR').fill('6.40');
  await pressButton(page, 'Pay €6.40');
  await typePin(page);

  await expect(getButton(page, 'Done')).toBeVisible();
  await expect(getText(page, 'Café Müller')).toBeVisible();
  const wallet = await server.createApiClient(user).GET('/wallet');
  expect(wallet.data?.balances[0]?.amountMinor).toBe(9360);
});

test('the scanner accepts a code after a rejected one', async ({ openApp, server, user }) => {
  const payload = await createQrPayload(server, await createMerchant(server));
  const page = await openApp({ user, path: '/pay' });

  await scanQrCode(page, OTHER_NETWORK_PAYLOAD);
  await expect(getText(page, /^That code is for another payment network/)).toBeVisible();
  await scanQrCode(page, payload);

  await expect(getButton(page, 'Enter an amount')).toBeDisabled();
});

test('a review that reopens after the top-up screen shows no earlier error', async ({
  openApp,
  server,
  user,
}) => {
  const payload = await createQrPayload(server, await createMerchant(server), {
    amountMinor: 8000,
  });
  const page = await openApp({ user, path: '/pay' });
  await scanQrCode(page, payload);
  await typePin(page, '135790');
  await expect(getText(page, /^Wrong PIN/)).toBeVisible();
  const peer = await server.createUser();
  await sendEuros(server, user, peer, 5000);
  await pressButton(page, 'Top up the missing €30.00');
  await sendEuros(server, peer, user, 5000);
  await pressButton(page, 'Back');

  await pressButton(page, 'Pay €80.00');

  await expect(getText(page, 'Enter your PIN')).toBeVisible();
  await expect(getText(page, /^Wrong PIN/)).toBeHidden();
});
