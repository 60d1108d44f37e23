import { defineMessages } from '../defineMessages';

export const parcels = defineMessages({
  en: {
    tracking_number_invalid:
      'This doesn’t look like a tracking number. Copy it from the store’s shipping e-mail.',
    parcel_already_added: 'You’ve already added a parcel with this number.',
    parcel_already_arrived: 'This parcel has reached the warehouse, so it can’t be changed.',
    parcel_already_accepted: 'You’ve already accepted this parcel.',
    parcel_limit_reached: 'You can expect up to {{maxParcelCount}} parcels. Remove one first.',
    parcel_destination_unsupported: 'We don’t deliver to this country.',
    parcel_tariff_changed: 'Our prices have just changed. Check them and confirm again.',
  },
  de: {
    tracking_number_invalid:
      'Das sieht nicht nach einer Sendungsnummer aus. Kopiere sie aus der Versand-E-Mail des Shops.',
    parcel_already_added: 'Ein Paket mit dieser Nummer hast du schon hinzugefügt.',
    parcel_already_arrived: 'Dieses Paket ist schon im Lager und lässt sich nicht mehr ändern.',
    parcel_already_accepted: 'Dieses Paket hast du schon angenommen.',
    parcel_limit_reached:
      'Du kannst bis zu {{maxParcelCount}} Pakete erwarten. Entferne erst eins.',
    parcel_destination_unsupported: 'In dieses Land liefern wir nicht.',
    parcel_tariff_changed: 'Unsere Preise haben sich gerade geändert. Prüfe und bestätige sie.',
  },
});
