import { compileWords } from './patterns';

const WORDS_BY_VALUE: Record<number, string> = {
  1: 'one ein',
  2: 'two zwei',
  3: 'three drei',
  4: 'four vier',
  5: 'five fünf',
  6: 'six sechs',
  7: 'seven sieben',
  8: 'eight acht',
  9: 'nine neun',
  10: 'ten zehn',
  11: 'eleven elf',
  12: 'twelve zwölf',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen sechzehn',
  17: 'seventeen siebzehn',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty zwanzig',
  30: 'thirty dreißig',
  40: 'forty vierzig',
  50: 'fifty fünfzig',
  60: 'sixty sechzig',
  70: 'seventy siebzig',
  80: 'eighty achtzig',
  90: 'ninety neunzig',
  100: 'hundred hundert',
  1000: 'thousand tausend',
};

// Larger values come first, so that "sixty" is not read as "six".
const NUMERALS = Object.entries(WORDS_BY_VALUE)
  .map(([value, words]) => ({ value: Number(value), words: words.split(' ') }))
  .reverse();
const NUMERAL = new RegExp(`(?:${NUMERALS.flatMap(({ words }) => words).join('|')})`, 'g');
const SPELLED_NUMBER = new RegExp(
  compileWords(new RegExp(`(?!ein )${NUMERAL.source}(?:(?:[ -]|und| and )?${NUMERAL.source})*`)),
  'gi',
);

/** Returns undefined for "twelve fifty", which is not 62. */
function sumNumerals(text: string): number | undefined {
  let thousands = 0;
  let units = 0;
  for (const word of text
    .toLowerCase()
    .replace(/fue?nf/g, 'fünf')
    .replace('ssig', 'ßig')
    .match(NUMERAL) ?? []) {
    const value = NUMERALS.find(({ words }) => words.includes(word))?.value ?? 0;
    if (value > 10 && value < 100 && units % 100 > 0 && !/[^h]und/i.test(text)) return undefined;
    if (value === 1000) [thousands, units] = [(units || 1) * value, 0];
    else units = value === 100 ? (units || 1) * value : units + value;
  }
  return thousands + units;
}

/** Writes "2k" in digits, and "fifty" or "zweihundert" too if the text has no other number. */
export function replaceNumberWords(text: string): string {
  if (/\d/.test(text))
    return text.replace(/(?<![\w.,@])(\d+)k\b/gi, (_, digits: string) => `${digits}000`);
  return text.replace(SPELLED_NUMBER, (words) => String(sumNumerals(words) ?? words));
}
