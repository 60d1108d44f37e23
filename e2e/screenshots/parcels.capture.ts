import { getButton, getText, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { importGermanTariff, receiveParcel } from '../support/parcels';

test.use({ isSeeded: true });

test('parcels and addresses', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/parcels' });
  await captureScreen(page, 'parcels');
  await pressButton(page, /^Running shoes/);
  await captureScreen(page, 'parcel-in-transit');
  await pressButton(page, 'Back');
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
  await page.getByLabel('Tracking number').fill('1Z 999');
  await pressButton(page, 'Add parcel');
  await captureScreen(page, 'parcel-add');
  await pressButton(page, 'Back');
  await captureScreen(page, 'unsaved-changes');
  await pressButton(page, 'Discard');
  await page.context().setOffline(true);
  await expect(getText(page, 'No parcels yet')).toBeVisible();
  await captureScreen(page, 'parcels-offline');
});
