import { router } from 'expo-router';

import { navigateBack } from '@/utils/navigation';

/** Where a payment's receipt leads back to, relative to the screen that started the payment. */
export type ReturnTarget = 'tabs' | 'currentScreen' | 'previousScreen';

/** Leaves the screens above `target`. The screen that started the payment must be on top. */
export function dismissToTarget(target: ReturnTarget = 'tabs'): void {
  if (target === 'previousScreen') navigateBack();
  else if (target === 'tabs' && router.canDismiss()) router.dismissAll();
}
