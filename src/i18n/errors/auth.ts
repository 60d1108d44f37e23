import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  en: {
    destination_invalid: 'Check the phone number or e-mail address.',
    code_delivery_failed: 'We couldn’t send the code. Try again in a moment.',
    code_incorrect: 'That code isn’t right. Attempts left: {{remainingAttemptCount}}.',
    code_expired: 'That code is no longer valid. Ask for a new one.',
    handle_taken: 'That handle is taken. Try another.',
    account_exists: 'You already have an account. Sign in again to open it.',
    pin_too_weak: 'That PIN is too easy to guess. Choose another.',
    pin_incorrect: 'Wrong PIN. Attempts left: {{remainingAttemptCount}}.',
    pin_locked: 'Too many wrong PINs. Try again in {{retryAfterSeconds}}.',
    payment_authorization_required: 'Confirm with your PIN or fingerprint.',
    signature_invalid: 'We couldn’t confirm your fingerprint. Use your PIN.',
    user_not_found: 'Nobody on Tidewire has that handle or number.',
  },
  de: {
    destination_invalid: 'Prüfe die Telefonnummer oder E-Mail-Adresse.',
    code_delivery_failed: 'Wir konnten den Code nicht senden. Versuche es gleich noch einmal.',
    code_incorrect: 'Der Code stimmt nicht. Verbleibende Versuche: {{remainingAttemptCount}}.',
    code_expired: 'Der Code ist nicht mehr gültig. Fordere einen neuen an.',
    handle_taken: 'Dieser Nutzername ist vergeben. Wähle einen anderen.',
    account_exists: 'Du hast bereits ein Konto. Melde dich erneut an.',
    pin_too_weak: 'Diese PIN ist zu leicht zu erraten. Wähle eine andere.',
    pin_incorrect: 'Falsche PIN. Verbleibende Versuche: {{remainingAttemptCount}}.',
    pin_locked: 'Zu viele falsche PINs. Versuche es in {{retryAfterSeconds}} erneut.',
    payment_authorization_required: 'Bestätige mit PIN oder Fingerabdruck.',
    signature_invalid: 'Dein Fingerabdruck konnte nicht bestätigt werden. Nutze deine PIN.',
    user_not_found: 'Niemand bei Tidewire hat diesen Nutzernamen oder diese Nummer.',
  },
});
