import { defineMessages } from '../defineMessages';

export const blocks = defineMessages({
  en: {
    title: 'Blocked users',
    block: 'Block',
    unblock: 'Unblock',
    accept: 'Accept',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      'They won’t be able to message or call you, ask you for money or add you to groups.',
    blockedNotice: 'You’ve blocked {{name}}.',
    unknownTitle: 'Unknown sender',
    unknownMessage:
      'You haven’t chatted with @{{handle}} before. Only send money to people you know.',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'To block someone, open the chat and tap their name.',
    loadFailed: 'We couldn’t load this list',
  },
  de: {
    title: 'Blockiert',
    block: 'Blockieren',
    unblock: 'Freigeben',
    accept: 'Annehmen',
    confirmTitle: '{{name}} blockieren?',
    confirmMessage:
      'Die Person kann dir nicht mehr schreiben, dich nicht anrufen, kein Geld anfordern und dich keiner Gruppe hinzufügen.',
    blockedNotice: 'Du hast {{name}} blockiert.',
    unknownTitle: 'Unbekannter Absender',
    unknownMessage:
      'Du hattest noch keinen Kontakt mit @{{handle}}. Sende Geld nur an Personen, die du kennst.',
    emptyTitle: 'Niemand ist blockiert',
    emptyMessage: 'Um jemanden zu blockieren, öffne den Chat und tippe auf den Namen.',
    loadFailed: 'Die Liste konnte nicht geladen werden',
  },
});
