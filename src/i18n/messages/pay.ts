import { defineMessages } from '../defineMessages';

export const pay = defineMessages({
  en: {
    title: 'Pay',
    hint: 'Point the camera at a Tidewire QR code.',
    unknownCode: 'That isn’t a Tidewire code.',
  },
  de: {
    title: 'Bezahlen',
    hint: 'Richte die Kamera auf einen Tidewire-QR-Code.',
    unknownCode: 'Das ist kein Tidewire-Code.',
  },
});
