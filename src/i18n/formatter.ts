import type { TFunction } from 'i18next';

import { DEVICE_REGION_CODE } from '@/config/device';
import {
  ApiError,
  type ApiErrorCode,
  type CurrencyCode,
  type Language,
  type Money,
} from '@/services/api';
import { getCountryName } from '@/utils/countries';
import {
  type DateInput,
  type DateStyle,
  formatDate,
  getDayOffset,
  isInCurrentYear,
} from '@/utils/dates';
import { formatExchangeRate, formatMoney } from '@/utils/money';
import { formatDecimal } from '@/utils/numbers';

function isMoney(value: unknown): value is Money {
  return typeof value === 'object' && value !== null && 'amountMinor' in value;
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, t: TFunction) {
  const locale = DEVICE_REGION_CODE ? `${language}-${DEVICE_REGION_CODE}` : language;

  function formatDay(date: DateInput): string {
    const dayOffset = getDayOffset(date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(date, isInCurrentYear(date) ? 'weekdayDayMonth' : 'date', locale);
  }

  /** Formats a past moment: the time alone if it is today. */
  function formatTimestamp(date: DateInput): string {
    return formatDate(date, getDayOffset(date) === 0 ? 'time' : 'dateTime', locale);
  }

  function formatDuration(seconds: number): string {
    if (seconds < 60) return t('common.seconds', { count: seconds });
    if (seconds <= 7200) return t('common.minutes', { count: Math.ceil(seconds / 60) });
    return t('common.hours', { count: Math.ceil(seconds / 3600) });
  }

  function formatErrorParameter(name: string, value: unknown): unknown {
    if (name === 'retryAfterSeconds') return formatDuration(Number(value));
    return isMoney(value) ? formatMoney(value, locale) : value;
  }

  function formatErrorCode(code: ApiErrorCode, parameters: Record<string, unknown> = {}): string {
    const replace = Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [name, formatErrorParameter(name, value)]),
    );
    // A newer server can send a code that this version of the app has no text for.
    return t([code, 'internal_error'], { ns: 'errors', replace });
  }

  return {
    locale,
    formatDay,
    formatTimestamp,
    formatDuration,
    formatErrorCode,
    formatError: (error: unknown) =>
      error instanceof ApiError
        ? formatErrorCode(error.code, error.parameters)
        : formatErrorCode('internal_error'),
    formatMoney: (money: Money) => formatMoney(money, locale),
    formatDecimal: (decimal: string) => formatDecimal(decimal, locale),
    formatDate: (date: DateInput, style: DateStyle) => formatDate(date, style, locale),
    formatCountry: (countryCode: string) => getCountryName(countryCode, language),
    formatRate: (source: CurrencyCode, target: CurrencyCode, rate: string) =>
      formatExchangeRate(source, target, rate, locale),
  };
}
