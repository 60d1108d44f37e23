import { getButton, getText, pressButton, typePin } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createLoan, importLoanOffer, rejectLoan } from '../support/loans';

test.describe('sample data', () => {
  test.use({ isSeeded: true });

  test('loan repayment', async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createSession('maya'), path: '/loans' });
    await captureScreen(page, 'loans');
    await pressButton(page, /^€807\.93 left/);
    await captureScreen(page, 'loan');
    await page.context().setOffline(true);
    await captureScreen(page, 'loan-offline');
    await page.context().setOffline(false);
    await pressButton(page, 'Repay another amount');
    await page.getByLabel('Amount in EUR').fill('300');
    await captureScreen(page, 'loan-repay');
    await pressButton(page, /^Pay off in full/);
    await captureScreen(page, 'loan-payoff-confirm');
    await typePin(page);
    await expect(getButton(page, 'Done')).toBeVisible();
    await captureScreen(page, 'loan-receipt');
    await pressButton(page, 'Done');
    await captureScreen(page, 'loan-repaid');
  });
});

test('loan application', async ({ openApp, server }) => {
  await importLoanOffer(server);
  const page = await openApp({ user: await server.createUser(), path: '/loans/apply' });
  await page.getByLabel('€50.00 to €3,000.00').fill('1800');
  await pressButton(page, '6 months');
  await captureScreen(page, 'loan-terms');
  await pressButton(page, 'Review');
  await captureScreen(page, 'loan-review');
  await pressButton(page, 'Apply for this loan');
  await captureScreen(page, 'loan-apply-confirm');
  await typePin(page);
  await expect(getButton(page, 'Withdraw application')).toBeVisible();
  await captureScreen(page, 'loan-in-review');
  await pressButton(page, 'Withdraw application');
  await captureScreen(page, 'loan-withdraw');
  await pressButton(page, 'Withdraw');
  await expect(getText(page, 'You withdrew this application')).toBeVisible();
});

test('loan states', async ({ openApp, server }) => {
  const user = await server.createUser();
  await captureScreen(await openApp({ user, path: '/loans' }), 'loans-no-offer');
  await importLoanOffer(server);
  await rejectLoan(
    server,
    await createLoan(server, user, 250000),
    'Your account is too new for this amount.',
  );
  await createLoan(server, user, 100000);
  await server.advanceClock(33 * 86_400);
  const page = await openApp({ user, path: '/loans' });
  await captureScreen(page, 'loans-overdue');
  await pressButton(page, /^€2,500\.00/);
  await captureScreen(page, 'loan-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, 'Go to the late instalment');
  await captureScreen(page, 'loan-overdue');
});
