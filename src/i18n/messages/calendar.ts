import { defineMessages } from '../defineMessages';

export const calendar = defineMessages({
  en: {
    title: 'Calendar',
    add: 'Add to calendar',
    added: 'In your calendar',
    allow: 'Allow',
    noAccess: 'No access to your calendar',
    switch: 'Use my calendar',
    explanation:
      'Your birthdays, documents, bills, instalments and other dates appear as events. Tidewire updates and removes only the events that it added.',
    target: 'Add events to',
    disconnect: 'Remove events',
    disconnectTitle: 'Stop using your calendar?',
    disconnectMessage:
      'Upcoming events that Tidewire added will be removed. Your reminders stay in the app.',
    problems: {
      denied: 'Calendar access is off, so your reminders stay in the app.',
      noCalendar: 'This phone has no calendar to add events to, so your reminders stay in the app.',
      failed: 'We couldn’t update your calendar. Your reminders stay in the app.',
    },
  },
  de: {
    title: 'Kalender',
    add: 'In den Kalender',
    added: 'Im Kalender',
    allow: 'Erlauben',
    noAccess: 'Kein Zugriff auf deinen Kalender',
    switch: 'Kalender nutzen',
    explanation:
      'Deine Geburtstage, Dokumente, Rechnungen, Raten und anderen Termine erscheinen im Kalender. Tidewire ändert und entfernt nur eigene Einträge.',
    target: 'Eintragen in',
    disconnect: 'Einträge entfernen',
    disconnectTitle: 'Kalender nicht mehr nutzen?',
    disconnectMessage:
      'Die kommenden Einträge von Tidewire werden entfernt. Deine Erinnerungen bleiben in der App.',
    problems: {
      denied: 'Ohne Kalenderzugriff bleiben deine Erinnerungen in der App.',
      noCalendar:
        'Auf diesem Handy gibt es keinen Kalender zum Eintragen. Deine Erinnerungen bleiben in der App.',
      failed:
        'Wir konnten deinen Kalender nicht aktualisieren. Deine Erinnerungen bleiben in der App.',
    },
  },
});
