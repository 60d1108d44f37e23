import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode } from '@/services/api';
import { getDayOffset, isInCurrentYear } from '@/utils/dates';

const MAX_DAYS_WITHOUT_YEAR = 180;

function needsYear(date: string): boolean {
  return !isInCurrentYear(date) && Math.abs(getDayOffset(date)) > MAX_DAYS_WITHOUT_YEAR;
}

export function useLoanFormatter(currency: CurrencyCode) {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal, formatDate } = useFormatter();
  return {
    formatMinor: (amountMinor: number) => formatMoney({ currency, amountMinor }),
    formatPercent: (percent: string) => t('loans.percent', { value: formatDecimal(percent) }),
    formatLoanDate: (date: string) => formatDate(date, needsYear(date) ? 'date' : 'dayMonth'),
  };
}
