import type { TFunction } from 'i18next';

import type { Detail } from '@/components/DetailList';
import type { Formatter } from '@/i18n/formatter';

import type { ParcelTariff } from './types';

export const FEE_CURRENCY = 'USD';

const WEIGHT_STEP_GRAMS = 100;
const MAX_WEIGHT_GRAMS = 70_000;
const GRAMS_PER_UNIT = { kg: 1000, lb: 453.59237 };

export type WeightUnit = keyof typeof GRAMS_PER_UNIT;

/** Returns undefined unless `text` is a weight that the warehouse accepts. */
export function parseWeightGrams(text: string, unit: WeightUnit): number | undefined {
  const decimal = text.trim().replace(',', '.');
  if (!/^\d*\.?\d*$/.test(decimal)) return undefined;
  const weightGrams = Math.round(Number(decimal) * GRAMS_PER_UNIT[unit]);
  return weightGrams > 0 && weightGrams <= MAX_WEIGHT_GRAMS ? weightGrams : undefined;
}

/** Applies the server's rule: the weight rounds up to a step, and the fee up to a cent. */
export function estimateFeeMinor(tariff: ParcelTariff, weightGrams: number): number {
  const billedGrams = Math.ceil(weightGrams / WEIGHT_STEP_GRAMS) * WEIGHT_STEP_GRAMS;
  const gramsPerKg = BigInt(GRAMS_PER_UNIT.kg);
  const scaledFee = BigInt(tariff.feePerKgMinor) * BigInt(billedGrams);
  return tariff.baseFeeMinor + Number((scaledFee + gramsPerKg - 1n) / gramsPerKg);
}

export function formatFee(amountMinor: number, { formatMoney }: Formatter): string {
  return formatMoney({ currency: FEE_CURRENCY, amountMinor });
}

export function formatWeight(weightGrams: number, { formatDecimal }: Formatter): string {
  return `${formatDecimal((weightGrams / GRAMS_PER_UNIT.kg).toFixed(3))}\u00A0kg`;
}

/** Lists the prices of `tariff`, each beside that of `previousTariff` if it has changed. */
export function describeTariff(
  tariff: ParcelTariff,
  t: TFunction,
  formatter: Formatter,
  previousTariff?: ParcelTariff,
): Detail[] {
  function formatPrice(field: 'baseFeeMinor' | 'feePerKgMinor') {
    const current = formatFee(tariff[field], formatter);
    if (previousTariff?.country !== tariff.country || previousTariff[field] === tariff[field]) {
      return current;
    }
    const previous = formatFee(previousTariff[field], formatter);
    return t('parcels.fee.changedPrice', { current, previous });
  }
  return [
    { label: t('parcels.fee.perParcel'), value: formatPrice('baseFeeMinor') },
    { label: t('parcels.fee.perKilogram'), value: formatPrice('feePerKgMinor') },
  ];
}
