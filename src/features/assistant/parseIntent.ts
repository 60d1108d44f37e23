import { completeDate } from './intents/completeDate';
import { correctTypos, expandAbbreviations } from './intents/correctTypos';
import { extractSchedule } from './intents/extractSchedule';
import { parseCreateFact } from './intents/factRules';
import { parseImplicitIntent } from './intents/implicitRules';
import type { CreationIntent, Intent, IntentRule, ParseOptions } from './intents/Intent';
import { parseBalance, parseExchangeRate, parseSpending } from './intents/moneyRules';
import { collapseSpaces, compileWords, trimWords } from './intents/patterns';
import { parsePayment } from './intents/paymentRules';
import { createTitle, parseCreateReminder, parseListReminders } from './intents/reminderRules';
import { parseReminderChange, parseScreenRequest } from './intents/screenRules';
import { parseCallRate, parseNextInstalment, parseParcelStatus } from './intents/serviceRules';
import { parseSmallTalk } from './intents/smallTalkRules';
import { QUESTION } from './intents/vocabulary';

export const MAX_QUESTION_LENGTH = 500;

/** The first rule that matches wins: "remind me to send Leo 20" is a reminder, not a transfer. */
const RULES: IntentRule[] = [
  parseReminderChange,
  parseCreateReminder,
  parsePayment,
  parseCreateFact,
  parseScreenRequest,
  parseSpending,
  parseCallRate,
  parseExchangeRate,
  parseNextInstalment,
  parseParcelStatus,
  parseListReminders,
  parseBalance,
];

/** Polite words around a request, which are trimmed before the rules run. */
const OPENING_WORDS = compileWords(
  // English
  /hi|hey|hello|ok(?:ay)?|and|also|assistant|please|pls|plz|kindly|just/,
  /(?:can|could|would|will) (?:you|u)/,
  /(?:can|could) i|let's/,
  /i(?:'d like| would like| want| need) to(?! (?:be|remember))/,
  /i wanna/,
  /(?:need|want) to(?! remember)/,
  /how (?:do|can) i(?= send| transfer| request)/,
  /help me(?! remember)/,
  // German
  /hallo|moin|und/,
  /bitte(?! (?!erinn)\S+(?: \S+)? um )/,
  /(?:kannst|könntest|würdest) du|ich (?:möchte|will|würde gerne?)/,
);
const CLOSING_WORDS = compileWords(/please|pls|plz|thanks|thank you|thx|for me|bitte|danke/);

function normalizeCharacters(text: string): string {
  return collapseSpaces(text.normalize('NFKC').replace(/[’‘`]/g, "'"));
}

function normalizeText(text: string): string {
  const plainText = normalizeCharacters(expandAbbreviations(text));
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
    parseSmallTalk(normalizeCharacters(text)) ??
    applyRules(normalizedText, options) ??
    applyRules(correctTypos(normalizedText), options) ??
    parseImplicitIntent(normalizedText, options) ?? { type: 'unknown' }
  );
}

function isCompleteCreation(intent: Intent): boolean {
  const isCreation = intent.type === 'create_reminder' || intent.type === 'create_fact';
  return isCreation && Boolean(intent.title && intent.date);
}

/**
 * Reads `text` as the answer to "Which day?" or "About what?", unless it is a request of its own.
 * Any statement can be a title: after "About what?", "send Leo 20 euros" does not start a transfer.
 */
export function completeIntent(
  intent: CreationIntent,
  text: string,
  options: ParseOptions,
): Intent {
  const newIntent = parseIntent(text, options);
  const normalizedText = normalizeText(text);
  const isNewRequest = intent.title
    ? newIntent.type !== 'unknown'
    : newIntent.type === 'small_talk' ||
      QUESTION.test(normalizedText) ||
      isCompleteCreation(newIntent);
  if (isNewRequest) return newIntent;

  const completion = intent.date ? undefined : completeDate(intent.title ?? '', normalizedText);
  if (completion) return { ...intent, ...completion };

  const { date, time, recurrence, remainder } = extractSchedule(normalizedText, options);
  const title = newIntent.type === 'create_reminder' ? newIntent.title : createTitle(remainder);
  return {
    ...intent,
    title: intent.title || (title ?? ''),
    date: intent.date ?? date,
    time: time ?? intent.time,
    recurrence: recurrence === 'none' ? intent.recurrence : recurrence,
  };
}
