import { router } from 'expo-router';

import type { Money } from '@/services/api';

/** Opens a top-up of the missing amount. Its receipt leads back to the current screen. */
export function openShortfallTopUp({ currency, amountMinor }: Money): void {
  router.push(`/top-up?currency=${currency}&amountMinor=${amountMinor}&isForShortfall=true`);
}
