import { getButton, getText, pressButton, typePin } from './support/actions';
import type { DevServer, TestUser } from './support/DevServer';
import { expect, test } from './support/fixtures';
import {
  addParcel,
  authorizeForwarding,
  configureForwarding,
  dispatchParcel,
  importGermanTariff,
  receiveParcel,
} from './support/parcels';

test.beforeEach(({ server }) => configureForwarding(server));

async function createAuthorizedUser(server: DevServer, amountMinor: number): Promise<TestUser> {
  const user = await server.createUser({ balances: [{ currency: 'USD', amountMinor }] });
  await authorizeForwarding(server, user);
  return user;
}

async function getUsdBalanceMinor(server: DevServer, user: TestUser) {
  const { data: wallet } = await server.createApiClient(user).GET('/wallet');
  return wallet?.balances.find(({ currency }) => currency === 'USD')?.amountMinor;
}

test('a parcel without a delivery address leads to saving one', async ({ openApp, server }) => {
  const user = await server.createUser();
  const { id } = await addParcel(server, user);
  await receiveParcel(server, user);
  const page = await openApp({ user, path: `/parcels/${id}` });

  await pressButton(page, 'Set delivery address');
  await page.getByLabel('Street and number').fill('Musterstraße 12');
  await page.getByLabel('City').fill('Berlin');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Fill in this field.')).toBeVisible();
  await page.getByLabel('Postcode').fill('10115');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText('$10.50');
  await typePin(page);

  await expect(getText(page, '$24.50')).toBeVisible();
  await expect(getButton(page, 'Set delivery address')).toBeHidden();
});

test('acceptance check 9: the timeline shows both steps and the fee is deducted once', async ({
  openApp,
  server,
}) => {
  const user = await createAuthorizedUser(server, 100_00);
  const page = await openApp({ user, path: '/parcels' });
  await getButton(page, 'Add a parcel').first().click();
  await page.getByLabel('Tracking number').fill('9400 1000 0000 0000 0000 06');
  await page.getByLabel('Store').fill('Trail Outlet');
  await pressButton(page, 'Add parcel');
  await expect(getText(page, 'On its way to our warehouse')).toBeVisible();

  const parcel = await receiveParcel(server, user, '420198019400100000000000000006');
  await dispatchParcel(server, parcel);
  await dispatchParcel(server, parcel);
  await server.runJobs();

  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /^Expected.+\d\d:\d\d$/,
    /^Received in the US.+\d\d:\d\d · 1\.4\skg$/,
    /^In transit.+\d\d:\d\d$/,
    'CustomsNext',
    'DeliveredTo your delivery address',
  ]);
  expect(await getUsdBalanceMinor(server, user)).toBe(75_50);
  await pressButton(page, 'View receipt');
  await expect(getText(page, 'Completed')).toBeVisible();
});

test('a shortfall holds the parcel until an exchange covers the fee', async ({
  openApp,
  server,
}) => {
  const user = await createAuthorizedUser(server, 17_30);
  const { handle } = user.profile;
  await server.callControl('/deposits', { handle, currency: 'EUR', amountMinor: 50_00 });
  const { id } = await addParcel(server, user);
  await dispatchParcel(server, await receiveParcel(server, user));
  const page = await openApp({ user, path: `/parcels/${id}` });
  await expect(getText(page, 'Add $7.20 to cover the fee.')).toBeVisible();

  await pressButton(page, 'Exchange');
  await pressButton(page, 'Review');
  await typePin(page);
  await expect(getText(page, 'Completed')).toBeVisible();
  await server.runJobs();

  expect(await getUsdBalanceMinor(server, user)).toBe(0);
});

test('a parcel ships once each of its holds is resolved', async ({ openApp, server }) => {
  const user = await createAuthorizedUser(server, 100_00);
  await importGermanTariff(server, '12.00');
  await dispatchParcel(server, await receiveParcel(server, user));
  const page = await openApp({ user, path: '/parcels' });

  await pressButton(page, 'Review');
  await pressButton(page, 'Accept parcel');
  await pressButton(page, 'Review new prices');
  await expect(getText(page, '$12.00 (was $10.50)')).toBeVisible();
  await typePin(page);

  await expect(getText(page, 'On its way to Berlin')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getUsdBalanceMinor(server, user)).toBe(74_00);
});

test('a rejected tracking number can be corrected', async ({ openApp, server }) => {
  const user = await server.createUser();
  await addParcel(server, user);
  const page = await openApp({ user, path: '/parcels' });

  await pressButton(page, /^Running shoes/);
  await pressButton(page, 'Edit parcel');
  await page.getByLabel('Tracking number').fill('shoes');
  await pressButton(page, 'Save');
  await expect(getText(page, /^This doesn’t look like a tracking number/)).toBeVisible();
  await page.getByLabel('Tracking number').fill('FedEx: 770000000010');
  await pressButton(page, 'Save');
  await expect(getText(page, '7700 0000 0010')).toBeVisible();
});

test('an expected parcel can be removed', async ({ openApp, server }) => {
  const user = await server.createUser();
  await addParcel(server, user);
  const page = await openApp({ user, path: '/parcels' });

  await pressButton(page, /^Running shoes/);
  await pressButton(page, 'Remove parcel');
  await pressButton(page.getByRole('dialog'), 'Remove parcel');

  await expect(getText(page, 'No parcels yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a field of the US address is copied on its own', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/parcels' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await pressButton(page, /^Your US address/);
  await pressButton(page, /^Copy ZIP code/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('19801');
});

const offlineTest = test.extend({
  page: async ({ openApp, server }, use) => {
    const user = await server.createUser();
    await addParcel(server, user);
    await addParcel(server, user, { trackingNumber: '770000000010', description: 'Cookbook' });
    await receiveParcel(server, user);
    const page = await openApp({ user, path: '/parcels' });
    await expect(getText(page, 'Cookbook')).toBeVisible();
    await page.context().setOffline(true);
    await use(page);
  },
});

offlineTest('the list filters by status offline', async ({ page }) => {
  await pressButton(page, 'At warehouse');

  await expect(getText(page, 'Cookbook')).toBeHidden();
  await expect(getText(page, 'Running shoes')).toBeVisible();
});

offlineTest('a parcel opens offline', async ({ page }) => {
  await pressButton(page, /^Running shoes/);

  await expect(getText(page, 'At our US warehouse')).toBeVisible();
  await expect(getText(page, /^You’re offline\. Shown as of/)).toBeVisible();
});
