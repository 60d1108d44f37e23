import type { Schemas } from '@/services/api';

import { extractAmount } from './extractMoney';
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
import { QUESTION } from './vocabulary';

/** The first match wins: "my visa expires" is a document, and "my visa fee is due" a bill. */
export const FACT_KINDS: [Schemas['FactKind'], RegExp][] = [
  [
    'birthday',
    compileWords(
      // English
      /birthdays?|b-?days?|born|turns \d+/,
      // German
      /\S*geburtstage?|geboren/,
      /wird am .* \d\d?(?: jahre(?: alt)?)?$/,
    ),
  ],
  [
    'document_expiry',
    compileWords(
      // English
      /expir\w+|runs? out|valid (?:until|till|through|to)/,
      // German
      /l(?:äuft|aufen) .*(?:ab|aus)|abl(?:äuft|auf)\w*|gültig/,
    ),
  ],
  [
    'bill_due',
    compileWords(
      // English
      /bills?|rent|invoice|subscription|mortgage|tuition|due|^i pay/,
      // German
      /^ich (?:be)?zahle|\S*rechnung(?:en)?|miete|\S*beitrag|abo|fällig|abgebucht/,
    ),
  ],
  [
    'document_expiry',
    compileWords(
      // English
      /passport|visa|licen[cs]e|permit|id card/,
      // German
      /(?:reise)?pass|\S*ausweis|perso|visum|führerschein|aufenthalts\w+/,
    ),
  ],
  [
    'custom',
    compileWords(
      // English
      /anniversary|appointment|wedding|exam|flight|interview|meeting|deadline/,
      // German
      /hochzeit(?:stag)?|jahrestag|\S*termin|prüfung|flug/,
    ),
  ],
];
const FACT_COMMAND = compileWords(
  /^(?:add|save|note|remember|store|record|put)(?: that)?/,
  /^(?:merke? dir|speichere?|notiere?|trage?|füge?)(?:,? dass)?/,
);
const FACT_FILLER = compileWords(
  /(?:is |are |falls? |it's )?due(?: date)?|is|are|falls|(?:to|in|on) (?:my|the) calendar/,
  /ist|sind|wird|fällig|abgebucht|immer|in (?:den|meinen) kalender/,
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

function createFactTitle(text: string): string {
  const title = trimWords(
    removeAll(removeAll(text, FACT_COMMAND), FACT_FILLER),
    FACT_TITLE_START,
    FACT_TITLE_END,
  )
    .replace(/^(.+) was born$/i, "$1's birthday")
    .replace(
      /^(?:hat (?:meine? )?(.+)|(.+?)(?: hat| wurde)) (?:geburtstag|geboren)$/i,
      'Geburtstag: $1$2',
    );
  return capitalizeText(title);
}

/** "My passport expires on 15 June 2031". */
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

  const isYearly = kind === 'birthday' || ANNIVERSARY.test(text);
  return {
    type: 'create_fact',
    kind,
    title: createFactTitle(remainder),
    ...schedule,
    ...(isYearly && { recurrence: 'yearly' }),
    ...(hasAmount && amount),
  };
};
