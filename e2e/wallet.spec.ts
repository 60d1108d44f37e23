import { getButton, getText, openTab, pressButton, restartApp, unlockApp } from './support/actions';
import { expect, test } from './support/fixtures';

const balances = [{ currency: 'EUR', amountMinor: 10000 } as const];

test('acceptance check 1: a new account opens EUR at 0.00 with no transactions', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await server.createUser() });

  await openTab(page, 'Wallet');
  await pressButton(page, 'Open currency');
  await pressButton(page, /^Euro/);

  await expect(getButton(page, 'Euro EUR €0.00')).toBeVisible();
  await expect(getText(page, 'No transactions yet')).toBeVisible();
});

test('acceptance check 12: offline, Pay is blocked and shows cached balances with their time', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await server.createUser({ balances }) });
  await expect(getText(page, '€100.00')).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'Pay');

  await expect(getText(page, 'Payments are blocked offline')).toBeVisible();
  await expect(getText(page, /^Balances as of \d\d:\d\d$/)).toBeVisible();
  await expect(getButton(page, 'Euro EUR €100.00')).toBeVisible();
});

test('cached balances open after a restart without the server', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser({ balances }), path: '/wallet' });
  await page.waitForFunction(() =>
    localStorage.getItem('tidewire.queries')?.includes('"balances"'),
  );

  await page.route(`${server.url}/**`, (route) => route.abort());
  await restartApp(page);
  await unlockApp(page);

  await expect(getButton(page, 'Euro EUR €100.00')).toBeVisible();
  await expect(getText(page, /^Total as of/)).toBeVisible();
});

test('the visibility toggle hides every amount', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser({ balances }), path: '/wallet' });
  await expect(getText(page, '+€100.00')).toBeVisible();

  await pressButton(page, /Hide balances/);

  await expect(getText(page, /100\.00/)).toHaveCount(0);
});

test.describe('history', () => {
  test.use({ isSeeded: true });

  test('search keeps only matching transactions', async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createSession('maya'), path: '/transactions' });
    await expect(getText(page, 'Leo Novak').first()).toBeVisible();

    await page.getByLabel('Search name, note or reference').fill('ROSA');

    await expect(getText(page, 'Leo Novak')).toHaveCount(0);
    await expect(getText(page, 'Rosa Santos').first()).toBeVisible();
  });

  test('the type filter keeps only that type', async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createSession('maya'), path: '/transactions' });

    await pressButton(page, 'Type');
    await pressButton(page.getByRole('dialog'), 'Received');

    await expect(getText(page, /^\+/).first()).toBeVisible();
    await expect(getText(page, /^−/)).toHaveCount(0);
  });
});
