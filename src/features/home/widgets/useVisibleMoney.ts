import { HIDDEN_AMOUNT } from '@/components/AmountDisplay';
import { useFormatter } from '@/hooks/useFormatter';
import type { Money } from '@/services/api';
import { usePreferencesStore } from '@/store/preferencesStore';

/** Returns a money formatter that respects the "hide balances" preference. */
export function useVisibleMoney(): (money: Money) => string {
  const { formatMoney } = useFormatter();
  return usePreferencesStore((state) => state.areBalancesHidden)
    ? () => HIDDEN_AMOUNT
    : formatMoney;
}
