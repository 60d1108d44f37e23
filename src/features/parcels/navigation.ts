import { router } from 'expo-router';

import { openShortfallTopUp } from '@/features/payments';

import { FEE_CURRENCY } from './fees';
import { cacheParcel } from './queries';
import type { Parcel } from './types';

/** Caches `parcel` before navigating, so that its screen renders immediately and offline. */
export function openParcel(parcel: Parcel): void {
  cacheParcel(parcel);
  router.push(`/parcels/${parcel.id}`);
}

export function openTopUp(amountMinor: number): void {
  openShortfallTopUp({ currency: FEE_CURRENCY, amountMinor });
}

export function openHomeAddressForm(): void {
  router.push('/delivery-address');
}
