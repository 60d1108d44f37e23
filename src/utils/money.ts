import { CURRENCIES, CURRENCY_CODES } from '../config/currencies';
import type { CurrencyCode, Money } from '../services/api/types';
import { formatDecimal, formatInteger, getNumberConventions } from './numbers';

const MAX_AMOUNT_MINOR = 10_000_000_000_000;
const MAX_INPUT_LENGTH = 64;
const NO_BREAK_SPACE = '\u00A0';

/** Local spellings that are accepted besides a currency's code and symbol. */
const SYMBOL_ALIASES: Partial<Record<CurrencyCode, string[]>> = {
  USD: ['US$'],
  EUR: ['euro', 'euros'],
  CHF: ['Fr.', 'Fr'],
  PLN: ['zl'],
  TRY: ['TL'],
  KWD: ['KD'],
  INR: ['Rs.', 'Rs'],
  JPY: ['JP¥', '円'],
  MXN: ['$'],
};

export type AmountError =
  'empty' | 'invalid' | 'ambiguous' | 'currency_mismatch' | 'too_many_decimals' | 'too_large';
type ParsedAmount = { amountMinor: number } | { error: AmountError };
type AmountOptions = { currency: CurrencyCode; locale: string };
type DigitGroups = { integer: string; fraction: string } | { error: AmountError };

// An optional currency label on either side of digits and separators.
const LABELLED_NUMBER = /^([^\d\s.,]+\.(?=\s)|[^\d\s.,]*)\s*([\d.,' ]*[\d.,])\s*(\D*)$/;
// Thousands (1,234,567) or Indian lakh (12,34,567) grouping with one separator character.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function isCurrencyLabel(label: string, currency: CurrencyCode): boolean {
  const labels = [currency, CURRENCIES[currency].symbol, ...(SYMBOL_ALIASES[currency] ?? [])];
  return labels.some((candidate) => candidate.toLowerCase() === label.toLowerCase());
}

function splitDigits(number: string, { currency, locale }: AmountOptions): DigitGroups {
  const [, integer = number, separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const isValidDecimal = isValidInteger && !(separator && integer.includes(separator));

  if (!GROUPED_INTEGER.test(number)) {
    return isValidDecimal ? { integer, fraction } : { error: 'invalid' };
  }
  if (!separator || !isValidDecimal) return { integer: number, fraction: '' };

  // One separator before three digits, as in "1.234", can be either kind.
  if (separator === getNumberConventions(locale).decimalSeparator) return { integer, fraction };
  return CURRENCIES[currency].exponent === 3
    ? { error: 'ambiguous' }
    : { integer: number, fraction: '' };
}

/** Reads a typed or pasted amount as minor units, without floating-point arithmetic. */
export function parseAmount(text: string, options: AmountOptions): ParsedAmount {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'too_large' };
  const normalizedText = text.normalize('NFKC').replaceAll('’', "'").trim();
  if (normalizedText === '') return { error: 'empty' };

  const [, prefix = '', number = '', suffix = ''] = LABELLED_NUMBER.exec(normalizedText) ?? [];
  if (!/\d/.test(number)) return { error: 'invalid' };
  // In "Rs.50" the dot can end the abbreviation or start the fraction.
  if (/[a-z]\.\d/i.test(normalizedText)) return { error: 'ambiguous' };
  for (const label of [prefix, suffix]) {
    if (label === '' || isCurrencyLabel(label, options.currency)) continue;
    const isOtherCurrency = CURRENCY_CODES.some((currency) => isCurrencyLabel(label, currency));
    return { error: isOtherCurrency ? 'currency_mismatch' : 'invalid' };
  }

  const digits = splitDigits(number, options);
  if ('error' in digits) return digits;

  const { exponent } = CURRENCIES[options.currency];
  // "1600.00" is a whole amount in any currency; "1.000" may be a thousand, so it is not.
  const fraction = /^0{1,2}$/.test(digits.fraction) ? '' : digits.fraction;
  if (fraction.length > exponent) return { error: 'too_many_decimals' };

  const amountMinor = Number(digits.integer.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { error: 'too_large' } : { amountMinor };
}

function splitMinorUnits({ amountMinor, currency }: Money): { integer: string; fraction: string } {
  const { exponent } = CURRENCIES[currency];
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const separatorIndex = digits.length - exponent;
  return { integer: digits.slice(0, separatorIndex), fraction: digits.slice(separatorIndex) };
}

type MoneyParts = { prefix: string; integer: string; fraction: string; suffix: string };

/** Returns the pieces of a formatted amount, so that each can have its own text style. */
export function formatMoneyParts(money: Money, locale: string): MoneyParts {
  const { symbol } = CURRENCIES[money.currency];
  const { decimalSeparator, isSymbolFirst } = getNumberConventions(locale);
  const { integer, fraction } = splitMinorUnits(money);
  const leadingSymbol = /[A-Zł]$/.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
  return {
    prefix: (money.amountMinor < 0 ? '−' : '') + (isSymbolFirst ? leadingSymbol : ''),
    integer: formatInteger(Number(integer), locale),
    fraction: fraction && decimalSeparator + fraction,
    suffix: isSymbolFirst ? '' : NO_BREAK_SPACE + symbol,
  };
}

export function formatMoney(money: Money, locale: string): string {
  const { prefix, integer, fraction, suffix } = formatMoneyParts(money, locale);
  return prefix + integer + fraction + suffix;
}

/** Formats an amount as the keypad would type it: no symbol, grouping or zero fraction. */
export function formatAmountInput(money: Money, locale: string): string {
  const { integer, fraction } = splitMinorUnits(money);
  if (Number(fraction) === 0) return integer;
  return integer + getNumberConventions(locale).decimalSeparator + fraction;
}

export function formatExchangeRate(
  source: CurrencyCode,
  target: CurrencyCode,
  rate: string,
  locale: string,
): string {
  return `1 ${source} = ${formatDecimal(rate, locale)} ${target}`;
}
