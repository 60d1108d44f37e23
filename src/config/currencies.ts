import type { CurrencyCode } from '../services/api/types';

type CurrencyInfo = {
  /** ISO 4217 number of decimals. */
  exponent: number;
  symbol: string;
  flagCode: string;
};

export const CURRENCIES: Record<CurrencyCode, CurrencyInfo> = {
  USD: { exponent: 2, symbol: '$', flagCode: 'US' },
  EUR: { exponent: 2, symbol: '€', flagCode: 'EU' },
  GBP: { exponent: 2, symbol: '£', flagCode: 'GB' },
  CHF: { exponent: 2, symbol: 'CHF', flagCode: 'CH' },
  PLN: { exponent: 2, symbol: 'zł', flagCode: 'PL' },
  TRY: { exponent: 2, symbol: '₺', flagCode: 'TR' },
  AED: { exponent: 2, symbol: 'AED', flagCode: 'AE' },
  KWD: { exponent: 3, symbol: 'KWD', flagCode: 'KW' },
  INR: { exponent: 2, symbol: '₹', flagCode: 'IN' },
  PHP: { exponent: 2, symbol: '₱', flagCode: 'PH' },
  JPY: { exponent: 0, symbol: '¥', flagCode: 'JP' },
  MXN: { exponent: 2, symbol: 'MX$', flagCode: 'MX' },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

const EURO_COUNTRY_CODES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(
  ' ',
);

/** Returns the country's own currency, if the wallet supports it. */
export function getCountryCurrency(countryCode: string): CurrencyCode | undefined {
  if (EURO_COUNTRY_CODES.includes(countryCode)) return 'EUR';
  return CURRENCY_CODES.find((currency) => CURRENCIES[currency].flagCode === countryCode);
}

/** Narrows untrusted text, such as a route parameter, to a supported currency. */
export function parseCurrencyCode(text: string | undefined): CurrencyCode | undefined {
  return CURRENCY_CODES.find((currency) => currency === text);
}
