import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { formatIsoDate } from '@/utils/isoDates';
import { findMonthIndex, MONTH_NAMES } from './extractDate';
import type { Period } from './Intent';
import { compileWords, concatenatePatterns, findValue, removeFirst } from './patterns';

type Unit = keyof typeof UNIT_STARTS;
type PeriodMatch = { period?: Period; remainder: string };

const UNIT_STARTS = {
  days: startOfDay,
  weeks: startOfISOWeek,
  months: startOfMonth,
  years: startOfYear,
};
const UNITS: [Unit, RegExp][] = [
  ['weeks', /week|woche/i],
  ['months', /month|monat/i],
  ['years', /year|jahr/i],
];
const NUMBER_WORDS: [number, RegExp][] = [
  [2, /two|zwei/i],
  [3, /three|drei/i],
  [4, /four|vier/i],
  [6, /six|sechs/i],
  [7, /seven|sieben/i],
];

const NAMED_DAYS: [number, RegExp][] = [
  [0, compileWords(/today(?:'s)?|heute/)],
  [-1, compileWords(/yesterday(?:'s)?|gestern/)],
  [1, compileWords(/tomorrow(?:'s)?|morgen/)],
];
/** Counted from today: "the last 7 days". */
const ROLLING_PERIOD = compileWords(
  concatenatePatterns(
    /(?:last|past|next|letzten?|vergangenen?|nächsten?) /,
    /(\d{1,3}|two|three|four|six|seven|zwei|drei|vier|sechs|sieben) /,
    /(?:days?|weeks?|months?|years?|tagen?|wochen|monaten?|jahren?)/,
  ),
  /past (?:week|month|year)/,
);
/** A whole week, month or year: "last month". */
const CALENDAR_PERIOD = compileWords(
  // English
  /(?:this|current|last|previous|next) (?:week|month|year)(?:'s)?/,
  /weekly|monthly|yearly|year to date/,
  // German
  /(?:diese|letzte|vergangene|vorige|nächste|kommende)[mnrs]? (?:woche|monats?|jahr(?:es)?)/,
  /vormonat/,
);
const PREVIOUS = /^(?:last|past|previous|letzte|vergangene|vor)/i;
const NEXT = /^(?:next|n(?:ä|ae?)chste|kommende)/i;
const YEAR = compileWords(/20\d\d/);
const SINCE = compileWords(/since|seit/);

function createPeriod(from: Date, to: Date): Period {
  return { from: formatIsoDate(from), to: formatIsoDate(to) };
}

export function getCalendarPeriod(date: Date, unit: Unit): Period {
  const start = UNIT_STARTS[unit](date);
  return createPeriod(start, addDays(add(start, { [unit]: 1 }), -1));
}

function extractRelativePeriod(text: string, now: Date): PeriodMatch | undefined {
  for (const [dayOffset, pattern] of NAMED_DAYS) {
    if (pattern.test(text))
      return {
        period: getCalendarPeriod(addDays(now, dayOffset), 'days'),
        remainder: removeFirst(text, pattern),
      };
  }
  const rollingMatch = ROLLING_PERIOD.exec(text);
  const [matchedText, countText = '1'] = rollingMatch ?? CALENDAR_PERIOD.exec(text) ?? [];
  if (!matchedText) return undefined;

  const unit = findValue(matchedText, UNITS) ?? 'days';
  const sign = Number(NEXT.test(matchedText)) - Number(PREVIOUS.test(matchedText));
  const shiftedDate = add(now, {
    [unit]: sign * (findValue(countText, NUMBER_WORDS) ?? Number(countText)),
  });
  const remainder = removeFirst(text, matchedText);
  if (!rollingMatch) return { period: getCalendarPeriod(shiftedDate, unit), remainder };
  return {
    period:
      sign > 0
        ? createPeriod(now, shiftedDate)
        : createPeriod(min([addDays(shiftedDate, 1), now]), now),
    remainder,
  };
}

/** Finds a range of days. `direction` decides the year of a month that is named without one. */
export function extractPeriod(text: string, now: Date, direction: 'past' | 'future'): PeriodMatch {
  const relativeMatch = extractRelativePeriod(text, now);
  if (relativeMatch) return relativeMatch;

  const [yearText] = YEAR.exec(text) ?? [];
  const monthIndex = findMonthIndex(text);
  const monthName = MONTH_NAMES[monthIndex];
  const remainder = removeFirst(text, YEAR);
  if (!monthName)
    return {
      period: yearText ? getCalendarPeriod(new Date(Number(yearText), 0), 'years') : undefined,
      remainder,
    };

  const yearOffset =
    direction === 'past'
      ? -Number(monthIndex > now.getMonth())
      : Number(monthIndex < now.getMonth());
  const start = new Date(yearText ? Number(yearText) : now.getFullYear() + yearOffset, monthIndex);
  return {
    period:
      SINCE.test(text) && start <= now
        ? createPeriod(start, now)
        : getCalendarPeriod(start, 'months'),
    remainder: removeFirst(remainder, monthName),
  };
}
