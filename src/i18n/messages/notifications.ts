import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    channelName: 'Messages and updates',
    banner: 'Notification',
    dismiss: 'Dismiss notification',
    loadFailed: 'We couldn’t load your notification settings',
    denied: 'Notifications are off on this phone, so you may miss messages and calls.',
    allow: 'Allow',
    openSettings: 'Settings',
    unavailable: 'For now, messages and updates only appear while Tidewire is open.',
    privacy: 'Your lock screen never shows the text of a message or the amount of a payment.',
    amounts: { payments: 'Sent you {{amount}}', requests: 'Requests {{amount}}' },
    kinds: {
      messages: { title: 'Messages', hint: 'Except muted chats', fallback: 'New message' },
      payments: {
        title: 'Payments',
        hint: 'Money in and payment results',
        fallback: 'There’s an update on a payment',
      },
      requests: {
        title: 'Money requests',
        hint: 'New and declined requests',
        fallback: 'Answered your request',
      },
      calls: { title: 'Calls', hint: 'Incoming and missed calls', fallback: 'Called you' },
      reminders: {
        title: 'Reminders',
        hint: 'Birthdays, bills and documents',
        fallback: 'You have a reminder',
      },
      parcels: {
        title: 'Parcels',
        hint: 'Each step of a delivery',
        fallback: 'There’s an update on your parcel',
      },
      security: {
        title: 'Security',
        hint: 'Always on, to protect you',
        fallback: 'Check the recent activity on your account',
      },
    },
  },
  de: {
    title: 'Mitteilungen',
    channelName: 'Nachrichten und Neuigkeiten',
    banner: 'Mitteilung',
    dismiss: 'Mitteilung schließen',
    loadFailed: 'Wir konnten deine Einstellungen nicht laden',
    denied:
      'Mitteilungen sind auf diesem Handy aus. So kannst du Nachrichten und Anrufe verpassen.',
    allow: 'Erlauben',
    openSettings: 'Ändern',
    unavailable: 'Nachrichten und Neuigkeiten erscheinen zurzeit nur, wenn Tidewire geöffnet ist.',
    privacy:
      'Dein Sperrbildschirm zeigt nie den Text einer Nachricht oder den Betrag einer Zahlung.',
    amounts: { payments: 'Hat dir {{amount}} gesendet', requests: 'Bittet um {{amount}}' },
    kinds: {
      messages: {
        title: 'Nachrichten',
        hint: 'Außer in stummen Chats',
        fallback: 'Neue Nachricht',
      },
      payments: {
        title: 'Zahlungen',
        hint: 'Eingänge und Ergebnisse',
        fallback: 'Es gibt Neues zu einer Zahlung',
      },
      requests: {
        title: 'Geldanfragen',
        hint: 'Neue und abgelehnte',
        fallback: 'Hat auf deine Anfrage geantwortet',
      },
      calls: { title: 'Anrufe', hint: 'Eingehende und verpasste', fallback: 'Hat dich angerufen' },
      reminders: {
        title: 'Erinnerungen',
        hint: 'Geburtstage und Fristen',
        fallback: 'Du hast eine Erinnerung',
      },
      parcels: {
        title: 'Pakete',
        hint: 'Jeder Schritt der Lieferung',
        fallback: 'Es gibt Neues zu deinem Paket',
      },
      security: {
        title: 'Sicherheit',
        hint: 'Zu deinem Schutz immer an',
        fallback: 'Prüfe die letzten Aktivitäten in deinem Konto',
      },
    },
  },
});
