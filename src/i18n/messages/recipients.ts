import { defineMessages } from '../defineMessages';

export const recipients = defineMessages({
  en: {
    offline: 'You’re offline. Finding someone new needs a connection.',
    loadFailed: 'We couldn’t load your recent contacts.',
    search: 'Name, @handle or phone',
    recent: 'Recent',
    find: 'Find {{query}}',
    findHint: 'Look for this person on Tidewire',
    searchHint: 'Find someone by their full handle or phone number.',
    contacts: 'Choose from contacts',
    contactsDenied: 'Tidewire can’t open your contacts without permission.',
    contactWithoutNumber: 'That contact has no valid phone number.',
    chooseNumber: 'Which number?',
    scan: 'Scan a QR code',
    self: 'That’s you. Choose someone else.',
  },
  de: {
    offline: 'Du bist offline. Neue Personen findest du nur online.',
    loadFailed: 'Letzte Kontakte konnten nicht geladen werden.',
    search: 'Name, @Nutzer, Telefon',
    recent: 'Zuletzt',
    find: '{{query}} suchen',
    findHint: 'Bei Tidewire nachsehen',
    searchHint: 'Gib einen vollständigen Nutzernamen oder eine Telefonnummer ein.',
    contacts: 'Kontakt wählen',
    contactsDenied: 'Ohne Berechtigung kann Tidewire deine Kontakte nicht öffnen.',
    contactWithoutNumber: 'Dieser Kontakt hat keine gültige Telefonnummer.',
    chooseNumber: 'Welche Nummer?',
    scan: 'QR-Code scannen',
    self: 'Das bist du. Wähle jemand anderen.',
  },
});
