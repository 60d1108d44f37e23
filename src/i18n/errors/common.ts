import { defineMessages } from '../defineMessages';

export const common = defineMessages({
  en: {
    network_unreachable: 'We can’t reach Tidewire. Check your connection and try again.',
    request_timeout: 'The connection timed out. Check your signal and try again.',
    invalid_request: 'Something in this form isn’t right. Check it and try again.',
    unauthenticated: 'You’ve been signed out. Sign in again to continue.',
    forbidden: 'You don’t have permission to do this.',
    not_found: 'We couldn’t find this. It may have been removed.',
    request_too_large: 'That’s too large to send.',
    rate_limited: 'Too many attempts. Try again in {{retryAfterSeconds}}.',
    feature_unavailable: 'This isn’t available at the moment.',
    service_unavailable: 'Tidewire is busy right now. Try again in a moment.',
    internal_error: 'Something went wrong on our side. Try again in a moment.',
  },
  de: {
    network_unreachable:
      'Tidewire ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    request_timeout:
      'Die Verbindung hat zu lange gedauert. Prüfe deinen Empfang und versuche es erneut.',
    invalid_request: 'Eine Angabe stimmt nicht. Prüfe sie und versuche es erneut.',
    unauthenticated: 'Du wurdest abgemeldet. Melde dich erneut an.',
    forbidden: 'Dafür fehlt dir die Berechtigung.',
    not_found: 'Das haben wir nicht gefunden. Vielleicht wurde es entfernt.',
    request_too_large: 'Das ist zu groß zum Senden.',
    rate_limited: 'Zu viele Versuche. Versuche es in {{retryAfterSeconds}} erneut.',
    feature_unavailable: 'Das ist zurzeit nicht verfügbar.',
    service_unavailable: 'Tidewire ist gerade ausgelastet. Versuche es gleich noch einmal.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Versuche es gleich noch einmal.',
  },
});
