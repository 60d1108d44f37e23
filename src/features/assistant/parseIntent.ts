import { correctTypos, expandAbbreviations } from './intents/correctTypos';
import { extractSchedule } from './intents/extractSchedule';
import { parseImplicitIntent } from './intents/implicitRules';
import type { Intent, IntentOf, IntentRule, ParseOptions } from './intents/Intent';
import { collapseSpaces, compileWords, trimWords } from './intents/patterns';
import { parsePayment } from './intents/paymentRules';
import {
  parseBalance,
  parseCallRate,
  parseExchangeRate,
  parseNextInstalment,
  parseParcelStatus,
  parseSpending,
} from './intents/questionRules';
import {
  createTitle,
  parseCreateFact,
  parseCreateReminder,
  parseListReminders,
} from './intents/reminderRules';

export const MAX_QUESTION_LENGTH = 500;

/** The first rule that matches wins: "remind me to send Leo 20" is a reminder, not a transfer. */
const RULES: IntentRule[] = [
  parseCreateReminder,
  parsePayment,
  parseCreateFact,
  parseSpending,
  parseCallRate,
  parseExchangeRate,
  parseNextInstalment,
  parseParcelStatus,
  parseListReminders,
  parseBalance,
];

const OPENING_WORDS = compileWords(
  /hi|hey|hello|ok(?:ay)?|and|also|assistant|please|pls|plz|kindly|just|(?:can|could|would|will) (?:you|u)|(?:can|could) i|let's|i(?:'d like| would like| want| need) to(?! (?:be|remember))|i wanna|(?:need|want) to(?! remember)|how (?:do|can) i(?= send| transfer| request)|help me(?! remember)/,
  /hallo|moin|und|bitte(?! (?!erinn)\S+(?: \S+)? um )|(?:kannst|könntest|würdest) du|ich (?:möchte|will|würde gerne?)/,
);
const CLOSING_WORDS = compileWords(/please|pls|plz|thanks|thank you|thx|for me|bitte|danke/);

function normalizeText(text: string): string {
  const plainText = collapseSpaces(
    expandAbbreviations(text).normalize('NFKC').replace(/[’‘`]/g, "'"),
  );
  const trimmedText = trimWords(plainText, OPENING_WORDS, CLOSING_WORDS);
  // After "can you", a question mark ends a request instead of a question.
  return plainText === `${trimmedText}?` ? plainText : trimmedText;
}

function applyRules(text: string, options: ParseOptions): Intent | undefined {
  for (const applyRule of RULES) {
    const intent = applyRule(text, options);
    if (intent) return intent;
  }
  return undefined;
}

/** Classifies one English or German message and extracts its parameters. It has no side effects. */
export function parseIntent(text: string, options: ParseOptions): Intent {
  if (text.length > MAX_QUESTION_LENGTH) return { type: 'unknown' };
  const normalizedText = normalizeText(text);
  return (
    applyRules(normalizedText, options) ??
    applyRules(correctTypos(normalizedText), options) ??
    parseImplicitIntent(normalizedText, options) ?? { type: 'unknown' }
  );
}

/** Reads `text` as the answer to "When?" or "About what?" for an intent that lacks a date or title. */
export function completeIntent(
  intent: IntentOf<'create_reminder' | 'create_fact'>,
  text: string,
  options: ParseOptions,
): Intent {
  const { date, time, recurrence, remainder } = extractSchedule(normalizeText(text), options);
  if (intent.title && !date) return { type: 'unknown' };
  return {
    ...intent,
    title: intent.title || (createTitle(remainder) ?? ''),
    date: intent.date ?? date,
    time: time ?? intent.time,
    recurrence: recurrence === 'none' ? intent.recurrence : recurrence,
  };
}
