import { listCurrencies } from './extractMoney';
import { extractPeriod } from './extractPeriod';
import { extractSchedule } from './extractSchedule';
import { findCountryCode } from './findCountryCode';
import type { IntentRule } from './Intent';
import { compileWords, removeFirst } from './patterns';
import { createTitle } from './reminderRules';
import { extractSearch, QUESTION } from './vocabulary';

const OBLIGATION = compileWords(
  /i (?:have to|must|should|gotta)|i've got to|ich (?:muss|sollte)|muss ich/,
);
const TASK_VERB = compileWords(
  // English
  /^(?:call|ring|phone|text|e-?mail|visit|meet|book|renew|cancel|submit)/,
  /^(?:buy|pay|send|top up|collect|pick up|drop off|take|bring|return)/,
  // German
  /(?:anrufen|besuchen|treffen|buchen|verlängern|kündigen|abgeben)$/,
  /(?:kaufen|einkaufen|zahlen|bezahlen|abholen|bringen)$/,
);
const POSSESSION = compileWords(/have|got|left|hold|own|my|habe?|noch|meine?|da/);
const CALL_WORD = compileWords(
  // English
  /call\w*|ring|phone|talk|speak|dial|mins?|minutes?|mobiles?|landlines?/,
  // German
  /\w*anruf\w*|telefon\w*|sprechen|minuten|handy|mobil\w*|festnetz/,
);
const MONEY_WORD = compileWords(
  // English
  /money|cash|account|wallet|total|rich|afford|available|running low/,
  // German
  /geld|flüssig|kohle|konto|verfügbar/,
);
const PAYMENT_WORD = compileWords(
  // English
  /payments?|transactions?|purchases|paid|pay|cost|buy|bought|how much/,
  // German
  /umsätze|zahlungen|buchungen|\w*kauft|gekostet|kosten|wie ?viel/,
);
const AGENDA_WORD = compileWords(
  /i|my|me|anything|happening|plans?|ich|mein\w*|los|ansteh\w+|plan/,
);
const ITEM_LOCATION = compileWords(
  // English
  /where(?:'?s| is| are) my/,
  /when (?:will|does|do) my(?=.* (?:come|get here|be here))/,
  /(?:get|got|be) here|stuff|box|on (?:its|the) way/,
  // German
  /wann komm(?:t|en) meine?/,
  /wo (?:ist|sind|bleibt|bleiben) meine?/,
  /unterwegs/,
);
const RATES = compileWords(/rates|kurse/);
/** Requests that the assistant cannot carry out, although they name something that it knows. */
const UNSUPPORTED = compileWords(
  /^(?:how (?:do|can) i|wie kann ich|don'?t|do not|why|warum)/,
  /close|delete|freeze|block|pin|card|statement|löschen|sperren|karte/,
);

/** "Call Mum on Friday". */
export const parseTask: IntentRule = (text, options) => {
  if (QUESTION.test(text) || !(OBLIGATION.test(text) || TASK_VERB.test(text))) return undefined;
  const { remainder, ...schedule } = extractSchedule(removeFirst(text, OBLIGATION), options);
  return schedule.date
    ? { type: 'create_reminder', title: createTitle(remainder), ...schedule }
    : undefined;
};

const parsePeriodQuestion: IntentRule = (text, options) => {
  const { period } = extractPeriod(text, options.now, 'past');
  if (period && (PAYMENT_WORD.test(text) || MONEY_WORD.test(text)))
    return { type: 'get_spending', period };
  if (!QUESTION.test(text) || !AGENDA_WORD.test(text)) return undefined;
  if (period)
    return { type: 'list_reminders', period: extractPeriod(text, options.now, 'future').period };
  const { date } = extractSchedule(text, options);
  return date ? { type: 'list_reminders', period: { from: date, to: date } } : undefined;
};

/** Infers the intent of a text without a keyword from the currency, country or day in it. */
export const parseImplicitIntent: IntentRule = (text, options) => {
  const task = parseTask(text, options);
  if (task || UNSUPPORTED.test(text)) return task;

  const countryCode = CALL_WORD.test(text) ? findCountryCode(text) : undefined;
  if (countryCode) return { type: 'get_call_rate', countryCode };
  const currency = listCurrencies(text)[0]?.currency;
  if (currency && POSSESSION.test(text)) return { type: 'get_balance', currency };
  if ((currency && (QUESTION.test(text) || !/\d/.test(text))) || RATES.test(text))
    return { type: 'get_exchange_rate', sourceCurrency: currency };
  if (ITEM_LOCATION.test(text))
    return { type: 'get_parcel_status', search: extractSearch(text, ITEM_LOCATION) };
  return (
    parsePeriodQuestion(text, options) ??
    (MONEY_WORD.test(text) ? { type: 'get_balance' } : undefined)
  );
};
