import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import CakeIcon from 'lucide-react-native/icons/cake';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';

import type { Formatter } from '@/i18n/formatter';
import type { CurrencyCode } from '@/services/api';
import { type DateInput, getDayOffset, isInCurrentYear } from '@/utils/dates';

import type { Reminder, ReminderEvent } from './queries';

export const KIND_ICONS: Record<ReminderEvent['kind'], LucideIcon> = {
  birthday: CakeIcon,
  document_expiry: IdCardIcon,
  bill_due: ReceiptTextIcon,
  custom: BellIcon,
  instalment: LandmarkIcon,
};

/** An instalment has no title of its own. */
export function getEventTitle({ title }: { title: string }, t: TFunction): string {
  return title || t('reminders.instalment');
}

export function formatShortDay(date: DateInput, { formatDay, formatDate }: Formatter): string {
  if (Math.abs(getDayOffset(date)) <= 1) return formatDay(date);
  return formatDate(date, isInCurrentYear(date) ? 'dayMonth' : 'date');
}

/** Joins the day of an event with its time or amount. */
export function describeEvent(
  { date, time, amount }: Pick<ReminderEvent, 'date' | 'time' | 'amount'>,
  formatter: Formatter,
  dayText = formatShortDay(date, formatter),
): string {
  const dateText = time
    ? `${dayText}, ${formatter.formatDate(`${date}T${time}`, 'time')}`
    : dayText;
  return amount ? `${dateText} · ${formatter.formatMoney(amount)}` : dateText;
}

/** Says when a scheduled reminder fires, as a phrase in lower case. */
export function describeRemindAt(remindAt: string, t: TFunction, formatter: Formatter): string {
  const dayOffset = getDayOffset(remindAt);
  if (dayOffset > 1)
    return t('reminders.remindOn', { date: formatter.formatDate(remindAt, 'dayMonth') });
  return t(dayOffset === 1 ? 'reminders.remindTomorrow' : 'reminders.remindToday', {
    time: formatter.formatDate(remindAt, 'time'),
  });
}

export function describeReminder(
  { event, remindAt, status }: Reminder,
  t: TFunction,
  formatter: Formatter,
): string {
  const description = describeEvent(event, formatter);
  if (status === 'dismissed') return `${description} · ${t('reminders.dismissed')}`;
  const firesOnOtherDay =
    status === 'scheduled' &&
    getDayOffset(remindAt) >= 0 &&
    getDayOffset(remindAt) !== getDayOffset(event.date);
  return firesOnOtherDay
    ? `${description} · ${describeRemindAt(remindAt, t, formatter)}`
    : description;
}

export function getEventRoute({ factId, loanId }: ReminderEvent): string {
  return loanId ? `/loans/${loanId}` : `/personal-details/${factId}`;
}

/** Returns the screen on which a bill or an instalment is paid. */
export function getPaymentRoute(
  event: ReminderEvent,
  billerCurrency: CurrencyCode | undefined,
): string | undefined {
  const { kind, billerId, savedBillerId, amount } = event;
  if (kind === 'instalment') return getEventRoute(event);
  if (kind !== 'bill_due') return undefined;
  if (!billerId) return '/bills';
  const route = `/bills/${billerId}?savedBillerId=${savedBillerId}`;
  return amount && amount.currency === billerCurrency
    ? `${route}&amountMinor=${amount.amountMinor}`
    : route;
}
