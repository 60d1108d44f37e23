import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const DATE_STYLES = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { dateStyle: 'medium', timeStyle: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A Date, epoch milliseconds, or ISO 8601 text. A date without a time is a local calendar day. */
export type DateInput = Date | number | string;

const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

export function formatDate(input: DateInput, style: DateStyle, locale: string): string {
  // A formatter keeps the time zone of its creation, so the key includes the current offset.
  const key = `${locale} ${style} ${new Date().getTimezoneOffset()}`;
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
  formatsByKey.set(key, format);
  return format.format(parseDate(input));
}

/** Returns 0 for today, -1 for yesterday and 1 for tomorrow. */
export function getDayOffset(input: DateInput): number {
  return differenceInCalendarDays(parseDate(input), new Date());
}

export function isInCurrentYear(input: DateInput): boolean {
  return parseDate(input).getFullYear() === new Date().getFullYear();
}
