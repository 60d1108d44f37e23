import { foldText } from '@/utils/text';

function splitWords(text: string): string[] {
  // A final "s" is a plural or a possessive in both languages.
  return foldText(text)
    .split(/[\s,.:]+/)
    .map((word) => word.replace(/['’]?s$/, ''))
    .filter(Boolean);
}

/** Returns the items whose text has the most words of `search`, and none if no word occurs. */
export function findBestMatches<Item>(
  items: Item[],
  search: string,
  getText: (item: Item) => string,
): Item[] {
  const searchWords = splitWords(search);
  const matchCounts = items.map((item) => {
    const words = splitWords(getText(item));
    // A German compound ends with its base word: "Pass" finds "Reisepass".
    return searchWords.filter((searchWord) => words.some((word) => word.endsWith(searchWord)))
      .length;
  });
  const bestCount = Math.max(1, ...matchCounts);
  return items.filter((_, index) => matchCounts[index] === bestCount);
}
