import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  en: {
    tabs: {
      home: 'Home',
      wallet: 'Wallet',
      chats: 'Chats',
      calls: 'Calls',
      parcels: 'Parcels',
    },
    notFoundTitle: 'This link leads nowhere',
    notFoundMessage: 'It may be mistyped or out of date.',
    goHome: 'Go to Home',
    crashTitle: 'Something went wrong',
  },
  de: {
    tabs: {
      home: 'Start',
      wallet: 'Wallet',
      chats: 'Chats',
      calls: 'Anrufe',
      parcels: 'Pakete',
    },
    notFoundTitle: 'Dieser Link führt ins Leere',
    notFoundMessage: 'Vielleicht ist er fehlerhaft oder veraltet.',
    goHome: 'Zum Start',
    crashTitle: 'Etwas ist schiefgelaufen',
  },
});
