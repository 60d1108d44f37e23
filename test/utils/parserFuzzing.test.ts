import fc from 'fast-check';

import { CURRENCY_CODES } from '@/config/currencies';
import { createPersonalLink, parsePersonalLink } from '@/utils/handle';
import { parseAmount } from '@/utils/money';

// `npm run test:fuzz` sets FUZZ_SECONDS. Without it, the inputs are fixed.
const durationMs = Number(process.env.FUZZ_SECONDS ?? 0) * 1000;
const fuzzOptions =
  durationMs > 0
    ? { numRuns: Number.MAX_SAFE_INTEGER, interruptAfterTimeLimit: durationMs }
    : { numRuns: 2000, seed: 1 };

const anyAmountText = fc.string({
  maxLength: 20,
  size: 'max',
  unit: fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom(...'000123456789.,') },
    { weight: 2, arbitrary: fc.constantFrom(..." '’\u00A0-e€$¥５", 'EUR', 'Rs.') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }) },
  ),
});

function getSignificantDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .replace(/^0+|0+$/g, '');
}

test('parseAmount returns an error, or a bounded integer with the digits of the text', () => {
  const anyOptions = fc.record({
    currency: fc.constantFrom(...CURRENCY_CODES),
    locale: fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH'),
  });
  fc.assert(
    fc.property(anyAmountText, anyOptions, (text, options) => {
      const actual = parseAmount(text, options);
      if ('error' in actual) return;
      expect(String(actual.amountMinor)).toMatch(/^(\d{1,13}|10{13})$/);
      expect(getSignificantDigits(String(actual.amountMinor))).toBe(getSignificantDigits(text));
    }),
    fuzzOptions,
  );
});

test('parsePersonalLink returns null, or a handle that is safe in a URL', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const handle = parsePersonalLink(createPersonalLink(text));
      if (handle === null) return;
      expect(encodeURIComponent(handle)).toBe(handle);
      expect(parsePersonalLink(createPersonalLink(handle))).toBe(handle);
    }),
    fuzzOptions,
  );
});
