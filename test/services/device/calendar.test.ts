import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from '@/services/device/calendar';

const mockCalendar = {
  id: 'personal',
  title: 'Personal',
  source: { name: 'Phone' },
  allowsModifications: true,
  isPrimary: true,
  createEvent: jest.fn(),
  listEvents: jest.fn(),
};

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: () => Promise.resolve(mockCalendar) },
  getCalendars: () =>
    Promise.resolve([
      { ...mockCalendar, id: 'holidays', allowsModifications: false },
      { ...mockCalendar, id: 'hidden', isVisible: false },
      { ...mockCalendar, id: 'work', isPrimary: false, source: null },
      mockCalendar,
    ]),
  getDefaultCalendarSync: jest.fn(() => mockCalendar),
  requestCalendarPermissions: jest.fn(),
}));

const event = {
  calendarId: 'personal',
  marker: 'tidewire://reminders?id=1',
  title: 'Passport',
  date: '2027-06-15',
};

test('reports a denied permission', async () => {
  jest
    .mocked(ExpoCalendar.requestCalendarPermissions)
    .mockResolvedValue({ granted: false } as ExpoCalendar.PermissionResponse);

  expect(await calendar.requestPermission()).toBe(false);
});

test('lists the visible, writable calendars, the default one first', async () => {
  expect(await calendar.listCalendars()).toMatchObject([{ id: 'personal' }, { id: 'work' }]);
});

test('lists a calendar without an account', async () => {
  expect(await calendar.listCalendars()).toContainEqual({
    id: 'work',
    title: 'Personal',
    accountName: '',
  });
});

test('lists the calendars if the lookup of the default one fails', async () => {
  jest.mocked(ExpoCalendar.getDefaultCalendarSync).mockImplementationOnce(() => {
    throw new Error('default calendar not found');
  });

  expect(await calendar.listCalendars()).toHaveLength(2);
});

test('creates an all-day event in UTC on Android and in local time on iOS', async () => {
  await calendar.createEvent(event);

  const expected =
    Platform.OS === 'android'
      ? {
          startDate: new Date('2027-06-15T00:00Z'),
          endDate: new Date('2027-06-16T00:00Z'),
          timeZone: 'UTC',
        }
      : { startDate: new Date(2027, 5, 15), endDate: new Date(2027, 5, 15, 23, 59, 59) };
  expect(mockCalendar.createEvent).toHaveBeenLastCalledWith(
    expect.objectContaining({ allDay: true, ...expected }),
  );
});

test('passes on a failure to create an event', async () => {
  mockCalendar.createEvent.mockRejectedValueOnce(new Error('access revoked'));

  await expect(calendar.createEvent(event)).rejects.toThrow('access revoked');
});

test('deletes only events that carry the marker', async () => {
  const events = [`Bring photos\n${event.marker}`, 'Lunch', null].map((notes) => ({
    notes,
    delete: jest.fn(),
  }));
  mockCalendar.listEvents.mockResolvedValue(events);

  await calendar.deleteEvent(event);

  expect(events.map((listedEvent) => listedEvent.delete.mock.calls.length)).toEqual([1, 0, 0]);
});

test('ignores a deletion from a calendar that no longer exists', async () => {
  await expect(calendar.deleteEvent({ ...event, calendarId: 'removed' })).resolves.toBeUndefined();
});
