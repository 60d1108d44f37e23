import { isExists } from 'date-fns/isExists';

import { formatIsoDate } from '@/utils/isoDates';

import { findMonthIndex } from './extractDate';
import { compileWords, removeFirst } from './patterns';

/** "For June 2031" is excluded: it names the subject of a reminder, not its date. */
const MONTH_AND_YEAR = compileWords(
  /(?<!for |für )(?:in |im )?(?:([a-zß-ž]+) |(0?[1-9]|1[0-2])[./])(\d{4})/,
);
const DAY_AND_OPTIONAL_MONTH = /^(?:on |am )?(?:the )?(\D*?) ?(\d{1,2})(?:st|nd|rd|th|\.)?(\D*)$/i;

/**
 * Combines the month and year in `title` ("Passport expires in June 2031") with the day in `answer`
 * ("the 15th"). Returns undefined unless both are present. `date` is undefined for 31 June.
 */
export function completeDate(
  title: string,
  answer: string,
): { title: string; date?: string } | undefined {
  const [monthText, monthName = '', monthNumber, yearText] = MONTH_AND_YEAR.exec(title) ?? [];
  const [, prefix = '', dayText, suffix = ''] = DAY_AND_OPTIONAL_MONTH.exec(answer) ?? [];
  const monthIndex = monthNumber ? Number(monthNumber) - 1 : findMonthIndex(monthName);
  if (!monthText || !dayText || monthIndex < 0) return undefined;
  const otherWords = prefix + suffix;
  if (otherWords !== '' && findMonthIndex(otherWords) !== monthIndex) return undefined;

  const [year, day] = [Number(yearText), Number(dayText)];
  if (!isExists(year, monthIndex, day)) return { title };
  return {
    title: removeFirst(title, monthText),
    date: formatIsoDate(new Date(year, monthIndex, day)),
  };
}
