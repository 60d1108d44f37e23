import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  openTab,
  pressButton,
  readFakeDevice,
  restartApp,
  typePin,
  unlockApp,
} from './support/actions';
import type { TestUser } from './support/DevServer';
import { test as baseTest, expect } from './support/fixtures';
import { importCatalogue, linkCard, VISA_CARD } from './support/funding';
import { enableFingerprint } from './support/security';
import { sendEuros } from './support/transfers';

const test = baseTest.extend<{ sender: TestUser; recipient: TestUser }>({
  sender: async ({ server }, use) =>
    use(await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] })),
  recipient: async ({ server }, use) => use(await server.createUser({ displayName: 'Leo Novak' })),
  page: async ({ openApp, sender }, use) => use(await openApp({ user: sender, path: '/wallet' })),
});

async function selectRecipient(page: Page, { profile }: TestUser) {
  await page.getByLabel('Name, @handle or phone').fill(profile.handle);
  await pressButton(page, /^Find @/);
}

async function fillTransfer(page: Page, recipient: TestUser, amount: string) {
  await pressButton(page, 'Send');
  await selectRecipient(page, recipient);
  for (const digit of amount) await pressButton(page, digit);
}

async function scanPersonalCode(page: Page, { profile }: TestUser) {
  await pressButton(page, 'Scan a QR code');
  await page.getByLabel('Fake camera').fill(`tidewire://send?handle=${profile.handle}`);
  await page.keyboard.press('Enter');
}

function dropResponses(page: Page, urlPattern: string) {
  return page.route(urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

async function confirmPayment(page: Page) {
  await pressButton(page, 'Review');
  await typePin(page);
}

test('acceptance check 2: a transfer of 30.00 leaves 70.00 and 30.00 with matching transactions', async ({
  page,
  openApp,
  recipient,
}) => {
  await fillTransfer(page, recipient, '30');
  await confirmPayment(page);
  await pressButton(page, 'Done');
  const recipientPage = await openApp({ user: recipient, path: '/wallet' });

  await expect(getButton(page, 'Euro EUR €70.00')).toBeVisible();
  await expect(getButton(page, /^Leo Novak.*−€30\.00$/)).toBeVisible();
  await expect(getButton(recipientPage, 'Euro EUR €30.00')).toBeVisible();
  await expect(getButton(recipientPage, /^Maya Santos.*\+€30\.00$/)).toBeVisible();
});

test('acceptance check 3: sending more than the balance disables the button', async ({
  openApp,
  server,
  recipient,
}) => {
  const page = await openApp({
    user: await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 1000 }] }),
  });

  await fillTransfer(page, recipient, '20');

  await expect(getButton(page, 'Insufficient funds')).toBeDisabled();
});

test('a changed recipient gets the currency of their own country', async ({
  page,
  openApp,
  server,
}) => {
  const recipient = await server.createUser({ displayName: 'Aiko Kimura', homeCountry: 'JP' });
  await fillTransfer(page, await server.createUser({ homeCountry: 'PH' }), '10');
  await pressButton(page, /^Receive in/);
  await pressButton(page, /^US dollar/);

  await pressButton(page, 'Change');
  await selectRecipient(page, recipient);
  await confirmPayment(page);
  await expect(getText(page, 'Sent to Aiko')).toBeVisible();
  const recipientPage = await openApp({ user: recipient, path: '/wallet' });

  await expect(getText(page, '€10.04')).toBeVisible();
  await expect(getButton(recipientPage, /^Maya Santos.*\+¥1,600$/)).toBeVisible();
});

test('typing the amount received prices the amount sent', async ({ page, server }) => {
  await fillTransfer(
    page,
    await server.createUser({ displayName: 'Aiko Kimura', homeCountry: 'JP' }),
    '',
  );

  await page.getByLabel('Aiko gets').fill('3200');

  await expect(page.getByLabel('You send')).toHaveValue('€20.00');
});

test('a moved rate shows the preview again', async ({ page, server }) => {
  await fillTransfer(page, await server.createUser({ homeCountry: 'JP' }), '10');
  await pressButton(page, 'Review');

  await server.callControl('/rates', { currency: 'JPY', unitsPerEur: '150' });
  await typePin(page);

  await expect(getText(page, /^The rate has moved/)).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('¥1,500');
});

test('a fingerprint enabled in the settings confirms a payment', async ({
  openApp,
  sender,
  recipient,
}) => {
  const page = await openApp({ user: sender, path: '/settings' });
  await enableFingerprint(page);
  await pressButton(page, 'Back');
  await fillTransfer(page, recipient, '30');
  await pressButton(page, 'Review');

  await pressButton(page, 'Use fingerprint');

  await expect(getText(page, 'Sent to Leo')).toBeVisible();
});

