import { defineMessages } from '../defineMessages';

export const scanner = defineMessages({
  en: {
    deniedTitle: 'The camera is off',
    deniedMessage: 'Allow camera access in your phone’s settings to scan QR codes.',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
  },
  de: {
    deniedTitle: 'Die Kamera ist aus',
    deniedMessage:
      'Erlaube den Kamerazugriff in den Einstellungen deines Handys, um QR-Codes zu scannen.',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
  },
});
