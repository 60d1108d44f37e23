import type { Page } from '@playwright/test';

import { getButton, getText, pressButton, typePin } from './support/actions';
import type { TestUser } from './support/DevServer';
import { test as baseTest, expect } from './support/fixtures';
import { createLoan, importLoanOffer } from './support/loans';
import { createStaffClient } from './support/staff';

const DAY_SECONDS = 86_400;

const test = baseTest.extend<{ user: TestUser }>({
  user: async ({ server }, use) => {
    await importLoanOffer(server);
    await use(await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] }));
  },
});

async function reviewLoan(page: Page, amount: string) {
  await pressButton(page, 'Borrow money');
  await page.getByLabel('€50.00 to €3,000.00').fill(amount);
  await pressButton(page, 'Review');
}

test('a loan shows its schedule and total cost before the application', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ user, path: '/wallet' });
  await pressButton(page, 'Loans');
  await reviewLoan(page, '1000');
  await expect(getText(page, '€1,020.07')).toBeVisible();
  await expect(getText(page, /^€340\.0\d$/)).toHaveText(['€340.02', '€340.02', '€340.03']);
});

async function applyWithLostResponse(page: Page) {
  await page.route('**/loans', (route) =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await pressButton(page, 'Apply for this loan');
  await typePin(page);
  await expect(getText(page, /^We got no answer/)).toBeVisible();
  await page.unrouteAll();
}

test('a loan is paid out once although the first response is lost', async ({ openApp, user }) => {
  const page = await openApp({ user, path: '/loans' });
  await reviewLoan(page, '1000');
  await applyWithLostResponse(page);

  await typePin(page);

  await expect(page.getByRole('heading', { name: 'Loan payout' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getText(page, / left$/)).toHaveText(['€1,000.00 left']);
});

test('other terms after a lost response lead to the first loan', async ({ openApp, user }) => {
  const page = await openApp({ user, path: '/loans' });
  await reviewLoan(page, '1000');
  await applyWithLostResponse(page);

  await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
  await pressButton(page, 'Back');
  await pressButton(page, '6 months');
  await pressButton(page, 'Review');
  await pressButton(page, 'Apply for this loan');
  await typePin(page);

  await expect(getText(page, 'Your first application went through after all')).toBeVisible();
  await expect(getText(page, / left$/)).toHaveText(['€1,000.00 left']);
});

test('a large loan waits for staff, and shows its schedule when they approve', async ({
  openApp,
  server,
  user,
}) => {
  const page = await openApp({ user, path: '/loans' });
  await reviewLoan(page, '2000');
  await pressButton(page, 'Apply for this loan');
  await typePin(page);
  await expect(getText(page, 'We’re reviewing your application')).toBeVisible();

  const loanId = page.url().split('/').at(-1) ?? '';
  await createStaffClient(server).POST('/staff/loans/{loanId}/approval', {
    params: { path: { loanId } },
  });

  await expect(getText(page, '0 of 3 instalments paid')).toBeVisible();
});

test('the payoff after a partial repayment is the rest of the principal', async ({
  openApp,
  server,
  user,
}) => {
  const page = await openApp({ user, path: `/loans/${await createLoan(server, user, 100000)}` });
  await pressButton(page, 'Repay another amount');
  await page.getByLabel('Amount in EUR').fill('400');
  await pressButton(page, 'Pay €400.00');
  await typePin(page);
  await pressButton(page, 'Done');

  await pressButton(page, 'Repay another amount');
  await pressButton(page, 'Pay off in full: €600.00');
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'This loan is repaid')).toBeVisible();
});

test('a late instalment blocks borrowing until it is paid', async ({ openApp, server, user }) => {
  await createLoan(server, user, 100000);
  await server.advanceClock(33 * DAY_SECONDS);
  const page = await openApp({ user, path: '/loans' });
  await expect(getText(page, 'Pay your late instalment before you borrow again.')).toBeVisible();

  await pressButton(page, 'Go to the late instalment');
  await pressButton(page, 'Pay €340.02');
  await typePin(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Borrow money')).toBeEnabled();
});
