// `\b` treats an umlaut as a word boundary.
const WORD_CHARACTER = '[a-z0-9ß-ž]';
const ALTERNATIVE_SPELLINGS: Record<string, string> = {
  ä: '(?:ä|ae?)',
  ö: '(?:ö|oe?)',
  ü: '(?:ü|ue?)',
  ß: '(?:ß|ss)',
};

/**
 * Returns a pattern for any of `alternatives` as whole words, in any case, with or without umlauts.
 * Capture groups are numbered across all of them. Rules remove what a pattern matches, so words that
 * are only a condition stand in a lookaround: `tell me(?= to)` leaves "to" in the text.
 */
export function compileWords(...alternatives: RegExp[]): RegExp {
  const source = alternatives
    .map((alternative) => alternative.source)
    .join('|')
    .replace(/[äöüß]/g, (letter) => ALTERNATIVE_SPELLINGS[letter] ?? letter);
  return new RegExp(`(?<!${WORD_CHARACTER})(?:${source})(?!${WORD_CHARACTER})`, 'i');
}

/** Returns a pattern for `parts` one after another. */
export function concatenatePatterns(...parts: RegExp[]): RegExp {
  return new RegExp(parts.map((part) => part.source).join(''));
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function removeFirst(text: string, pattern: RegExp | string): string {
  return collapseSpaces(text.replace(pattern, ' '));
}

export function removeAll(text: string, pattern: RegExp): string {
  return collapseSpaces(text.replace(new RegExp(pattern.source, 'gi'), ' '));
}

/** Removes punctuation and matches of `leading` and `trailing` from the ends of `text`. */
export function trimWords(text: string, leading: RegExp, trailing = leading): string {
  const trimmedText = text
    // A dot after a digit marks a German ordinal.
    .replace(/^[\s,.:;!?–-]+|(?:[\s,:;!?–-]+|(?<!\b\d\d?)\.)$/g, '')
    .replace(new RegExp(`^${leading.source}(?![-'])`, 'i'), '')
    .replace(new RegExp(`(?<![-'])${trailing.source}$`, 'i'), '');
  return trimmedText === text ? text : trimWords(trimmedText, leading, trailing);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the value of the first pattern that matches `text`. */
export function findValue<Value>(text: string, table: [Value, RegExp][]): Value | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}
