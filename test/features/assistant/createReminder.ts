import type { Reminder } from '@/features/assistant/reminders/queries';

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'passport',
    event: { kind: 'document_expiry', title: 'Passport', date: '2099-06-15' },
    remindAt: '2099-05-16T07:00:00Z',
    status: 'scheduled',
    isScheduledOnDevice: false,
    ...overrides,
  };
}
