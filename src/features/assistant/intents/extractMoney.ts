import type { CurrencyCode } from '@/services/api';
import { parseAmount } from '@/utils/money';
import type { AmountParameters } from './Intent';
import { collapseSpaces } from './patterns';
import { replaceNumberWords } from './replaceNumberWords';

// MXN precedes the currencies whose names are part of its own.
const CURRENCY_NAMES: Record<CurrencyCode, RegExp> = {
  MXN: /mxn|mx\$|mexi[ck]an\w* pesos?/,
  USD: /usd|(?:us)?\$|(?:us[ -]?)?dollars?|bucks?/,
  EUR: /euros?|eur|€/,
  GBP: /gbp|£|(?:british )?pounds?|quid|sterling|(?:britische[ns]? )?pfund/,
  CHF: /chf|(?:swiss )?francs?|(?:schweizer )?franken/,
  PLN: /pln|z[lł]otys?|z[lł]/,
  // The code is also an English verb.
  TRY: /(?<=(?:\d|to|in|eur|usd)[ /]?)try|₺|(?:turkish |türkische[nr]? )?lira|tl/,
  AED: /aed|dirhams?/,
  KWD: /kwd|kd|(?:kuwaiti )?dinars?/,
  INR: /inr|₹|(?:indian )?rupees?|rupien?/,
  PHP: /php|₱|(?:philippin\w+ )?pesos?/,
  JPY: /jpy|¥|(?:japanese )?yen/,
};
const CODES = Object.keys(CURRENCY_NAMES) as CurrencyCode[];
const CURRENCY_GROUPS = CODES.map((code) => `(${CURRENCY_NAMES[code].source})`).join('|');
/** Has one capture group per currency. A name may start a German compound: "Dollarkurs". */
const CURRENCY = new RegExp(
  `(?<![a-zß-ž@])(?:${CURRENCY_GROUPS})(?=kurs|konto|guthaben|[^a-zß-ž]|$)`,
  'gi',
);
/** Digits with any grouping, unless they belong to a handle, a phone number or a date. */
const NUMBER = /(?<![\w@+.,-])\d+(?:[.,']\d+| \d{3}(?!\d))*(?![\w/])/;

type CurrencyMention = { currency: CurrencyCode; index: number; endIndex: number };

export function listCurrencies(text: string): CurrencyMention[] {
  return Array.from(text.matchAll(CURRENCY)).flatMap((match) => {
    const currency = CODES.find((_, codeIndex) => match[codeIndex + 1] !== undefined);
    return currency
      ? [{ currency, index: match.index, endIndex: match.index + match[0].length }]
      : [];
  });
}

export function removeCurrencies(text: string): string {
  return collapseSpaces(text.replace(CURRENCY, ' '));
}

/** Finds an amount, preferably one beside a currency. `remainder` has a tab in its position. */
export function extractAmount(
  input: string,
  locale: string,
): AmountParameters & { remainder: string } {
  const text = replaceNumberWords(input);
  const mentions = listCurrencies(text);
  const maskedText = text.replace(CURRENCY, (name) => ' '.repeat(name.length));
  const candidates = Array.from(
    maskedText.matchAll(new RegExp(NUMBER, 'g')),
    ({ 0: amountText, index }) => {
      const endIndex = index + amountText.length;
      const mention = mentions.find((candidate) =>
        [index - candidate.endIndex, candidate.index - endIndex].some(
          (gap) => gap === 0 || gap === 1,
        ),
      );
      return { amountText, index, endIndex, mention };
    },
  );
  const candidate = candidates.find(({ mention }) => mention) ?? candidates[0];
  if (!candidate) return { currency: mentions[0]?.currency, remainder: removeCurrencies(text) };

  const { amountText, index, endIndex, mention } = candidate;
  const prefix = text.slice(0, Math.min(index, mention?.index ?? index));
  const suffix = text.slice(Math.max(endIndex, mention?.endIndex ?? 0));
  const remainder = `${prefix}\t${suffix}`;
  if (!mention) return { amountText, remainder };
  return {
    amountText,
    currency: mention.currency,
    amountMinor: parseAmountMinor(amountText, mention.currency, locale),
    remainder,
  };
}

/** Returns undefined for an amount that is ambiguous, too large or too precise for `currency`. */
export function parseAmountMinor(
  amountText: string,
  currency: CurrencyCode,
  locale: string,
): number | undefined {
  const result = parseAmount(amountText, { currency, locale });
  return 'amountMinor' in result && result.amountMinor > 0 ? result.amountMinor : undefined;
}
