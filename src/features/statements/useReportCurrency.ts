import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCurrencyCode } from '@/config/currencies';
import { useDefaultSourceCurrency, useWalletQuery } from '@/features/wallet';
import { useProfile } from '@/hooks/useProfile';

/** Returns the `CurrencyChip` props that select one of the wallet's currencies. */
export function useReportCurrency() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ currency?: string }>();
  const defaultCurrency = useDefaultSourceCurrency(useProfile().displayCurrency);
  const balances = useWalletQuery().data?.balances ?? [];
  const [selectedCurrency, onSelect] = useState(parseCurrencyCode(params.currency));
  const value = selectedCurrency ?? defaultCurrency;
  return {
    label: t('common.currency'),
    value,
    options: balances.length > 0 ? balances : [{ currency: value }],
    onSelect,
  };
}
