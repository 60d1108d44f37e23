import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import { formatIsoDate } from '@/utils/isoDates';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Inclusive calendar days, as YYYY-MM-DD. */
export type Period = { firstDate: string; lastDate: string };

function createPeriod(firstDate: Date, lastDate: Date): Period {
  return { firstDate: formatIsoDate(firstDate), lastDate: formatIsoDate(lastDate) };
}

export function getPresetPeriod(preset: PeriodPreset, today: Date): Period {
  const lastYear = today.getFullYear() - 1;
  switch (preset) {
    case 'thisMonth':
      return createPeriod(startOfMonth(today), today);
    case 'lastMonth':
      return createPeriod(startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1)));
    case 'thisYear':
      return createPeriod(startOfYear(today), today);
    case 'lastYear':
      return { firstDate: `${lastYear}-01-01`, lastDate: `${lastYear}-12-31` };
  }
}

/** Returns the month that is `monthOffset` months before `today`, as YYYY-MM. */
export function getEarlierMonth(today: Date, monthOffset: number): string {
  return formatIsoDate(subMonths(today, monthOffset)).slice(0, 'YYYY-MM'.length);
}
