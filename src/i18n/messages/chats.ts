import { defineMessages } from '../defineMessages';

export const chats = defineMessages({
  en: {
    search: 'Search chats and messages',
    newChat: 'New chat',
    messages: 'Messages',
    draft: 'Draft: {{text}}',
    sending: 'Sending: {{text}}',
    notSent: 'Not sent: {{text}}',
    unknownSender: 'Unknown sender · {{text}}',
    emptyTitle: 'No chats yet',
    emptyMessage: 'Start a chat to message, call or ask a friend for money.',
    noMatchTitle: 'Nothing found',
    noMatchMessage: 'Try another name or word.',
    searchOffline: 'Messages can be searched once you’re online.',
    loadFailed: 'We couldn’t load your chats',
  },
  de: {
    search: 'Chats durchsuchen',
    newChat: 'Neuer Chat',
    messages: 'Nachrichten',
    draft: 'Entwurf: {{text}}',
    sending: 'Wird gesendet: {{text}}',
    notSent: 'Nicht gesendet: {{text}}',
    unknownSender: 'Unbekannt · {{text}}',
    emptyTitle: 'Noch keine Chats',
    emptyMessage: 'Starte einen Chat, um zu schreiben, anzurufen oder Geld anzufordern.',
    noMatchTitle: 'Nichts gefunden',
    noMatchMessage: 'Versuche einen anderen Namen oder Begriff.',
    searchOffline: 'Nachrichten kannst du durchsuchen, sobald du online bist.',
    loadFailed: 'Deine Chats konnten nicht geladen werden',
  },
});
