import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { CurrencyFlag } from '@/components/Flag';
import { IconBadge } from '@/components/IconBadge';
import { PickerSheet } from '@/components/PickerSheet';
import { CURRENCY_CODES } from '@/config/currencies';
import type { Transaction } from '@/services/api';

import { TYPE_ICONS } from './presentation';
import type { TransactionFilter } from './queries';

const TYPES = Object.keys(TYPE_ICONS) as Transaction['type'][];

type Props = { filter: TransactionFilter; onChange: (filter: TransactionFilter) => void };

export function TransactionFilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<'currency' | 'type'>();
  const { currency, type } = filter;
  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!currency && !type}
          onPress={() => onChange({})}
        />
        <Chip
          hasMenu
          label={currency ?? t('common.currency')}
          isSelected={Boolean(currency)}
          onPress={() => setOpenPicker('currency')}
        />
        <Chip
          hasMenu
          label={t(type ? `transactions.types.${type}` : 'transactions.type')}
          isSelected={Boolean(type)}
          onPress={() => setOpenPicker('type')}
        />
      </ChipRow>
      <PickerSheet
        title={t('common.currency')}
        isOpen={openPicker === 'currency'}
        onClose={() => setOpenPicker(undefined)}
        value={currency}
        onSelect={(value) => onChange({ type, currency: value === currency ? undefined : value })}
        options={CURRENCY_CODES.map((value) => ({
          value,
          title: t(`currencies.${value}`),
          leading: <CurrencyFlag currency={value} />,
        }))}
      />
      <PickerSheet
        title={t('transactions.type')}
        isOpen={openPicker === 'type'}
        onClose={() => setOpenPicker(undefined)}
        value={type}
        onSelect={(value) => onChange({ currency, type: value === type ? undefined : value })}
        options={TYPES.map((value) => ({
          value,
          title: t(`transactions.types.${value}`),
          leading: <IconBadge icon={TYPE_ICONS[value]} />,
        }))}
      />
    </>
  );
}
