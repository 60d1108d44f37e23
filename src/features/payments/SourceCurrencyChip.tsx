import { useTranslation } from 'react-i18next';

import { CurrencyChip } from '@/components/CurrencyChip';
import { useWalletQuery } from '@/features/wallet';
import type { CurrencyCode } from '@/services/api';

type Props = { value: CurrencyCode; onSelect: (currency: CurrencyCode) => void };

/** Chooses the balance that a payment is taken from. */
export function SourceCurrencyChip({ value, onSelect }: Props) {
  const { t } = useTranslation();
  const balances = useWalletQuery().data?.balances ?? [];
  const options = balances.length > 0 ? balances : [{ currency: value, amountMinor: 0 }];
  return (
    <CurrencyChip
      label={t('payments.payFrom')}
      value={value}
      options={options}
      onSelect={onSelect}
    />
  );
}
