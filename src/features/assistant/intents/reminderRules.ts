import type { Schemas } from '../../../services/api/types';
import { extractAmount } from './extractMoney';
import { extractPeriod } from './extractPeriod';
import { extractSchedule } from './extractSchedule';
import type { IntentRule } from './Intent';
import {
  capitalizeText,
  collapseSpaces,
  compileWords,
  findValue,
  removeAll,
  trimWords,
} from './patterns';
import { extractSearch, QUESTION } from './vocabulary';

const REMINDER_COMMAND = compileWords(
  /(?:remind|ping|alert|notify|nudge|buzz|warn|wake) (?:me|us)|(?:i'd like|i would like|i want|i need) (?:to be reminded|a reminder)/,
  /(?:set|add|create|make|schedule|put|new|give me)(?: up| in| me)?(?: an?)?(?: new)? (?:reminder|alarm|alert)/,
  /(?:don'?t|do not|mustn'?t|must not) (?:let me )?forget|(?:(?:i (?:need|have) to|i must|help me) )?remember(?= to)|^reminder(?=:| \w)|^remind(?= to| about)|note to self|^todo/,
  /give me a (?:heads[ -]up|nudge|shout)|make sure (?:that )?i|tell me(?= to)|let me know/,
  /erinn?ere?(?:st du)? (?:mich|uns)|(?:mich|uns)(?=.* erinnern)|(?:daran |dran )?(?:zu )?erinnern|erinnert werden|(?:sag|gib) mir(?=.* bescheid)|(?:benachrichtige|wecke?) mich/,
  /(?:(?:erstell|setz|mach|stell|leg)e?(?: mir)? (?:eine )?(?:neue )?|neue |^)erinnerung(?: (?:erstellen|setzen|anlegen))?/,
  /(?:ich darf |lass mich )?nicht vergessen|vergiss nicht|denke? (?:dran|daran)/,
);
const TITLE_START = compileWords(
  /to|about|of|that|for|on|i (?:need|have) to|i must|please/,
  /an(?: (?:den|die|das))?|ans|daran|dran|dass(?: ich)?|für(?: (?:den|die|das))?|bitte|bescheid|wegen(?: de[rsm])?|am|ein|ich (?:möchte|will)/,
);
const TITLE_END = compileWords(
  /on(?: the)?|at|by|for(?: the)?|the|this|please|is/,
  /am|um|für|den|bitte|muss|soll|daran|dran/,
);

const FACT_KINDS: [Schemas['FactKind'], RegExp][] = [
  [
    'birthday',
    compileWords(
      /birthdays?|b-?days?|born|turns \d+|\S*geburtstage?|geboren|wird am .* \d\d?(?: jahre(?: alt)?)?$/,
    ),
  ],
  [
    'document_expiry',
    compileWords(
      /expir\w+|runs? out|valid (?:until|till|through|to)|l(?:äuft|aufen) .*(?:ab|aus)|abl(?:äuft|auf)\w*|gültig/,
    ),
  ],
  [
    'bill_due',
    compileWords(
      /bills?|rent|invoice|subscription|mortgage|tuition|due|^i pay|^ich (?:be)?zahle|\S*rechnung(?:en)?|miete|\S*beitrag|abo|fällig|abgebucht/,
    ),
  ],
  [
    'document_expiry',
    compileWords(
      /passport|visa|licen[cs]e|permit|id card|(?:reise)?pass|\S*ausweis|perso|visum|führerschein|aufenthalts\w+/,
    ),
  ],
  [
    'custom',
    compileWords(
      /anniversary|appointment|wedding|exam|flight|interview|meeting|deadline|hochzeit(?:stag)?|jahrestag|\S*termin|prüfung|flug/,
    ),
  ],
];
const FACT_COMMAND = compileWords(
  /^(?:add|save|note|remember|store|record|put|merke? dir|speichere?|notiere?|trage?|füge?)(?: that|,? dass)?/,
);
const FACT_FILLER = compileWords(
  /(?:is |are |falls? |it's )?due(?: date)?|is|are|falls|(?:to|in|on) (?:my|the) calendar|ist|sind|wird|fällig|abgebucht|immer|in (?:den|meinen) kalender/,
);
const FACT_TITLE_START = compileWords(
  /my|the|an?|on|it's|i have|i've got|meine?[nr]?|der|die|das|den|am|ich habe|habe ich|einen?/,
);
const FACT_TITLE_END = compileWords(
  /on|at|in|by|of|for|the|as|until|till|am|um|im|zum|bis|von|über|den|ein|hinzu/,
);
/** chrono would read the age in "wird am 4. April 60" as a year. */
const AGE = /(?<=wird am .*[a-z.]) \d\d?(?: jahre(?: alt)?)?$/i;
const ANNIVERSARY = compileWords(/anniversary|hochzeitstag|jahrestag/);

const REMINDER_LIST = compileWords(
  /reminders?|to remind me|my (?:day|week)|forgetting|coming up|upcoming|agenda|schedule[d]?|calendar|planned|important dates|appointments|events|to-?dos?|deadlines|what(?:'s|s| is) (?:next|on(?! my)|up (?=t|next))|(?:have|got) on|need to (?:do|remember)/,
  /erinnerungen|erinnern|termine|ste?h(?:t|en) .*an|ansteht|anstehende?\w*|kalender|geplant|liegt .*an|habe? ich .*vor|demnächst/,
);
const KIND_WORDS = compileWords(
  /birthdays?|b-?days?|bills?|due|expir\w+|runs? out|valid|documents?|pay|date|geburtstage?|rechnung(?:en)?|fällig|läuft|laufen|gültig|dokumente?|(?:be)?zahlen/,
);

/** Turns the words after a command, such as "to call Mum", into a title. */
export function createTitle(text: string): string | undefined {
  const title = trimWords(text, TITLE_START, TITLE_END)
    // German infinitive clauses: "die Miete zu zahlen", "Mama anzurufen".
    .replace(/ zu ([a-zäöüß]+n)$/, ' $1')
    .replace(/ (an|ab|auf|aus|ein|mit|raus|weg|zurück)zu([a-zäöüß]+n)$/, ' $1$2');
  return capitalizeText(title) || undefined;
}

export const parseCreateReminder: IntentRule = (text, options) => {
  if (!REMINDER_COMMAND.test(text)) return undefined;
  const { remainder, ...schedule } = extractSchedule(removeAll(text, REMINDER_COMMAND), options);
  // "Remind me what my balance is" asks a question.
  if (QUESTION.test(text) || (!schedule.date && QUESTION.test(remainder))) return undefined;
  return { type: 'create_reminder', title: createTitle(remainder), ...schedule };
};

export const parseCreateFact: IntentRule = (text, options) => {
  const hasCommand = FACT_COMMAND.test(text);
  const namedKind = findValue(text, FACT_KINDS);
  const isQuestion =
    QUESTION.test(text) ||
    (!hasCommand && /\?$|^(?:bills|birthdays|rechnungen|geburtstage)\b/i.test(text));
  if (isQuestion || !(namedKind || hasCommand)) return undefined;

  const kind = namedKind ?? 'custom';
  const { remainder: textWithoutAmount, ...amount } = extractAmount(text, options.locale);
  const hasAmount = kind === 'bill_due' && amount.amountMinor !== undefined;
  const { remainder, ...schedule } = extractSchedule(
    hasAmount ? collapseSpaces(textWithoutAmount) : text.replace(AGE, ''),
    options,
  );
  if (!schedule.date && !(namedKind && (hasCommand || /\d|expires|läuft/i.test(text))))
    return undefined;

  const title = trimWords(
    removeAll(removeAll(remainder, FACT_COMMAND), FACT_FILLER),
    FACT_TITLE_START,
    FACT_TITLE_END,
  )
    .replace(/^(.+) was born$/i, "$1's birthday")
    .replace(
      /^(?:hat (?:meine? )?(.+)|(.+?)(?: hat| wurde)) (?:geburtstag|geboren)$/i,
      'Geburtstag: $1$2',
    );
  const isYearly = kind === 'birthday' || ANNIVERSARY.test(text);
  return {
    type: 'create_fact',
    kind,
    title: capitalizeText(title),
    ...schedule,
    ...(isYearly && { recurrence: 'yearly' }),
    ...(hasAmount && amount),
  };
};

export const parseListReminders: IntentRule = (text, { now }) => {
  const kind = findValue(text, FACT_KINDS);
  if (!REMINDER_LIST.test(text) && !(kind && (QUESTION.test(text) || KIND_WORDS.test(text))))
    return undefined;
  const { period, remainder } = extractPeriod(text, now, 'future');
  return {
    type: 'list_reminders',
    kind,
    period,
    search: kind && extractSearch(removeAll(remainder, REMINDER_LIST), KIND_WORDS),
  };
};
