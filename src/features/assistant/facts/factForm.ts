import type { CurrencyCode, Schemas } from '@/services/api';

import { DEFAULT_REMINDER_TIME } from '../intents/extractSchedule';
import type { Fact } from '../reminders/queries';

export const MAX_TITLE_LENGTH = 100;

export const DEFAULT_RECURRENCES: Record<Fact['kind'], Fact['recurrence']> = {
  birthday: 'yearly',
  document_expiry: 'none',
  bill_due: 'monthly',
  custom: 'none',
};

export type FactFormValues = ReturnType<typeof createFormValues>;

export function createFormValues(fact: Fact | undefined, defaultCurrency: CurrencyCode) {
  return {
    kind: fact?.kind ?? 'birthday',
    title: fact?.title ?? '',
    date: fact?.date ?? '',
    time: fact?.time ?? DEFAULT_REMINDER_TIME,
    recurrence: fact?.recurrence ?? DEFAULT_RECURRENCES.birthday,
    currency: fact?.amount?.currency ?? defaultCurrency,
    savedBillerId: fact?.savedBillerId ?? '',
  };
}

/** Drops the values of fields that the chosen kind does not show. */
export function createFactInput(
  values: FactFormValues,
  amountMinor: number | undefined,
): Schemas['FactInput'] {
  const { kind, date, time, recurrence, currency } = values;
  return {
    kind,
    title: values.title.trim(),
    date,
    recurrence,
    ...(kind === 'custom' && { time }),
    ...(kind === 'bill_due' && {
      amount: amountMinor ? { currency, amountMinor } : undefined,
      savedBillerId: values.savedBillerId || undefined,
    }),
  };
}
