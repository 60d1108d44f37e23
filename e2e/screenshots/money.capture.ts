import {
  getText,
  openTab,
  pressButton,
  restartApp,
  submitProfile,
  typeOneTimeCode,
  typePin,
} from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test.use({ isSeeded: true });

test('sign-up', async ({ openApp, server }) => {
  const page = await openApp();
  await page.getByLabel('Phone number').fill('7400 123456');
  await captureScreen(page, 'welcome');
  await pressButton(page, /^Country code/);
  await captureScreen(page, 'country-picker');
  await page.getByRole('textbox', { name: 'Search' }).fill('united k');
  await pressButton(page, 'United Kingdom');
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'code');
  await typeOneTimeCode(page, server);
  await submitProfile(page, 'maya');
  await captureScreen(page, 'profile-handle-taken');
  await submitProfile(page, 'nina');
  await captureScreen(page, 'pin-setup');
  await typePin(page);
  await typePin(page);
  await captureScreen(page, 'recovery-offer');
  await pressButton(page, 'Maybe later');
  await expect(getText(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'fingerprint-offer');
});

test('new account', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/wallet' });
  await captureScreen(page, 'wallet-empty');
  await pressButton(page, 'Open currency');
  await captureScreen(page, 'open-currency');
  await restartApp(page);
  await typePin(page, '135790');
  await captureScreen(page, 'lock-wrong-pin');
});

test('wallet', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya') });
  await openTab(page, 'Wallet');
  await captureScreen(page, 'wallet');
  for (const [label, name] of [
    [/^US dollar/, 'balance'],
    ['Search transactions', 'transactions'],
    ['My QR code', 'my-qr-code'],
  ] as const) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
  await page.context().setOffline(true);
  await captureScreen(page, 'wallet-offline');
  await pressButton(page, 'Pay');
  await captureScreen(page, 'pay-offline');
});

test('send money', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/send' });
  await captureScreen(page, 'send-recipient');
  await pressButton(page, /^Rosa Santos/);
  await page.getByLabel('You send').fill('250');
  await captureScreen(page, 'send-amount');
  await pressButton(page, 'Review');
  await typePin(page, '246');
  await captureScreen(page, 'send-confirm');
  // The German capture changed the figures' text, which cleared the pad.
  await typePin(page);
  await expect(getText(page, 'Sent to Rosa')).toBeVisible();
  await captureScreen(page, 'receipt');
});

test('send money to a 40-character name', async ({ openApp, server }) => {
  const displayName = 'Mariadelosangeles-Concepcion Dimaculanga';
  const { profile } = await server.createUser({ displayName, homeCountry: 'PH' });
  const path = `/send?handle=${profile.handle}&amountMinor=250000`;
  const page = await openApp({ user: await server.createSession('maya'), path });
  await captureScreen(page, 'send-long-name');
  await pressButton(page, 'Review');
  await captureScreen(page, 'send-long-name-confirm');
  await typePin(page);
  await captureScreen(page, 'send-long-name-receipt');
});

test('exchange with an unknown result', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/exchange' });
  await page.getByLabel('You exchange').fill('1234567890');
  await captureScreen(page, 'exchange-insufficient-funds');
  await page.getByLabel('You exchange').fill('100');
  await page.route(/\/(exchanges|resolve)$/, (route) => route.abort());
  await pressButton(page, 'Review');
  await typePin(page);
  await captureScreen(page, 'payment-checking');
  await page.unrouteAll();
  await expect(getText(page, 'No money left your wallet.')).toBeVisible();
  await captureScreen(page, 'payment-not-made');
});
