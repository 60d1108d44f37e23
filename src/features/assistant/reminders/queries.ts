import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';
import { getDayOffset } from '@/utils/dates';

export type Fact = Schemas['Fact'];
export type Reminder = Schemas['Reminder'];
export type ReminderEvent = Schemas['ReminderEvent'];

export const remindersQuery = queryOptions({
  queryKey: ['reminders', 'list'],
  queryFn: async () => (await callApi((api) => api.GET('/reminders'))).items,
  ...persistedQueryOptions,
});

export const factsQuery = queryOptions({
  queryKey: ['reminders', 'facts'],
  queryFn: async () => (await callApi((api) => api.GET('/facts'))).items,
  ...persistedQueryOptions,
});

/** Keeps the reminders of coming events, and those that were snoozed past their event. */
export function selectUpcoming(reminders: Reminder[]): Reminder[] {
  return reminders.filter(
    ({ event, status }) => status === 'scheduled' || getDayOffset(event.date) >= 0,
  );
}

export function useUpcomingRemindersQuery() {
  // The result depends on the date, and only an inline selector runs again for unchanged data.
  return useQuery({ ...remindersQuery, select: (reminders) => selectUpcoming(reminders) });
}

async function refetchReminders(): Promise<void> {
  await Promise.all(
    ['reminders', 'assistant'].map((key) => queryClient.invalidateQueries({ queryKey: [key] })),
  );
}

export async function saveFact(factId: string, body: Schemas['FactInput']): Promise<Fact> {
  const fact = await callApi((api) =>
    api.PUT('/facts/{factId}', { params: { path: { factId } }, body }),
  );
  await refetchReminders();
  return fact;
}

export function useDeleteFactMutation() {
  return useMutation({
    mutationFn: (factId: string) =>
      callApi((api) => api.DELETE('/facts/{factId}', { params: { path: { factId } } })),
    onSuccess: refetchReminders,
  });
}

/** Dismisses a reminder, or snoozes it for a duration. */
export function useReminderActionMutation(reminderId: string) {
  const params = { path: { reminderId } };
  return useMutation({
    mutationFn: (action: 'dismiss' | Schemas['SnoozeDuration']) =>
      callApi((api) =>
        action === 'dismiss'
          ? api.POST('/reminders/{reminderId}/dismiss', { params })
          : api.POST('/reminders/{reminderId}/snooze', { params, body: { duration: action } }),
      ),
    onSuccess: refetchReminders,
  });
}
