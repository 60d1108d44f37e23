import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DetailList, DetailRow } from '@/components/DetailList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useFormatter } from '@/hooks/useFormatter';

import { DestinationField } from './DestinationField';
import {
  describeTariff,
  estimateFeeMinor,
  formatFee,
  parseWeightGrams,
  type WeightUnit,
} from './fees';
import type { ParcelTariff } from './types';

const WEIGHT_UNITS: WeightUnit[] = ['kg', 'lb'];
const MAX_WEIGHT_TEXT_LENGTH = 7;

type Props = { tariffs: ParcelTariff[]; defaultCountryCode: string };

export function FeeCalculator({ tariffs, defaultCountryCode }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [countryCode = defaultCountryCode, setCountryCode] = useState<string>();
  const [weightText, setWeightText] = useState('1');
  const [unit, setUnit] = useState<WeightUnit>('kg');
  const tariff = tariffs.find(({ country }) => country === countryCode);
  const weightGrams = parseWeightGrams(weightText, unit);
  // "0." is the start of a valid weight.
  const isWeightInvalid = !weightGrams && /[^0.,]/.test(weightText);

  return (
    <Card>
      <DestinationField
        label={t('parcels.calculator.destination')}
        tariffs={tariffs}
        countryCode={countryCode}
        onChange={setCountryCode}
      />
      {tariff && <DetailList isInset details={describeTariff(tariff, t, formatter)} />}
      {/* The result precedes the field, so that the keyboard does not cover it. */}
      <DetailRow label={t('parcels.fee.label')}>
        <Text aria-live="polite" variant="heading" isTabular>
          {tariff && weightGrams
            ? formatFee(estimateFeeMinor(tariff, weightGrams), formatter)
            : '–'}
        </Text>
      </DetailRow>
      <TextField
        label={`${t('parcels.calculator.weight')} (${unit})`}
        value={weightText}
        onChangeText={setWeightText}
        errorMessage={isWeightInvalid ? t('parcels.calculator.weightInvalid') : undefined}
        inputMode="decimal"
        maxLength={MAX_WEIGHT_TEXT_LENGTH}
        selectTextOnFocus
      />
      <SegmentedControl
        options={WEIGHT_UNITS.map((value) => ({ value, label: t(`parcels.calculator.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Text variant="caption" color="textMuted">
        {t('parcels.calculator.duties')}
      </Text>
    </Card>
  );
}