test.describe('the top-up of a shortfall', () => {
  test.beforeEach(async ({ page, server, sender, recipient }) => {
    await importCatalogue(server);
    await linkCard(server, sender, VISA_CARD);
    await fillTransfer(page, recipient, '130');
    await pressButton(page, 'Top up the missing €30.00');
    await pressButton(page, 'Top up €30.00');
  });

  test('leads back to the transfer', async ({ page }) => {
    await typePin(page);
    await pressButton(page, 'Done');

    await expect(page.getByLabel('You send')).toHaveValue('130');
    await expect(getButton(page, 'Review')).toBeEnabled();
  });

  test('leads back to the transfer after a lost response', async ({ page }) => {
    await dropResponses(page, '**/top-ups');

    await typePin(page);
    await pressButton(page, 'Done');

    await expect(page.getByLabel('You send')).toHaveValue('130');
    await expect(getButton(page, 'Review')).toBeEnabled();
  });
});

test('a payment succeeds after a wrong PIN', async ({ page, recipient }) => {
  await fillTransfer(page, recipient, '30');
  await pressButton(page, 'Review');
  await typePin(page, '135790');
  await expect(getText(page, 'Wrong PIN. Attempts left: 4.')).toBeVisible();

  await typePin(page);

  await expect(getText(page, 'Sent to Leo')).toBeVisible();
});

test('a balance update during the request leaves the sheet unchanged', async ({
  page,
  recipient,
}) => {
  await page.route('**/transfers', (route) => route.fetch());
  await fillTransfer(page, recipient, '100');

  await confirmPayment(page);
  await expect(getText(page, 'Balance €0.00')).toBeVisible();

  await expect(page.getByRole('dialog')).toContainText('€100.00');
  await expect(getButton(page.getByRole('dialog'), '1')).toBeDisabled();
});

test('a lost response is resolved to one transfer after a restart', async ({ page, recipient }) => {
  await dropResponses(page, '**/transfers');
  await page.route('**/resolve', (route) => route.abort());
  await fillTransfer(page, recipient, '30');
  await confirmPayment(page);
  await expect(getText(page, 'Checking your payment')).toBeVisible();

  await page.goto('/');
  await page.unrouteAll();
  await unlockApp(page);
  await pressButton(page, 'Done');
  await openTab(page, 'Wallet');

  await expect(getButton(page, 'Euro EUR €70.00')).toBeVisible();
});

test('a lost request is reported as not paid and keeps the form', async ({ page, recipient }) => {
  await page.route('**/transfers', (route) => route.abort());
  await fillTransfer(page, recipient, '30');

  await confirmPayment(page);
  await expect(getText(page, 'No money left your wallet.')).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('You send')).toHaveValue('30');
});

test('the whole balance can be exchanged', async ({ page }) => {
  await pressButton(page, 'Exchange');
  await pressButton(page, /^Receive in/);
  await pressButton(page, /^Japanese yen/);

  await pressButton(page, 'Balance €100.00');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expect(getButton(page, 'Euro EUR €0.00')).toBeVisible();
  await expect(getButton(page, /^Japanese yen JPY ¥15,936/)).toBeVisible();
});

test('a repeated transfer keeps its target currency', async ({ openApp, server, sender }) => {
  const recipient = await server.createUser({ displayName: 'Aiko Kimura', homeCountry: 'JP' });
  // A failed transfer does not set the recipient's default currency.
  await sendEuros(server, sender, recipient, 13000);
  const page = await openApp({ user: sender, path: '/wallet' });
  await pressButton(page, /^Aiko Kimura/);

  await pressButton(page, 'Try again');

  await expect(page.getByLabel('Aiko gets')).toHaveValue('€130.00');
});

test('a scanned personal code selects the recipient', async ({ page, recipient }) => {
  await pressButton(page, 'Send');

  await scanPersonalCode(page, recipient);

  await expect(getText(page, 'Leo gets')).toBeVisible();
});

test('changing the recipient by a scan keeps the amount', async ({ page, server, recipient }) => {
  await fillTransfer(page, await server.createUser({ displayName: 'Aiko Kimura' }), '30');
  await pressButton(page, 'Change');

  await scanPersonalCode(page, recipient);

  await expect(page.getByLabel('Leo gets')).toHaveValue('€30.00');
});

test('a phone-book contact selects the recipient', async ({ page, recipient }) => {
  await restartApp(page, { contactPhoneNumbers: [recipient.profile.phone ?? ''] });
  await unlockApp(page);

  await pressButton(page, 'Send');
  await pressButton(page, 'Choose from contacts');

  await expect(getText(page, 'Leo gets')).toBeVisible();
});

test('a receipt is shared as text', async ({ page, recipient }) => {
  await fillTransfer(page, recipient, '30');
  await confirmPayment(page);

  await pressButton(page, 'Share receipt');

  expect((await readFakeDevice(page)).sharedTexts[0]).toContain('Sent to Leo: €30.00');
});
