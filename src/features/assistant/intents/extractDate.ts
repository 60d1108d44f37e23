import * as germanChrono from 'chrono-node/de';
import * as englishChrono from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ParseOptions } from './Intent';
import { collapseSpaces, compileWords, removeFirst } from './patterns';

/** `date` is undefined for a day that does not exist, such as 31/2. */
type DateMatch = { date?: Date; hasTime?: boolean; remainder: string };
type DateExtractor = (text: string, options: ParseOptions) => DateMatch | undefined;

const MONTH_FIRST_LOCALE = /^en(?:-(?:US|PH|CA))?$/i;
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;
const MAX_YEARS_AHEAD = 15;

const NUMERIC_DATE = compileWords(/(?:on |am )?(\d{1,2})([./])(\d{1,2})(?:\2(\d{4}|\d{2})|\.)?/);
const LEAP_DAY = compileWords(
  /(?:(?:the )?29(?:th|\.)? ?(?:of )?feb[a-z]*|feb[a-z]* 29(?:th)?)(?!,? \d{4})/,
);
const DAY_OF_MONTH = compileWords(
  /(?:on |by )?the (\d{1,2})(?:st|nd|rd|th)(?: of)?(?: (?:the|this|next) month)?/,
  /(?:on|by|every) (\d{1,2})(?:st|nd|rd|th)(?: of)?(?: (?:the|this|next) month)?/,
  /(?:am|zum|jeden) (\d{1,2})\.(?: (?:des|im|nächsten) monats?)?/,
);
const END_OF_MONTH = compileWords(
  /(?:at |by |on )?(?:the )?(?:end|last day) of (?:the |this |next )?month/,
  /(?:am |zum )?(?:ende (?:des|diese[ns]|nächsten) monats|monatsende)/,
);
const START_OF_MONTH = compileWords(
  /(?:at )?(?:the )?(?:start|beginning) of (?:the |next )?month/,
  /(?:am |zum )?(?:anfang (?:des|nächsten) monats|monatsanfang|monatsersten)/,
);
const NEXT = compileWords(/next|nächsten/);
/** chrono reads "sun", "sat", "so" and "do" as weekdays wherever they stand. */
const AMBIGUOUS_WEEKDAY = /^\W*(?:sun|sat|wed|mo|di|mi|do|fr|sa|so)\W*$/i;
const RELATIVE_DATE = compileWords(
  /next|in (?:\S+ )(?:months?|years?|monat(?:en)?|jahr(?:en)?)|nächste[nms]?|kommende[nms]?/,
);

/** Expressions that chrono lacks, rewritten as ones that it knows. */
const REWRITES: [RegExp, string][] = [
  [compileWords(/(?<!on |the |next |this )(sat|sun|wed)$/), 'on $1'],
  [compileWords(/in a fortnight/), 'in 14 days'],
  [compileWords(/the first(?= of|$)/), 'the 1st'],
  [compileWords(/(\w+day) next week|next week (?:on )?(\w+day)/), '$1$2 next week'],
  [compileWords(/(am|zum|jeden) ersten/), '$1 1.'],
  [compileWords(/in einer halben stunde/), 'in 30 Minuten'],
  [compileWords(/in einer viertelstunde/), 'in 15 Minuten'],
  [compileWords(/(?:am|dieses|nächstes) wochenende/), 'am Samstag'],
  [compileWords(/nächste woche (?:am )?(\w+tag|mittwoch)/), '$1 nächste Woche'],
  [compileWords(/übernächste woche/), 'in 2 Wochen'],
  // These two restore the umlaut of "uebermorgen" and "naechste".
  [compileWords(/übermorgen/), 'übermorgen'],
  [compileWords(/nächste([nms]?)/), 'nächste$1'],
];

function findNextAnniversary(month: number, day: number, now: Date): Date | undefined {
  for (let yearOffset = 0; yearOffset <= MAX_YEARS_BETWEEN_LEAP_DAYS; yearOffset++) {
    const year = now.getFullYear() + yearOffset;
    const date = new Date(year, month - 1, day);
    if (isExists(year, month - 1, day) && date >= startOfDay(now)) return date;
  }
  return undefined;
}

function expandYear(yearText: string, now: Date): number {
  if (yearText.length === 4) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > now.getFullYear() + MAX_YEARS_AHEAD ? year - 100 : year;
}

