import { defineMessages } from '../defineMessages';

export const closure = defineMessages({
  en: {
    title: 'Close account',
    loadFailed: 'We couldn’t check your account',
    blockedTitle: 'A few things first',
    blockedMessage: 'Settle these, then close your account.',
    blockedCount_one: '{{count}} thing to settle first',
    blockedCount_other: '{{count}} things to settle first',
    blockers: {
      balance: {
        title: '{{amount}} in your wallet',
        action: 'Cash it out or send it',
      },
      call_credit: {
        title: '{{amount}} call credit',
        action: 'Tap to move it to your wallet',
      },
      loan: {
        title: 'An open loan',
        action: 'Repay it, or wait for our decision',
      },
      pending_payment: {
        title: 'A pending payment of {{amount}}',
        action: 'Wait until it has finished',
      },
      parcel: {
        title: 'A parcel on its way',
        action: 'Wait for its delivery',
      },
      call: {
        title: 'A call in progress',
        action: 'End it first',
      },
      debt: {
        title: '{{amount}} owed after a chargeback',
        action: 'Contact Tidewire support',
      },
      freeze: {
        title: 'Your account is frozen',
        action: 'It must be unfrozen first',
      },
    },
    readyTitle: 'Leave Tidewire?',
    readyMessage:
      'We erase your profile, messages, files, cards, addresses and reminders. Payment amounts stay in our books, without your name. This can’t be undone.',
    saveStatement: 'Save a statement first',
    submit: 'Close my account',
    confirmMessage: 'Enter your PIN to close your account for good.',
    done: 'Your account is closed',
    closedUser: 'Closed account',
    closedPeerNotice: 'This person has left Tidewire.',
  },
  de: {
    title: 'Konto schließen',
    loadFailed: 'Dein Konto konnte nicht geprüft werden',
    blockedTitle: 'Vorher ist noch etwas offen',
    blockedMessage: 'Du kannst dein Konto schließen, sobald das erledigt ist.',
    blockedCount_one: 'Noch {{count}} Punkt offen',
    blockedCount_other: 'Noch {{count}} Punkte offen',
    blockers: {
      balance: {
        title: '{{amount}} in deinem Wallet',
        action: 'Zahle es aus oder sende es',
      },
      call_credit: {
        title: '{{amount}} Telefonguthaben',
        action: 'Tippe, um es ins Wallet zu buchen',
      },
      loan: {
        title: 'Ein offener Kredit',
        action: 'Zahle ihn zurück oder warte den Bescheid ab',
      },
      pending_payment: {
        title: 'Offene Zahlung über {{amount}}',
        action: 'Warte, bis sie abgeschlossen ist',
      },
      parcel: {
        title: 'Ein Paket ist unterwegs',
        action: 'Warte auf die Zustellung',
      },
      call: {
        title: 'Ein laufender Anruf',
        action: 'Beende ihn zuerst',
      },
      debt: {
        title: '{{amount}} offen nach Rückbuchung',
        action: 'Wende dich an den Support',
      },
      freeze: {
        title: 'Dein Konto ist gesperrt',
        action: 'Es muss erst entsperrt werden',
      },
    },
    readyTitle: 'Tidewire verlassen?',
    readyMessage:
      'Wir löschen Profil, Nachrichten, Dateien, Karten, Adressen und Erinnerungen. Zahlungsbeträge bleiben ohne deinen Namen in unseren Büchern. Das ist endgültig.',
    saveStatement: 'Vorher Kontoauszug sichern',
    submit: 'Mein Konto schließen',
    confirmMessage: 'Gib deine PIN ein, um dein Konto endgültig zu schließen.',
    done: 'Dein Konto ist geschlossen',
    closedUser: 'Geschlossenes Konto',
    closedPeerNotice: 'Diese Person hat Tidewire verlassen.',
  },
});
