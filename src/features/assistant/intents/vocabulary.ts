import { compileWords, removeAll } from './patterns';

/** The first words of a question. */
export const QUESTION = compileWords(
  // English
  /^(?:what|when|where|which|who|whose|how)(?:'?s)?/,
  /^(?:is|are|am i|do|does|did|has|have|any|anything)/,
  /^(?:show|list|check|tell me(?! to))/,
  // German
  /^(?:was|wann|wo|wofür|woran|welche[rsn]?|wer|wie|wieviel|ist|sind|habe? ich|gibt|zeige?)/,
);

/** A bill needs a qualifier, because "Bill" alone is also a name. */
export const BILL = compileWords(
  // English
  /(?:my|the|a|\S+'s) (?:\w+ )?bill|bills/,
  /(?:electricity|power|water|gas|phone|internet) bill/,
  /^(?:pay )?(?:my |the )?rent(?! to)/,
  // German
  /\S*rechnung(?:en)?|^(?:meine |die )?miete(?! an)/,
);

/** Words that never name an item. */
const STOP_WORDS = compileWords(
  // English
  /(?:what|when|where|who|how|it|there)(?:'?s)?/,
  /i(?:'ve|'m)?|which|whose|too|biggest|largest|most|recent(?:ly)?|latest/,
  /lately|overall|exactly|much|many|is|are|am|was|were|be|been|do|does|did|has/,
  /have|had|will|can|need|any|anything|show|list|check|tell|give|see|me|my|the/,
  /an?|of|on|in|at|for|from|to|with|about|so far|total|all|money|next|soon|yet/,
  /still|now|already|over|since|during|here|get|up|out|long|until/,
  // German
  /was|wann|wo|wofür|wohin|welche[rsn]?|wer|wie|wieviel|viel|hoch|größten/,
  /meisten|zuletzt|genau|lange|ist|sind|war(?:en)?|wird|wurde|habe?|hat|muss/,
  /gibt(?:'?s)?|es|zeige?|ich|mir|meine?[mnrs]?|der|die|das|de[mns]|eine?[mnr]?/,
  /im|an|ab|aus|bei|für|vo[nm]|zu[mr]?|mit|seit|bis|geld|insgesamt|bisher|schon/,
  /noch|bald|denn|eigentlich|gerade|da|alle|als|nächste[nrs]?/,
);

/** Returns the words of `text` that can name an item: neither stop words nor `topicWords`. */
export function extractSearch(text: string, topicWords: RegExp): string | undefined {
  return removeAll(removeAll(text.replace(/[?!.,:]/g, ' '), topicWords), STOP_WORDS) || undefined;
}
