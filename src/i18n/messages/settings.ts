import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Tidewire?',
    signOutMessage: 'This erases your data from this phone. Your money stays in your account.',
  },
  de: {
    title: 'Einstellungen',
    signOut: 'Abmelden',
    signOutTitle: 'Von Tidewire abmelden?',
    signOutMessage:
      'Deine Daten werden von diesem Handy gelöscht. Dein Geld bleibt auf deinem Konto.',
  },
});
