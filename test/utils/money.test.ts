import fc from 'fast-check';

import { CURRENCY_CODES } from '@/config/currencies';
import { formatAmountInput, formatMoney, parseAmount } from '@/utils/money';

const anyLocale = fc.constantFrom('en-US', 'en-GB', 'en-IN', 'de-DE', 'de-AT', 'de-CH', 'fr-FR');
const anyMoney = fc.record({
  currency: fc.constantFrom(...CURRENCY_CODES),
  amountMinor: fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 10_000_000_000_000 })),
});
const propertyOptions = { seed: 20270108, numRuns: 2000 };

describe('parseAmount', () => {
  test.each([
    ['12,50', 'EUR', 'de-DE', 1250],
    ['1,234.56', 'EUR', 'en-US', 123456],
    ['19.99', 'USD', 'en-US', 1999],
    ['12.340', 'KWD', 'en-US', 12340],
    ['1.234,56 €', 'EUR', 'en-US', 123456],
    ['€1,234.56', 'EUR', 'de-DE', 123456],
    ['eur 12,5', 'EUR', 'en-US', 1250],
    [' 1 234,56 ', 'EUR', 'de-DE', 123456],
    ['CHF 1’234.50', 'CHF', 'de-DE', 123450],
    ['Rs. 1,23,456', 'INR', 'en-IN', 12345600],
    ['1,234', 'EUR', 'en-US', 123400],
    ['1600.00', 'JPY', 'en-US', 1600],
    ['１２３４円', 'JPY', 'en-US', 1234],
    ['.5', 'EUR', 'en-US', 50],
    ['12.', 'EUR', 'en-US', 1200],
  ] as const)('reads %j as %s in %s', (text, currency, locale, amountMinor) => {
    expect(parseAmount(text, { currency, locale })).toEqual({ amountMinor });
  });

  test.each([
    ['12,505', 'EUR', 'de-DE', 'too_many_decimals'],
    ['1.000', 'JPY', 'en-US', 'too_many_decimals'],
    ['12.340', 'KWD', 'de-DE', 'ambiguous'],
    ['Rs.50', 'INR', 'en-IN', 'ambiguous'],
    ['$20', 'EUR', 'en-US', 'currency_mismatch'],
    ['-5', 'EUR', 'en-US', 'invalid'],
    ['1e3', 'EUR', 'en-US', 'invalid'],
    ['5k', 'EUR', 'en-US', 'invalid'],
    ['12 50', 'EUR', 'en-US', 'invalid'],
    ['1.2.3', 'EUR', 'en-US', 'invalid'],
    ['100000000000.01', 'EUR', 'en-US', 'too_large'],
    [' ', 'EUR', 'en-US', 'empty'],
  ] as const)('rejects %j as %s in %s', (text, currency, locale, error) => {
    expect(parseAmount(text, { currency, locale })).toEqual({ error });
  });

  test.each([formatMoney, formatAmountInput])('inverts %p', (format) => {
    fc.assert(
      fc.property(anyMoney, anyLocale, (money, locale) => {
        const actual = parseAmount(format(money, locale), { currency: money.currency, locale });
        expect(actual).toEqual({ amountMinor: money.amountMinor });
      }),
      propertyOptions,
    );
  });

  test('never reads another locale’s format as a different value', () => {
    fc.assert(
      fc.property(anyMoney, anyLocale, anyLocale, (money, sourceLocale, locale) => {
        const actual = parseAmount(formatMoney(money, sourceLocale), {
          currency: money.currency,
          locale,
        });
        expect('error' in actual || actual.amountMinor === money.amountMinor).toBe(true);
      }),
      propertyOptions,
    );
  });
});

describe('formatMoney', () => {
  test.each([
    [428640, 'EUR', 'en-GB', '€4,286.40'],
    [428640, 'EUR', 'de-DE', '4.286,40\u00A0€'],
    [1600, 'JPY', 'en-US', '¥1,600'],
    [5, 'KWD', 'en-US', 'KWD\u00A00.005'],
    [-640, 'USD', 'en-US', '−$6.40'],
  ] as const)('formats %d %s in %s', (amountMinor, currency, locale, expected) => {
    expect(formatMoney({ amountMinor, currency }, locale)).toBe(expected);
  });
});
