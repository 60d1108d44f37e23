import { getButton, getText, pressButton, typePin } from './support/actions';
import type { TestUser } from './support/DevServer';
import { test as baseTest, expect } from './support/fixtures';
import {
  createMerchant,
  createQrPayload,
  OTHER_NETWORK_PAYLOAD,
  scanQrCode,
} from './support/merchants';

const test = baseTest.extend<{ user: TestUser }>({
  user: async ({ server }, use) =>
    use(await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] })),
});

test('a dynamic code is paid from another currency, and only once', async ({
  openApp,
  server,
  user,
}) => {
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
  await pressButton(page, 'Pay');
  await scanQrCode(page, payload);
  await expect(getText(page, 'That code has already been paid.')).toBeVisible();
});

test('without the camera, a typed shop code and amount lead to the receipt', async ({
  openApp,
  server,
  user,
}) => {
  const code = await createMerchant(server);
  const page = await openApp({ user, path: '/pay', device: { isCameraAllowed: false } });

  await pressButton(page, 'Enter a shop code');
  await page.getByRole('textbox', { name: 'Shop code' }).fill('0000-0000');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'We can’t find a shop with that code.')).toBeVisible();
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

test('a damaged code and another network’s code each get their own message', async ({
  openApp,
  server,
  user,
}) => {
  const payload = await createQrPayload(server, await createMerchant(server));
  const page = await openApp({ user, path: '/pay' });

  await scanQrCode(page, payload.replace('BERLIN', 'BERLIM'));
  await expect(getText(page, /^That isn’t a payment code, or it’s damaged/)).toBeVisible();
  await scanQrCode(page, OTHER_NETWORK_PAYLOAD);
  await expect(getText(page, /^That code is for another payment network/)).toBeVisible();
  await scanQrCode(page, payload);

  await expect(getButton(page, 'Enter an amount')).toBeDisabled();
});
