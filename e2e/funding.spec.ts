import type { Page } from '@playwright/test';

import { getButton, getText, pressButton, readFakeDevice, typePin } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  CARD_WITHOUT_FUNDS,
  fillField,
  importCatalogue,
  linkCard,
  pickOption,
  setLatestPaymentStatus,
  submitCardForm,
  VISA_CARD,
} from './support/funding';

const IBAN = 'DE89370400440532013000';
const FUNDED_USER = { balances: [{ currency: 'EUR' as const, amountMinor: 500_00 }] };

test.beforeEach(({ server }) => importCatalogue(server));

test('acceptance check 6: a country outside the 14 is not listed for Cash out', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ homeCountry: 'BR' });
  const page = await openApp({ user, path: '/wallet' });

  await pressButton(page, 'Cash out');
  await pressButton(page, 'Choose a country');

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'France',
    'Germany',
    'India',
    'Japan',
    'Kuwait',
    'Mexico',
    'Philippines',
    'Poland',
    'Spain',
    'Switzerland',
    /^T[uü]rk/,
    'United Arab Emirates',
    'United Kingdom',
    /^United States/,
  ]);
});

test('a new user adds a card and tops up', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createUser(), path: '/wallet' });

  await pressButton(page, 'Top up');
  await submitCardForm(page, VISA_CARD);
  await pressButton(page, '€200');
  await pressButton(page, 'Top up €200.00');
  await expect(getText(page, '€201.00')).toBeVisible();
  await typePin(page);

  await expect(getText(page, 'Completed')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Euro.*€200\.00/)).toBeVisible();
});

test('a declined top-up shows the provider’s reason', async ({ server, openApp }) => {
  const user = await server.createUser();
  await linkCard(server, user, CARD_WITHOUT_FUNDS);
  const page = await openApp({ user, path: '/top-up?currency=EUR&amountMinor=5000' });

  await pressButton(page, 'Top up €50.00');
  await typePin(page);

  await expect(getText(page, 'Your card has insufficient funds.')).toBeVisible();
});

test('an amount over the daily limit shows the remaining allowance', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser(), path: '/top-up?channel=bank' });

  await fillField(page, 'Amount', '2000.01');

  await expect(getText(page, 'That’s over today’s limit. You have €2,000.00 left.')).toBeVisible();
  await expect(getButton(page, 'Over today’s limit')).toBeDisabled();
});

test('a confirmed wallet can become the default', async ({ server, openApp }) => {
  const user = await server.createUser();
  await linkCard(server, user, VISA_CARD);
  const page = await openApp({ user, path: '/methods' });
  await pressButton(page, 'Link a wallet');
  await fillField(page, 'Wallet ID', 'maya@wallet.example');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Waiting')).toBeVisible();

  await server.advanceClock(10);
  await pressButton(page, /^maya@wallet\.example.*External wallet/);
  await pressButton(page, 'Make default');

  await expect(getButton(page, /^maya@wallet\.example.*Default/)).toBeVisible();
});

test('a removed card leaves the list', async ({ server, openApp }) => {
  const user = await server.createUser();
  await linkCard(server, user, VISA_CARD);
  const page = await openApp({ user, path: '/methods' });

  await pressButton(page, /^Visa/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove card');

  await expect(getButton(page, /^Visa/)).toBeHidden();
});

async function createPickup(page: Page) {
  await pickOption(page, /^Germany/, /^Philippines/);
  await pressButton(page, '₱5,000');
  await pressButton(page, 'Cash out ₱5,000.00');
  await fillField(page, 'Full name', 'Rosa Santos');
  await pressButton(page, 'Review');
  await typePin(page);
}

async function createBankCashOut(page: Page) {
  await pressButton(page, '€100');
  await pressButton(page, 'Cash out €100.00');
  await fillField(page, 'IBAN', IBAN);
  await pressButton(page, 'Review');
  await typePin(page);
}

test('a cash pickup gives a shareable code', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createUser(FUNDED_USER), path: '/cash-out' });
  await createPickup(page);

  await pressButton(page, 'Share code');

  const { sharedTexts } = await readFakeDevice(page);
  expect(sharedTexts[0]).toMatch(/^Pickup code: \d{4}-\d{4}\nRosa Santos can collect ₱5,000\.00/);
});

