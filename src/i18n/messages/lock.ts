import { defineMessages } from '../defineMessages';

export const lock = defineMessages({
  en: {
    title: 'Welcome back, {{name}}',
    prompt: 'Unlock Tidewire',
    touchSensor: 'Unlock with your fingerprint',
    usePin: 'Use PIN',
    fingerprintsChanged:
      'The fingerprints on this phone have changed. Enter your PIN to use them again.',
  },
  de: {
    title: 'Willkommen zurück, {{name}}',
    prompt: 'Tidewire entsperren',
    touchSensor: 'Mit Fingerabdruck entsperren',
    usePin: 'PIN verwenden',
    fingerprintsChanged:
      'Die Fingerabdrücke auf diesem Handy wurden geändert. Gib deine PIN ein, um sie wieder zu nutzen.',
  },
});
