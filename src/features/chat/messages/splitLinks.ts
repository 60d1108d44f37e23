type TextSegment = { text: string; url?: string };

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"“”„]*/giu;
const TRAILING_PUNCTUATION = ".,;:!?'’…]";

/** Drops the punctuation that ends the sentence around a link, but keeps a balanced parenthesis. */
function trimLink(candidate: string): string {
  let unmatchedCount = candidate.split(')').length - candidate.split('(').length;
  let endIndex = candidate.length;
  for (; ; endIndex -= 1) {
    const character = candidate.charAt(endIndex - 1);
    if (character === ')' && unmatchedCount > 0) unmatchedCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) return candidate.slice(0, endIndex);
  }
}

/** Splits `body` into text and web links. No other scheme is linked, so a message cannot start a payment. */
export function splitLinks(body: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of body.matchAll(LINK_PATTERN)) {
    const text = trimLink(match[0]);
    const url = /^www/i.test(text)
      ? `https://${text}`
      : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    segments.push({ text: body.slice(startIndex, match.index) }, { text, url });
    startIndex = match.index + text.length;
  }
  return [...segments, { text: body.slice(startIndex) }].filter(({ text }) => text !== '');
}