const extractNumericDate: DateExtractor = (text, { now, locale }) => {
  const [matchedText, first, separator, second, yearText] = NUMERIC_DATE.exec(text) ?? [];
  // Without a preposition or a second dot, "12.50" is an amount.
  if (!matchedText || /^\d+\.\d+$/.test(matchedText)) return undefined;
  const prefersMonthFirst = separator === '/' && MONTH_FIRST_LOCALE.test(locale);
  const isMonthFirst = Number(second) > 12 || (prefersMonthFirst && Number(first) <= 12);
  const month = Number(isMonthFirst ? first : second);
  const day = Number(isMonthFirst ? second : first);
  const remainder = removeFirst(text, matchedText);
  if (!yearText) return { date: findNextAnniversary(month, day, now), remainder };
  const year = expandYear(yearText, now);
  return {
    date: isExists(year, month - 1, day) ? new Date(year, month - 1, day) : undefined,
    remainder,
  };
};

const extractLeapDay: DateExtractor = (text, { now }) =>
  LEAP_DAY.test(text)
    ? { date: findNextAnniversary(2, 29, now), remainder: removeFirst(text, LEAP_DAY) }
    : undefined;

const extractMonthBoundary: DateExtractor = (text, { now }) => {
  if (START_OF_MONTH.test(text)) {
    return { date: startOfMonth(addMonths(now, 1)), remainder: removeFirst(text, START_OF_MONTH) };
  }
  const [matchedText] = END_OF_MONTH.exec(text) ?? [];
  if (!matchedText) return undefined;
  return {
    date: lastDayOfMonth(addMonths(now, NEXT.test(matchedText) ? 1 : 0)),
    remainder: removeFirst(text, matchedText),
  };
};

const extractChronoDate: DateExtractor = (text, { now }) => {
  // chrono would read the amount "12.50" as a time.
  const maskedText = text.replace(/\d+[.,]\d+/g, (amount) => 'x'.repeat(amount.length));
  const results = [englishChrono, germanChrono]
    .flatMap((chrono) => chrono.parse(maskedText, now, { forwardDate: true }))
    .filter((result) => !AMBIGUOUS_WEEKDAY.test(result.text))
    .filter(
      ({ start, text: dateText }) =>
        start.isCertain('day') || start.isCertain('weekday') || RELATIVE_DATE.test(dateText),
    );
  const [result] = results.sort((first, second) => second.text.length - first.text.length);
  if (!result) return undefined;

  const { start, index } = result;
  const remainder = collapseSpaces(
    `${text.slice(0, index)} ${text.slice(index + result.text.length)}`,
  );
  if (start.isCertain('day') && !start.isCertain('year')) {
    return {
      date: findNextAnniversary(start.get('month') ?? 0, start.get('day') ?? 0, now),
      remainder,
    };
  }
  // "On Friday", said on a Friday, means the next one.
  const isCurrentWeekday =
    !start.isCertain('day') && start.date().toDateString() === now.toDateString();
  return {
    date: addDays(start.date(), isCurrentWeekday ? 7 : 0),
    hasTime: start.isCertain('hour'),
    remainder,
  };
};

const extractDayOfMonth: DateExtractor = (text, { now }) => {
  const [matchedText, ...dayTexts] = DAY_OF_MONTH.exec(text) ?? [];
  if (!matchedText) return undefined;
  const day = Number(dayTexts.find(Boolean));
  const remainder = removeFirst(text, matchedText);
  // chrono rejected this day in the month that the text names.
  if (
    findMonthIndex(
      text.slice(text.indexOf(matchedText) + matchedText.length).split(' ')[1] ?? '',
    ) >= 0
  )
    return { remainder };
  const date = (NEXT.test(matchedText) ? [1] : [0, 1, 2])
    .map((monthOffset) => new Date(now.getFullYear(), now.getMonth() + monthOffset, day))
    .find((candidate) => candidate.getDate() === day && candidate >= startOfDay(now));
  return { date, remainder };
};

export const MONTH_NAMES = [
  /jan(?:uary?)?|jänner/,
  /feb(?:ruary?)?/,
  /mar(?:ch)?|märz/,
  /apr(?:il)?/,
  /ma[yi]/,
  /jun[ei]?/,
  /jul[yi]?/,
  /aug(?:ust)?/,
  /sep(?:t|tember)?/,
  /o[ck]t(?:ober)?/,
  /nov(?:ember)?/,
  /de[cz](?:ember)?/,
].map((name) => compileWords(name));

/** Returns the zero-based month that `text` names, or -1. */
export function findMonthIndex(text: string): number {
  return MONTH_NAMES.findIndex((name) => name.test(text));
}

const EXTRACTORS = [
  extractNumericDate,
  extractLeapDay,
  extractMonthBoundary,
  extractChronoDate,
  extractDayOfMonth,
];

/** Finds one day in English or German text. A day without a year is its next occurrence. */
export function extractDate(text: string, options: ParseOptions): DateMatch {
  const rewrittenText = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  for (const extract of EXTRACTORS) {
    const match = extract(rewrittenText, options);
    if (match) return match;
  }
  return { remainder: text };
}
