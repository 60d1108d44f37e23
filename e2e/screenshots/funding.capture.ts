import { getButton, getText, openTab, pressButton, typePin } from '../support/actions';
import { captureFormErrors, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { DECLINED_CARD, fillField, pickOption, submitCardForm } from '../support/funding';

test.use({ isSeeded: true });

test('top up', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/wallet' });
  await pressButton(page, 'Top up');
  await fillField(page, 'Amount', '1234567890');
  await captureScreen(page, 'top-up-over-limit');
  await fillField(page, 'Amount', '200');
  await captureScreen(page, 'top-up');
  await pressButton(page, 'Top up €200.00');
  await captureScreen(page, 'top-up-review');
  await server.callControl('/provider/behavior', {
    status: 'declined',
    reason: 'Your card has insufficient funds.',
  });
  await typePin(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'top-up-declined');

  await server.callControl('/provider/behavior', {});
  await pressButton(page, 'Try again');
  await pressButton(page, /^Visa/);
  await captureScreen(page, 'top-up-methods');
  await pressButton(page, /^Bank transfer/);
  await pressButton(page, 'Top up €200.00');
  await typePin(page);
  await getText(page, 'Transfer reference').waitFor();
  await captureScreen(page, 'top-up-bank-transfer');
});

test('cash out', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.createSession('maya'),
    path: '/cash-out?country=GB&channel=bank&amountMinor=10000',
  });
  await pressButton(page, 'Cash out £100.00');
  await captureFormErrors(getButton(page, 'Review'), 'cash-out-bank-errors');
  await pressButton(page, 'Back');
  await pickOption(page, /^United Kingdom/, /^Philippines/);
  await pickOption(page, /^Bank account/, /^Cash pickup/);
  await fillField(page, 'Amount', '5000');
  await captureScreen(page, 'cash-out');
  await pressButton(page, 'Cash out ₱5,000.00');
  await fillField(page, 'Full name', 'Rosa Santos');
  await pressButton(page, 'Review');
  await captureScreen(page, 'cash-out-review');
  await typePin(page);
  await getText(page, 'Pickup code').waitFor();
  await captureScreen(page, 'cash-out-pickup');
  await pressButton(page, 'Cancel pickup');
  await captureScreen(page, 'cash-out-cancel');
  await pressButton(page, 'Yes, cancel it');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'cash-out-cancelled');
});

test('linked methods', async ({ server, openApp }) => {
  await server.advanceClock(32 * 24 * 3600);
  // Notifications that are now due would otherwise cover the screen.
  await server.runJobs();
  const page = await openApp({ user: await server.createSession('maya'), path: '/methods' });
  await pressButton(page, 'Link a wallet');
  await fillField(page, 'Wallet ID', 'maya@wallet.example');
  await captureScreen(page, 'methods-link-wallet');
  await pressButton(page, 'Continue');
  await getText(page, 'Waiting').waitFor();
  await getText(page, 'Now confirm it in that wallet’s app').waitFor({ state: 'hidden' });
  await captureScreen(page, 'methods');
  await pressButton(page, /^maya@wallet\.example.*External wallet/);
  await captureScreen(page, 'methods-actions');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'methods-remove');
});

test('funding for a new user', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.createUser({ homeCountry: 'BR' }),
    path: '/wallet',
  });
  await pressButton(page, 'Methods');
  await captureScreen(page, 'methods-empty');
  await submitCardForm(page, DECLINED_CARD);
  await getText(page, /Your bank declined this card\./).waitFor();
  await captureScreen(page, 'methods-card-declined');
  await pressButton(page, 'Back');
  await pressButton(page, 'Top up');
  await captureScreen(page, 'top-up-unsupported');
  await pickOption(page, /^Choose a country/, /^Germany/);
  await captureScreen(page, 'top-up-no-card');
  await pressButton(page, 'Add a card');
  await captureScreen(page, 'methods-card-form');
});

test('bills', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/bills' });
  await captureScreen(page, 'bills');
  await fillField(page, 'Search providers', 'zzz');
  await captureScreen(page, 'bills-no-match');
  await fillField(page, 'Search providers', '');
  await pressButton(page, /^Bayside Water Water/);
  await captureFormErrors(getButton(page, 'Review'), 'bill-form-errors');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mum’s electricity/);
  await captureScreen(page, 'bill-form');
  await pressButton(page, 'Edit saved bill');
  await captureScreen(page, 'bill-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await captureScreen(page, 'bill-review');
  await typePin(page);
  await getText(page, 'Completed').waitFor();
  await captureScreen(page, 'bill-receipt');
  await pressButton(page, 'Done');
  await openTab(page, 'Wallet');
  await getButton(page, /^Luzon Light/)
    .first()
    .click();
  await pressButton(page, 'Pay again');
  await page.context().setOffline(true);
  await captureScreen(page, 'bills-offline');
});
