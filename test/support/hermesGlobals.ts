// Removes the built-ins that Node has and Hermes lacks, so that a library's use of one fails a test.
const MISSING_PROPERTIES: [object, string[]][] = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [globalThis, ['crypto']],
];

for (const [target, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(target, name);
}
