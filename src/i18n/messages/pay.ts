import { defineMessages } from '../defineMessages';

export const pay = defineMessages({
  en: {
    title: 'Pay',
    storeTitle: 'Pay in store',
    hint: 'Scan the Tidewire code of a shop or a friend.',
    enterCode: 'Enter a shop code',
    code: 'Shop code',
    codeHint: 'Ask at the till for the shop’s 8-digit Tidewire code.',
    codeIncomplete: 'Enter the 8 digits',
    amount: 'Amount in {{currency}}',
    setByShop: 'The shop has set this amount.',
    payAmount: 'Pay {{amount}}',
    reviewTitle: 'Pay {{name}}',
    price: 'Price',
  },
  de: {
    title: 'Bezahlen',
    storeTitle: 'Im Geschäft zahlen',
    hint: 'Scanne den Tidewire-Code eines Geschäfts oder Kontakts.',
    enterCode: 'Händlercode eingeben',
    code: 'Händlercode',
    codeHint: 'Frag an der Kasse nach dem 8-stelligen Tidewire-Code.',
    codeIncomplete: 'Gib die 8 Ziffern ein',
    amount: 'Betrag in {{currency}}',
    setByShop: 'Das Geschäft hat diesen Betrag festgelegt.',
    payAmount: '{{amount}} zahlen',
    reviewTitle: 'An {{name}} zahlen',
    price: 'Preis',
  },
});