test('a pending cash-out to a bank completes live', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createUser(FUNDED_USER), path: '/cash-out' });
  await createBankCashOut(page);
  await expect(getText(page, 'Pending')).toBeVisible();

  await setLatestPaymentStatus(server, 'succeeded');

  await expect(getText(page, 'Completed')).toBeVisible();
});

test('cash-outs leave no pickup code or IBAN in the device’s storage', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser(FUNDED_USER), path: '/wallet' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));

  await pressButton(page, 'Cash out');
  await createBankCashOut(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Cash out');
  await createPickup(page);
  const pickupCode = await getText(page, /^\d{4}-\d{4}$/).innerText();
  await pressButton(page, 'Done');
  // A query that loads later proves that the cache has been written since.
  await pressButton(page, 'Loans');
  await expect.poll(readStorage).toContain('offers');

  expect(await readStorage()).not.toMatch(new RegExp(`${IBAN}|"${pickupCode}`));
});

test('a top-up by bank transfer can be cancelled', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createUser(), path: '/top-up' });
  await pickOption(page, /^Choose a method/, /^Bank transfer/);
  await pressButton(page, '€100');
  await pressButton(page, 'Top up €100.00');
  await typePin(page);
  await expect(getText(page, /^Transfer exactly €100\.50 /)).toBeVisible();

  await pressButton(page, 'Cancel top-up');
  await pressButton(page, 'Yes, cancel it');

  await expect(getText(page, /^This was cancelled/)).toBeVisible();
});

async function openGasBill(page: Page) {
  await pressButton(page, 'Bills');
  await fillField(page, 'Search providers', 'NINO gas');
  await pressButton(page, /^Niño Gas/);
}

test('an invalid bill shows the rule of each field', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createUser(FUNDED_USER), path: '/wallet' });
  await openGasBill(page);

  await fillField(page, 'Account number', '3002');
  await fillField(page, 'Amount', '49.99');
  await pressButton(page, 'Review');

  await expect(getText(page, 'Enter 8 to 12 digits, as on your bill.')).toBeVisible();
  await expect(getText(page, 'Enter an amount from ₱50.00 to ₱50,000.00.')).toBeVisible();
});

test('a bill in pesos is paid from euros again through its receipt', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser(FUNDED_USER), path: '/wallet' });
  await openGasBill(page);
  await fillField(page, 'Account number', '3002 184 471');
  await fillField(page, 'Amount', '2450');
  await fillField(page, 'Nickname (optional)', 'Mum’s gas');
  await pressButton(page, 'Review');
  await typePin(page);
  await pressButton(page, 'Done');

  await pressButton(page, /−€38\.80$/);
  await pressButton(page, 'Pay again');
  await expect(getText(page, 'Mum’s gas')).toBeVisible();
  await pressButton(page, 'Review');
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Euro.*€422\.40/)).toBeVisible();
});

test.describe('with sample data', () => {
  test.use({ isSeeded: true });

  test('a saved bill that is removed leaves the list', async ({ server, openApp }) => {
    const page = await openApp({ user: await server.createSession('maya'), path: '/bills' });
    await pressButton(page, /^Rosa’s phone/);
    await pressButton(page, 'Edit saved bill');

    await pressButton(page, 'Remove from saved');
    await pressButton(page, 'Remove');

    await expect(getButton(page, /^Mum’s electricity/)).toBeVisible();
    await expect(getButton(page, /^Rosa’s phone/)).toBeHidden();
  });
});
