import { defineMessages } from '../defineMessages';

export const payments = defineMessages({
  en: {
    review: 'Review',
    enterAmount: 'Enter an amount',
    fee: 'Fee',
    feeIncluded: 'Fee, included',
    conversionFeeIncluded: 'Conversion fee, included',
    free: 'Free',
    rate: 'Rate',
    payFrom: 'Pay from',
    blockedTitle: 'Payments are blocked offline',
    blockedMessage: 'You can pay again as soon as you’re connected.',
    balancesAsOf: 'Balances as of {{time}}',
    unresolved: 'We’re still checking your last payment.',
    viewStatus: 'View',
    checkingTitle: 'Checking your payment',
    checkingMessage:
      'The connection dropped before we got an answer. Don’t pay again: we’ll show the result as soon as we have it.',
    failedTitle: 'The payment didn’t go through',
    failedMessage: 'No money left your wallet.',
  },
  de: {
    review: 'Prüfen',
    enterAmount: 'Betrag eingeben',
    fee: 'Gebühr',
    feeIncluded: 'Gebühr, enthalten',
    conversionFeeIncluded: 'Umtauschgebühr, enthalten',
    free: 'Kostenlos',
    rate: 'Kurs',
    payFrom: 'Bezahlen mit',
    blockedTitle: 'Offline sind Zahlungen gesperrt',
    blockedMessage: 'Du kannst wieder bezahlen, sobald du verbunden bist.',
    balancesAsOf: 'Guthaben, Stand {{time}}',
    unresolved: 'Wir prüfen noch deine letzte Zahlung.',
    viewStatus: 'Ansehen',
    checkingTitle: 'Zahlung wird geprüft',
    checkingMessage:
      'Die Verbindung brach vor der Antwort ab. Zahle nicht erneut: Wir zeigen das Ergebnis, sobald es vorliegt.',
    failedTitle: 'Die Zahlung wurde nicht ausgeführt',
    failedMessage: 'Es wurde kein Geld abgebucht.',
  },
});
