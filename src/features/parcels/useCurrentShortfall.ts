import { useBalanceMinor } from '@/features/wallet';

import { FEE_CURRENCY } from './fees';
import type { Parcel } from './types';

/** Returns `parcel` with `missingMinor` recomputed: a balance change invalidates no parcel query. */
export function useCurrentShortfall(parcel: Parcel): Parcel {
  const balanceMinor = useBalanceMinor(FEE_CURRENCY);
  const { hold, feeMinor = 0 } = parcel;
  if (hold?.missingMinor === undefined || balanceMinor === undefined) return parcel;
  return { ...parcel, hold: { ...hold, missingMinor: Math.max(feeMinor - balanceMinor, 0) } };
}
