import { CURRENCIES } from '@/config/currencies';
import type { CurrencyCode } from '@/services/api';

const PRESET_UNITS = [50, 100, 200, 500];
/** Keeps the presets at a similar value in currencies with a small unit. */
const PRESET_MULTIPLIERS: Partial<Record<CurrencyCode, number>> = {
  KWD: 0.1,
  PLN: 2,
  AED: 2,
  MXN: 10,
  PHP: 10,
  TRY: 10,
  INR: 10,
  JPY: 100,
};

/** Rounds up, as the server does. It rejects a payment whose fee differs from its own result. */
export function calculateFeeMinor(amountMinor: number, feePercent: string): number {
  const [integer = '0', fraction = ''] = feePercent.split('.');
  const divisor = BigInt(`100${'0'.repeat(fraction.length)}`);
  return Number((BigInt(amountMinor) * BigInt(integer + fraction) + divisor - 1n) / divisor);
}

export function listPresetAmountsMinor(currency: CurrencyCode): number[] {
  const scale = 10 ** CURRENCIES[currency].exponent * (PRESET_MULTIPLIERS[currency] ?? 1);
  return PRESET_UNITS.map((units) => Math.round(units * scale));
}
