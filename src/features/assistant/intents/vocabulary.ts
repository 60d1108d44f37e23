import { compileWords, removeAll } from './patterns';

export const QUESTION = compileWords(
  /^(?:what|when|where|which|who|whose|how|is|are|do|does|did|has|have|any|anything|show|list|check|tell me(?! to)|am i)(?:'?s)?/,
  /^(?:was|wann|wo|wofür|woran|welche[rsn]?|wer|wie|wieviel|ist|sind|habe? ich|gibt|zeige?)/,
);

const STOP_WORDS = compileWords(
  /(?:what|when|where|who|how|it|there)(?:'?s)?|i(?:'ve|'m)?|which|whose|too|biggest|largest|most|recent(?:ly)?|latest|lately|overall|exactly|much|many|is|are|am|was|were|be|been|do|does|did|has|have|had|will|can|need|any|anything|show|list|check|tell|give|see|me|my|the|an?|of|on|in|at|for|from|to|with|about|so far|total|all|money|next|soon|yet|still|now|already|over|since|during|here|get|up|out|long|until/,
  /was|wann|wo|wofür|wohin|welche[rsn]?|wer|wie|wieviel|viel|hoch|größten|meisten|zuletzt|genau|lange|ist|sind|war(?:en)?|wird|wurde|habe?|hat|muss|gibt(?:'?s)?|es|zeige?|ich|mir|meine?[mnrs]?|der|die|das|de[mns]|eine?[mnr]?|im|an|ab|aus|bei|für|vo[nm]|zu[mr]?|mit|seit|bis|geld|insgesamt|bisher|schon|noch|bald|denn|eigentlich|gerade|da|alle|als|nächste[nrs]?/,
);

/** Returns the words of a question that can name a specific item: neither grammar nor `topicWords`. */
export function extractSearch(text: string, topicWords: RegExp): string | undefined {
  return removeAll(removeAll(text.replace(/[?!.,:]/g, ' '), topicWords), STOP_WORDS) || undefined;
}
