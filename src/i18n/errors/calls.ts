import { defineMessages } from '../defineMessages';

export const calls = defineMessages({
  en: {
    call_not_ringing: 'This call has ended or was answered on another device.',
    call_rate_not_found: 'We can’t call this destination yet.',
    call_credit_insufficient: 'You need credit for at least one minute.',
    call_currency_mismatch: 'Call credit can’t be bought in this currency right now.',
    phone_link_required: 'Link your number first, so that people see who is calling.',
  },
  de: {
    call_not_ringing: 'Dieser Anruf ist beendet oder wurde auf einem anderen Gerät angenommen.',
    call_rate_not_found: 'Dieses Ziel können wir noch nicht anrufen.',
    call_credit_insufficient: 'Du brauchst Guthaben für mindestens eine Minute.',
    call_currency_mismatch: 'In dieser Währung gibt es gerade kein Telefonguthaben.',
    phone_link_required: 'Verknüpfe zuerst deine Nummer, damit man sieht, wer anruft.',
  },
});
