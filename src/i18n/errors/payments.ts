import { defineMessages } from '../defineMessages';

export const payments = defineMessages({
  en: {
    insufficient_funds: 'Insufficient funds',
    account_frozen: 'Your account is frozen, so payments are paused.',
    amount_too_large: 'That amount is too large.',
    amount_too_small: 'That amount is too small to convert.',
    rate_unavailable: 'We have no current rate for these currencies. Try again later.',
    rate_changed: 'The rate has moved. Check the new figures and confirm again.',
    quote_expired: 'That rate has expired. Check the new figures and confirm again.',
    quote_used: 'That rate was already used. Check the new figures and confirm again.',
    quote_mismatch: 'The amount has changed. Check the new figures and confirm again.',
    idempotency_key_reused: 'This payment clashes with an earlier one. Check your transactions.',
    payment_in_progress: 'Your last payment isn’t finished yet. Wait for its result first.',
    payment_cancelled: 'The payment didn’t reach us in time.',
    self_transfer: 'That’s you. Use Exchange to move money between your balances.',
  },
  de: {
    insufficient_funds: 'Guthaben reicht nicht aus',
    account_frozen: 'Dein Konto ist gesperrt, daher sind Zahlungen pausiert.',
    amount_too_large: 'Dieser Betrag ist zu hoch.',
    amount_too_small: 'Dieser Betrag ist zu klein zum Umrechnen.',
    rate_unavailable: 'Für diese Währungen fehlt ein aktueller Kurs. Versuche es später erneut.',
    rate_changed: 'Der Kurs hat sich geändert. Prüfe die neuen Beträge und bestätige erneut.',
    quote_expired: 'Der Kurs ist abgelaufen. Prüfe die neuen Beträge und bestätige erneut.',
    quote_used: 'Dieser Kurs wurde schon verwendet. Prüfe die neuen Beträge und bestätige erneut.',
    quote_mismatch: 'Der Betrag hat sich geändert. Prüfe die neuen Beträge und bestätige erneut.',
    idempotency_key_reused:
      'Diese Zahlung überschneidet sich mit einer früheren. Prüfe deine Umsätze.',
    payment_in_progress: 'Deine letzte Zahlung läuft noch. Warte zuerst auf das Ergebnis.',
    payment_cancelled: 'Die Zahlung hat uns nicht rechtzeitig erreicht.',
    self_transfer: 'Das bist du. Nutze „Tauschen“, um Geld zwischen deinen Guthaben zu bewegen.',
  },
});
