import { defineMessages } from '../defineMessages';

export const moneyRequests = defineMessages({
  en: {
    money_request_paid: 'This request has already been paid.',
    money_request_expired: 'This request has expired.',
    money_request_closed: 'This request is no longer open.',
  },
  de: {
    money_request_paid: 'Diese Anfrage wurde schon bezahlt.',
    money_request_expired: 'Diese Anfrage ist abgelaufen.',
    money_request_closed: 'Diese Anfrage ist nicht mehr offen.',
  },
});
