import { BillsScreen } from '@/features/bills';

import { useUpcomingRemindersQuery } from './reminders/queries';

/** The Bills screen, with the next due date of each saved biller that a fact is tied to. */
export function BillsWithDueDatesScreen() {
  const dueDates: Record<string, string> = {};
  for (const { event, status } of useUpcomingRemindersQuery().data ?? []) {
    if (event.savedBillerId && status !== 'dismissed') dueDates[event.savedBillerId] ??= event.date;
  }
  return <BillsScreen dueDates={dueDates} />;
}
