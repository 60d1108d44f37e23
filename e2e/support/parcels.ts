import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/api';

import type { DevServer, TestUser } from './DevServer';
import { createStaffClient, importCsv, requireData } from './staff';

type Parcel = Schemas['Parcel'];

const UPS_TRACKING_NUMBER = '1Z999AA10123456784';

export function importGermanTariff(server: DevServer, baseFee: string): Promise<void> {
  return importCsv(server, 'parcel-tariffs', `country,base_fee,fee_per_kg\nDE,${baseFee},10.00`);
}

/** Sets the warehouse, and a tariff that prices 1.4 kg to Germany at 24.50 USD. */
export async function configureForwarding(server: DevServer): Promise<void> {
  const body = { street: '100 Sample Way', city: 'Wilmington', state: 'DE', postalCode: '19801' };
  const { response } = await createStaffClient(server).PUT('/staff/warehouse', { body });
  if (!response.ok) throw new Error(`PUT /staff/warehouse failed: status=${response.status}`);
  await importGermanTariff(server, '10.50');
}

export async function authorizeForwarding(server: DevServer, user: TestUser): Promise<void> {
  const recipientName = user.profile.displayName;
  const body = {
    homeAddress: { recipientName, street: 'Musterstraße 12', city: 'Berlin', country: 'DE' },
    tariff: { country: 'DE', baseFeeMinor: 10_50, feePerKgMinor: 10_00 },
  };
  const params = { header: { 'Idempotency-Key': randomUUID() } };
  await requireData(server.createApiClient(user).PUT('/shipping-address', { params, body }));
}

export async function addParcel(
  server: DevServer,
  user: TestUser,
  details: Partial<Schemas['ParcelDetails']> = {},
): Promise<Parcel> {
  const body = {
    trackingNumber: UPS_TRACKING_NUMBER,
    store: 'Trail Outlet',
    description: 'Running shoes',
    ...details,
  };
  return requireData(server.createApiClient(user).POST('/parcels', { body }));
}

/** Receives 1.4 kg for the suite of `user`. */
export async function receiveParcel(
  server: DevServer,
  user: TestUser,
  trackingNumber = UPS_TRACKING_NUMBER,
): Promise<Parcel> {
  const { suiteCode } = await requireData(server.createApiClient(user).GET('/shipping-address'));
  const body = { suiteCode, trackingNumber, weightGrams: 1400, store: 'Audio Depot' };
  return requireData(createStaffClient(server).POST('/staff/parcels', { body }));
}

export async function dispatchParcel(server: DevServer, { id }: Parcel): Promise<void> {
  await requireData(
    createStaffClient(server).PATCH('/staff/parcels/{parcelId}', {
      params: { path: { parcelId: id } },
      body: { status: 'in_transit' },
    }),
  );
}
