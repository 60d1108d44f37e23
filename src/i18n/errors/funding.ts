import { defineMessages } from '../defineMessages';

export const funding = defineMessages({
  en: {
    provider_declined: 'The payment was declined. Your balance is as it was before.',
    provider_cancelled: 'This was cancelled. Your balance is as it was before.',
    provider_expired: 'The code expired before it was used. Your balance is as it was before.',
    payment_not_cancellable: 'It’s too late to cancel this payment.',
    method_declined: 'We couldn’t link it. {{reason}}',
    method_not_active: 'This card or wallet can’t be used any more. Choose another.',
    method_limit_reached: 'You can link up to {{maxCount}} cards and wallets. Remove one first.',
    country_not_supported: 'Top up and Cash out aren’t offered in this country.',
    channel_not_offered: 'This method isn’t offered in this country.',
    daily_limit_exceeded: 'That’s over today’s limit. You have {{remaining}} left.',
    funding_fee_changed: 'The fee has changed. Check the new figures and confirm again.',
    bank_account_invalid: 'These bank details aren’t valid. Check them and try again.',
    biller_inactive: 'This provider no longer takes payments through Tidewire.',
    bill_field_invalid: 'The provider didn’t accept these details. Check them and try again.',
    bill_amount_out_of_range: 'Enter an amount from {{min}} to {{max}}.',
    saved_biller_limit_reached: 'You can save up to {{maxCount}} bills. Remove one first.',
  },
  de: {
    provider_declined: 'Die Zahlung wurde abgelehnt. Dein Guthaben ist wie zuvor.',
    provider_cancelled: 'Der Vorgang wurde storniert. Dein Guthaben ist wie zuvor.',
    provider_expired: 'Der Code ist ungenutzt abgelaufen. Dein Guthaben ist wie zuvor.',
    payment_not_cancellable: 'Diese Zahlung lässt sich nicht mehr stornieren.',
    method_declined: 'Das Verknüpfen hat nicht geklappt. {{reason}}',
    method_not_active: 'Dieses Zahlungsmittel ist nicht mehr nutzbar. Wähle ein anderes.',
    method_limit_reached:
      'Du kannst bis zu {{maxCount}} Zahlungsmittel verknüpfen. Entferne zuerst eines.',
    country_not_supported: 'Aufladen und Auszahlen gibt es in diesem Land nicht.',
    channel_not_offered: 'Diese Methode gibt es in diesem Land nicht.',
    daily_limit_exceeded: 'Das liegt über dem Tageslimit. Dir bleiben {{remaining}}.',
    funding_fee_changed:
      'Die Gebühr hat sich geändert. Prüfe die neuen Beträge und bestätige erneut.',
    bank_account_invalid: 'Diese Bankverbindung ist ungültig. Prüfe sie und versuche es erneut.',
    biller_inactive: 'Dieser Anbieter nimmt keine Zahlungen über Tidewire mehr an.',
    bill_field_invalid:
      'Der Anbieter akzeptiert diese Angaben nicht. Prüfe sie und versuche es erneut.',
    bill_amount_out_of_range: 'Gib einen Betrag von {{min}} bis {{max}} ein.',
    saved_biller_limit_reached:
      'Du kannst bis zu {{maxCount}} Rechnungen speichern. Entferne zuerst eine.',
  },
});
