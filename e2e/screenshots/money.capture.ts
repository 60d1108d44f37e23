import { getButton, getText, openTab, pressButton, typePin } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createStaffClient, requireData } from '../support/staff';
import { sendEuros } from '../support/transfers';

test.use({ isSeeded: true });

test('new account', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/wallet' });
  await captureScreen(page, 'wallet-empty');
  await pressButton(page, 'Open currency');
  await captureScreen(page, 'open-currency');
  await pressButton(page, /^Euro/);
  await pressButton(page, 'Euro EUR €0.00');
  await captureScreen(page, 'balance-empty');
  await pressButton(page, 'Send');
  await captureScreen(page, 'send-no-recipients');
  await page.getByLabel('Name, @handle or phone').fill('+63 917 555 0199');
  await pressButton(page, /^Find/);
  await captureScreen(page, 'send-unknown-recipient');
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

test('history filters', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/transactions' });
  await pressButton(page, 'Type');
  await captureScreen(page, 'transactions-type-filter');
  await pressButton(page, 'Chargeback');
  await captureScreen(page, 'transactions-no-match');
});

test('10-digit balance', async ({ openApp, server }) => {
  const balances = [{ currency: 'PHP', amountMinor: 123_456_789_012 } as const];
  const page = await openApp({ user: await server.createUser({ balances }), path: '/wallet' });
  await captureScreen(page, 'wallet-large-amount');
  await pressButton(page, /^Philippine peso/);
  await captureScreen(page, 'balance-large-amount');
});

test('receipts in the history', async ({ openApp, server }) => {
  const [user, recipient] = [await server.createSession('maya'), await server.createSession('leo')];
  await sendEuros(server, user, recipient, 900_000);
  const { id } = await requireData(sendEuros(server, user, recipient, 3000));
  await createStaffClient(server).POST('/staff/transactions/{transactionId}/reversal', {
    params: { path: { transactionId: id } },
    body: { reason: 'Wrong recipient' },
  });
  const page = await openApp({ user, path: '/transactions' });
  await captureScreen(page, 'transactions-statuses');
  for (const [label, name] of [
    [/Failed$/, 'receipt-failed'],
    [/Reversed$/, 'receipt-reversed'],
    [/Dinner on Friday/, 'receipt-received'],
  ] as const) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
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
  await getButton(page.getByRole('dialog'), 'Delete last digit').click({ clickCount: 3 });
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

test('exchange', async ({ openApp, server }) => {
  const path = '/exchange?source=JPY';
  const page = await openApp({ user: await server.createSession('maya'), path });
  await pressButton(page, '1');
  await captureScreen(page, 'exchange-too-small');
  await pressButton(page, /^Balance/);
  await expect(getButton(page, 'Review')).toBeEnabled();
  await captureScreen(page, 'exchange');
  await pressButton(page, 'Review');
  await server.callControl('/rates', { currency: 'JPY', unitsPerEur: '150' });
  await typePin(page);
  await expect(getText(page, /^The rate has moved/)).toBeVisible();
  await captureScreen(page, 'exchange-rate-changed');
  await typePin(page);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'exchange-receipt');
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
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await captureScreen(page, 'payment-unresolved');
  await page.unrouteAll();
  await pressButton(page, 'Check');
  await expect(getText(page, 'No money left your wallet.')).toBeVisible();
  await captureScreen(page, 'payment-not-made');
});
