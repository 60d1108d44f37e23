import { defineMessages } from '../defineMessages';

export const merchants = defineMessages({
  en: {
    qr_code_malformed: 'That isn’t a payment code, or it’s damaged. Ask for the shop code instead.',
    qr_code_other_network:
      'That code is for another payment network. Ask for the shop’s Tidewire code.',
    qr_code_expired: 'That code has expired. Ask the shop for a new one.',
    qr_code_already_paid: 'That code has already been paid.',
    merchant_not_found: 'We can’t find a shop with that code.',
    merchant_suspended: 'This shop can’t take Tidewire payments right now.',
  },
  de: {
    qr_code_malformed:
      'Das ist kein Zahlungscode, oder er ist beschädigt. Frag nach dem Händlercode.',
    qr_code_other_network:
      'Der Code gehört zu einem anderen Zahlungsnetz. Frag nach dem Tidewire-Code.',
    qr_code_expired: 'Der Code ist abgelaufen. Bitte das Geschäft um einen neuen.',
    qr_code_already_paid: 'Dieser Code wurde schon bezahlt.',
    merchant_not_found: 'Wir finden kein Geschäft mit diesem Code.',
    merchant_suspended: 'Dieses Geschäft kann gerade keine Tidewire-Zahlungen annehmen.',
  },
});
