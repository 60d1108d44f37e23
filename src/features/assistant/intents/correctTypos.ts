const ABBREVIATIONS: [RegExp, string][] = [
  [/\b(?:tomm?orr?ow?|tmrw?|2moro|tomoz)\b/gi, 'tomorrow'],
  [/\babt\b/gi, 'about'],
  [/\ba fiver\b/gi, '5'],
  [/\ba tenner\b/gi, '10'],
];

const KEYWORDS = [
  'remind',
  'reminders',
  'birthday',
  'passport',
  'balance',
  'spending',
  'exchange',
  'parcel',
  'package',
  'instalment',
  'transfer',
  'request',
  'erinnere',
  'erinnerungen',
  'geburtstag',
  'kontostand',
  'guthaben',
  'ausgaben',
  'ausgegeben',
  'wechselkurs',
  'überweise',
  'paket',
];

/** Reports whether one inserted, omitted or swapped letter turns `word` into `keyword`. */
function isMistyped(word: string, keyword: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index++;
  const actual = word.slice(index);
  const expected = keyword.slice(index);
  const swapped = actual.charAt(1) + actual.charAt(0) + actual.slice(2);
  return (
    index > 0 &&
    (actual.slice(1) === expected || actual === expected.slice(1) || swapped === expected)
  );
}

export function correctTypos(text: string): string {
  return text.replace(
    /[a-zäöü]{5,}/gi,
    (word) => KEYWORDS.find((keyword) => isMistyped(word.toLowerCase(), keyword)) ?? word,
  );
}

export function expandAbbreviations(text: string): string {
  return ABBREVIATIONS.reduce((result, [pattern, word]) => result.replace(pattern, word), text);
}
