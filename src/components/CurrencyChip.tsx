import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode } from '@/services/api';
import { size } from '@/theme';

import { Chip } from './Chip';
import { CurrencyFlag } from './Flag';
import { PickerSheet } from './PickerSheet';

type Props = {
  /** Names the choice, as the picker's title and for screen readers. */
  label: string;
  value: CurrencyCode;
  /** A currency with `amountMinor` is listed with that balance. */
  options: { currency: CurrencyCode; amountMinor?: number }[];
  onSelect: (currency: CurrencyCode) => void;
};

/** Shows a currency, and opens a picker to change it. */
export function CurrencyChip({ label, value, options, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={value}
        accessibilityLabel={`${label}: ${value}`}
        leading={<CurrencyFlag currency={value} diameter={size.icon} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        title={label}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={value}
        onSelect={onSelect}
        options={options.map(({ currency, amountMinor }) => ({
          value: currency,
          title: t(`currencies.${currency}`),
          subtitle: amountMinor === undefined ? currency : formatMoney({ currency, amountMinor }),
          leading: <CurrencyFlag currency={currency} />,
        }))}
      />
    </>
  );
}
