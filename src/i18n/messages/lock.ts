import { defineMessages } from '../defineMessages';

export const lock = defineMessages({
  en: {
    title: 'Welcome back, {{name}}',
    prompt: 'Unlock Tidewire',
    touchSensor: 'Unlock with your fingerprint',
    usePin: 'Use PIN',
    finalAttempts_one: '{{count}} more wrong PIN signs you out.',
    finalAttempts_other: '{{count}} more wrong PINs sign you out.',
    signedOut: 'Too many wrong PINs. Please sign in again.',
    fingerprintsChanged:
      'The fingerprints on this phone have changed. Enter your PIN to use them again.',
  },
  de: {
    title: 'Willkommen zurück, {{name}}',
    prompt: 'Tidewire entsperren',
    touchSensor: 'Mit Fingerabdruck entsperren',
    usePin: 'PIN verwenden',
    finalAttempts_one: 'Noch {{count}} Versuch bis zur Abmeldung.',
    finalAttempts_other: 'Noch {{count}} Versuche bis zur Abmeldung.',
    signedOut: 'Zu viele falsche PINs. Bitte melde dich neu an.',
    fingerprintsChanged:
      'Die Fingerabdrücke auf diesem Handy wurden geändert. Gib deine PIN ein, um sie wieder zu nutzen.',
  },
});
