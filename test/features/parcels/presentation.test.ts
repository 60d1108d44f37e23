import {
  describeParcel,
  formatTrackingNumber,
  selectFeaturedParcel,
} from '@/features/parcels/presentation';
import type { Parcel } from '@/features/parcels/types';
import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';

function createParcel(status: Parcel['status'], hold?: Parcel['hold']): Parcel {
  return {
    id: status,
    suiteCode: 'TW-482133',
    trackingNumber: '1Z999AA10123456784',
    store: 'Trail Outlet',
    description: '',
    status,
    hold,
    events: [{ status, occurredAt: '2027-01-06T12:00:00Z' }],
  };
}

test.each([
  ['1Z999AA10123456784', '1Z 999 AA1 01 2345 6784'],
  ['9400100000000000000006', '9400 1000 0000 0000 0000 06'],
  ['TBA300000000017', 'TBA300000000017'],
])('groups %s as %s', (trackingNumber, expected) => {
  expect(formatTrackingNumber(trackingNumber)).toBe(expected);
});

test.each([
  [7_20, 'On hold', 'Add $7.20 to cover the fee.'],
  [0, 'Ready to ship', 'The fee is covered. It ships shortly.'],
])('describes a shortfall of %d cents as "%s"', (missingMinor, statusLabel, statusLine) => {
  const parcel = createParcel('received_us', { reason: 'insufficient_funds', missingMinor });

  expect(describeParcel(parcel, i18n.t, createFormatter('en', i18n.t))).toMatchObject({
    statusLabel,
    statusLine,
  });
});

test('features a held parcel before any other', () => {
  const heldParcel = createParcel('received_us', { reason: 'address_missing' });

  expect(selectFeaturedParcel([createParcel('customs'), heldParcel])).toBe(heldParcel);
});

test('features the undelivered parcel with the latest status', () => {
  const parcels = [createParcel('expected'), createParcel('in_transit'), createParcel('delivered')];

  expect(selectFeaturedParcel(parcels)?.status).toBe('in_transit');
});
