import { addDays } from 'date-fns/addDays';

import { formatIsoDate, formatIsoTime } from '@/utils/isoDates';
import { extractDate } from './extractDate';
import type { ParseOptions, Schedule } from './Intent';
import { collapseSpaces, compileWords, concatenatePatterns, removeFirst } from './patterns';

/** The server's time for a reminder without one. */
export const DEFAULT_REMINDER_TIME = '09:00';
/** "At 5" without "am", "pm" or "Uhr" is in the afternoon, up to this hour. */
const LAST_IMPLIED_AFTERNOON_HOUR = 6;

/** Each pattern's replacement keeps the words that state a day or a time. */
const RECURRENCES: [Schedule['recurrence'], RegExp, string][] = [
  [
    'weekly',
    compileWords(/(?:every|each) ((?:mon|tues|wednes|thurs|fri|satur|sun)day)|on (\w+day)s/),
    'on $1$2',
  ],
  [
    'weekly',
    compileWords(
      /jeden (\w+tag|mittwoch)|(?:immer )?((?:mon|diens|donners|frei|sams|sonn)tag|mittwoch)s/,
    ),
    'am $1$2',
  ],
  ['weekly', compileWords(/(?:every|each|once a) week|weekly|jede woche|wöchentlich/), ''],
  ['daily', compileWords(/(?:every|each) (morning|afternoon|evening|night)/), 'in the $1'],
  ['daily', compileWords(/jeden (morgen|mittag|abend)/), '$1s'],
  ['daily', compileWords(/(?:every|each) ?day|daily|jeden tag|täglich/), ''],
  ['monthly', compileWords(/of (?:every|each) month/), 'of the month'],
  ['monthly', compileWords(/(?:eines )?jede[ns] monats/), 'des Monats'],
  [
    'monthly',
    compileWords(/(?:every|each|once a|per) month|monthly|(?:jeden|pro) monat|monatlich/),
    '',
  ],
  [
    'monthly',
    compileWords(
      /(every \d{1,2}(?:st|nd|rd|th)|jeden (?:\d{1,2}\.|ersten))/,
      /immer ((?:am|zum) (?:\d{1,2}\.|ersten))/,
    ),
    '$1$2',
  ],
  ['yearly', compileWords(/(?:every|each|once a) year|yearly|annually|jedes jahr|jährlich/), ''],
];

/** The replacement keeps the day: "tomorrow evening" becomes "tomorrow", at 18:00. */
const DAY_PERIODS: [hour: number, pattern: RegExp, replacement: string][] = [
  [20, compileWords(/tonight/), 'today'],
  [
    20,
    compileWords(/(?:at|in the) night|(tomorrow|\w+day) night|(heute|morgen) nacht|nachts/),
    '$1$2',
  ],
  [
    18,
    compileWords(
      // English
      /(?:in the|this) evening|(tomorrow|\w+day) evening/,
      // German
      /(heute|\S*morgen|\w+tag|mittwoch) ?abend/,
      /abends|am abend/,
    ),
    '$1$2',
  ],
  [
    15,
    compileWords(
      // English
      /(?:in the|this) afternoon|(tomorrow|\w+day) afternoon/,
      // German
      /(heute|\S*morgen|\w+tag|mittwoch) ?nachmittag/,
      /nachmittags|am nachmittag/,
    ),
    '$1$2',
  ],
  [
    12,
    compileWords(
      /(?:at )?(?:noon|midday|lunchtime)|(heute|\S*morgen|\w+tag|mittwoch) ?mittag|mittags/,
    ),
    '$1',
  ],
  [
    9,
    compileWords(
      // English
      /(?:in the|this) morning|(tomorrow|\w+day) morning/,
      // German
      /(heute|\S*morgen|\w+tag|mittwoch) ?(?:früh|vormittag)/,
      /(heute|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch) ?morgen/,
      /morgens|vormittags/,
    ),
    '$1$2$3',
  ],
];

const CLOCK_TIME = compileWords(
  concatenatePatterns(
    /((?:at|um|gegen|around|@) ?)?/, // preposition
    /(halb |half past )?/, // half
    /(?<![\d.,/:-])(\d{1,2})/, // hour, unless it continues a date or an amount
    /(?:([:.])([0-5]\d))?/, // separator and minute
    /(?![./-]\d|\. ) ?/, // excludes a date and a German ordinal
    // suffix; "am" before a day is the German preposition
    /(a\.?m\.?(?! (?:\d|\w+tag|mittwoch))|p\.?m\.?|uhr|o'?clock)?/,
  ),
);

function extractTime(text: string): { time?: string; remainder: string } {
  const [periodHour, periodPattern, replacement = ''] =
    DAY_PERIODS.find(([, pattern]) => pattern.test(text)) ?? [];
  const remainder = periodPattern ? collapseSpaces(text.replace(periodPattern, replacement)) : text;
  const formatTime = (hour: number, minute = 0) =>
    formatIsoTime(new Date(2000, 0, 1, hour, minute));

  for (const match of remainder.matchAll(new RegExp(CLOCK_TIME.source, 'gi'))) {
    const [matchedText, preposition, half, hourText = '', separator, minuteText, suffix = ''] =
      match;
    const hour = Number(hourText);
    if (hour > 23 || !(preposition || half || suffix || separator === ':')) continue;

    const isImpliedAfternoon = periodHour
      ? periodHour >= 12
      : hour <= LAST_IMPLIED_AFTERNOON_HOUR && !hourText.startsWith('0') && !/uhr/i.test(suffix);
    const isAfternoon = /^[ap]/i.test(suffix)
      ? /^p/i.test(suffix)
      : isImpliedAfternoon || hour === 12;
    // "Halb 8" is 7:30, and "half past 8" is 8:30.
    const halfMinutes = /halb/i.test(half ?? '') ? -30 : 30;
    return {
      time: formatTime(
        hour > 12 ? hour : (hour % 12) + (isAfternoon ? 12 : 0),
        half ? halfMinutes : Number(minuteText ?? 0),
      ),
      remainder: removeFirst(remainder, matchedText),
    };
  }
  return { time: periodHour ? formatTime(periodHour) : undefined, remainder };
}

/** Splits `text` into the day, time and recurrence that it states, and its other words. */
export function extractSchedule(
  text: string,
  options: ParseOptions,
): Schedule & { remainder: string } {
  const [recurrence = 'none', pattern, replacement = ''] =
    RECURRENCES.find(([, candidate]) => candidate.test(text)) ?? [];
  const { time, remainder: textWithoutTime } = extractTime(
    pattern ? collapseSpaces(text.replace(pattern, replacement)) : text,
  );
  const { date, hasTime, remainder } = extractDate(textWithoutTime, options);
  if (date)
    return {
      date: formatIsoDate(date),
      time: hasTime ? formatIsoTime(date) : time,
      recurrence,
      remainder,
    };

  const isDayOmitted = remainder === textWithoutTime;
  if (isDayOmitted && (recurrence === 'daily' || (recurrence === 'none' && time))) {
    const hasPassed = (time ?? DEFAULT_REMINDER_TIME) <= formatIsoTime(options.now);
    return {
      date: formatIsoDate(addDays(options.now, hasPassed ? 1 : 0)),
      time,
      recurrence,
      remainder,
    };
  }
  return { time, recurrence, remainder };
}
