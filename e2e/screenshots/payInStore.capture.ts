import { getButton, getText, pressButton, typePin } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  createMerchant,
  createQrPayload,
  OTHER_NETWORK_PAYLOAD,
  scanQrCode,
} from '../support/merchants';

test.use({ isSeeded: true });

test('scanned shop code', async ({ openApp, server }) => {
  const code = await createMerchant(server, 'GBP', 'The Old Harbour Fish & Chips Restaurant');
  const payload = await createQrPayload(server, code, {
    amountMinor: 8450,
    singleUse: { ttlSeconds: 600, note: 'Table 4' },
  });
  const page = await openApp({ user: await server.createSession('maya'), path: '/pay' });
  await captureScreen(page, 'shop-scanner');
  await scanQrCode(page, OTHER_NETWORK_PAYLOAD);
  await captureScreen(page, 'shop-other-network');
  await scanQrCode(page, payload);
  await expect(getText(page, 'Rate')).toBeVisible();
  await captureScreen(page, 'shop-confirm');
  await page.mouse.click(5, 5);
  await captureScreen(page, 'shop-fixed-amount');
  await pressButton(page, 'Pay £84.50');
  await typePin(page);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'shop-receipt');
});

test('typed shop code', async ({ openApp, server }) => {
  const user = await server.createSession('maya');
  const page = await openApp({ user, path: '/pay', device: { isCameraAllowed: false } });
  await captureScreen(page, 'shop-camera-denied');
  await pressButton(page, 'Enter a shop code');
  await page.getByRole('textbox', { name: 'Shop code' }).fill('12345675');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'shop-code-unknown');
  await page.getByRole('textbox', { name: 'Shop code' }).fill('12345674');
  await pressButton(page, 'Continue');
  await page.getByLabel('Amount in EUR').fill('12');
  await captureScreen(page, 'shop-amount');
  await page.getByLabel('Amount in EUR').fill('3000');
  await pressButton(page, 'Pay €3,000.00');
  await captureScreen(page, 'shop-insufficient-funds');
});
