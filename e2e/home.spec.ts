import { getButton, getText, pressButton, restartApp, unlockApp } from './support/actions';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createFundedUser, createMoneyRequest, payMoneyRequest } from './support/moneyRequests';

async function createUserWithWidgets(server: DevServer) {
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] });
  const widgets = (['balances', 'events', 'transfers'] as const).map((type) => ({
    type,
    color: 'blue' as const,
  }));
  await server.createApiClient(user).PUT('/widgets', { body: { widgets } });
  return user;
}

test('acceptance check 10: a Parcels widget tagged red is on Home after a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await server.createUser() });
  await expect(getText(page, 'Add your first widget')).toBeVisible();

  await pressButton(page, 'Choose widgets');
  await pressButton(page, /^Parcels/);
  await page.getByRole('radio', { name: 'Red' }).click();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Red Parcels/)).toBeVisible();
  await restartApp(page);
  await unlockApp(page);

  await expect(getButton(page, /^Red Parcels/).getByRole('img', { name: 'Red' })).toHaveCSS(
    'background-color',
    'rgb(229, 72, 77)',
  );
});

test('dragging in the editor reorders the widgets', async ({ openApp, server }) => {
  const page = await openApp({ user: await createUserWithWidgets(server) });

  await getButton(page, /^Blue Balances/).click({ delay: 700 });
  const handle = page.getByRole('img', { name: 'Drag Balances' });
  // A press right after the editor opens may start no drag. The card grows once the drag is active.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox())?.width, { timeout: 2000 })
      .toBeGreaterThan(44);
  }).toPass({ timeout: 20_000 });
  await page.mouse.move(50, 420, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Blue /)).toContainText([
    'Coming up',
    'Recent transfers',
    'Balances',
  ]);
});

test('the layout can be edited without gestures', async ({ openApp, server }) => {
  const page = await openApp({ user: await createUserWithWidgets(server) });

  await pressButton(page, 'Edit widgets');
  await pressButton(page, 'Remove Recent transfers');
  await pressButton(page, 'Move Balances');
  await pressButton(page, 'Position 2');
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Blue /)).toHaveText([/Coming up/, /Balances/]);
});

test('incoming money updates the open widgets', async ({ openApp, server }) => {
  const maya = await createUserWithWidgets(server);
  const leo = await createFundedUser(server, 'Leo Novak');
  const request = await createMoneyRequest(server, maya, leo);
  const page = await openApp({ user: maya });
  await expect(getText(page, 'No transfers yet.')).toBeVisible();

  await payMoneyRequest(server, leo, request.id);

  await expect(getButton(page, /^Blue Balances €115\.00 .* to €115\.00$/)).toBeVisible();
  await expect(getButton(page, /^Blue Recent transfers Leo Novak Today \+€15\.00$/)).toBeVisible();
});

test('Home renders from the cache while the server does not answer', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await createUserWithWidgets(server) });
  await page.waitForFunction(() =>
    localStorage.getItem('tidewire.queries')?.includes('totalsMinor'),
  );

  await page.route(`${server.url}/**`, () => undefined);
  await restartApp(page);
  await unlockApp(page);

  await expect(
    getButton(page, 'Blue Balances €100.00 Last 30 days: from €0.00 to €100.00'),
  ).toBeVisible();
});
