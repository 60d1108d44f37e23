import { getButton, getText, openTab, pressButton } from '../support/actions';
import { captureFormErrors, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { importGermanTariff, receiveParcel } from '../support/parcels';

test.use({ isSeeded: true });

test('parcels and addresses', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/parcels' });
  await captureScreen(page, 'parcels');
  await pressButton(page, /^Running shoes/);
  await captureScreen(page, 'parcel-in-transit');
  await pressButton(page, 'Back');
  await pressButton(page, /^Cookbook/);
  await captureScreen(page, 'parcel-delivered');
  await pressButton(page, 'Back');
  await pressButton(page, 'Expected');
  await captureScreen(page, 'parcels-no-match');
  await pressButton(page, /^Your US address/);
  await captureScreen(page, 'us-address');
  await page.getByLabel('Weight (kg)').fill('1,4');
  await expect(getText(page, '$24.50')).toBeVisible();
  await getText(page, /^Import duties/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'parcel-fee-calculator');
  await pressButton(page, /Musterstraße/);
  await captureScreen(page, 'delivery-address');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'delivery-address-confirmation');
});

test('held parcels', async ({ openApp, server }) => {
  const user = await server.createSession('leo');
  await receiveParcel(server, user);
  const page = await openApp({ user, path: '/parcels' });
  await captureScreen(page, 'parcels-held');
  await pressButton(page, /^Audio Depot/);
  await captureScreen(page, 'parcel-unexpected');
  await pressButton(page, 'Not mine');
  await captureScreen(page, 'parcel-decline');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /^Rain jacket/);
  await captureScreen(page, 'parcel-expected');
  await pressButton(page, 'Edit parcel');
  await captureScreen(page, 'parcel-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Guitar pedal/);
  await captureScreen(page, 'parcel-shortfall');
  await importGermanTariff(server, '12.00');
  await server.runJobs();
  await pressButton(page, 'Review new prices');
  await captureScreen(page, 'parcel-tariff-increase');
});

test('no parcels', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/wallet' });
  const listUrl = `${server.url}/parcels`;
  await page.route(listUrl, (route) => route.abort());
  await openTab(page, 'Parcels');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'parcels-error');
  await page.unroute(listUrl);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'parcels-empty');
  await getButton(page, 'Add a parcel').first().click();
  await captureScreen(page, 'parcel-add');
  await captureFormErrors(getButton(page, 'Add parcel'), 'parcel-add-invalid');
  await page.getByLabel('Tracking number').fill('1Z 999');
  await page.getByLabel('Store').fill('Trail Outlet');
  await pressButton(page, 'Back');
  await captureScreen(page, 'unsaved-changes');
  await pressButton(page, 'Discard');
  await page.context().setOffline(true);
  await expect(getText(page, 'No parcels yet')).toBeVisible();
  await captureScreen(page, 'parcels-offline');
});
