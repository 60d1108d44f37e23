import { defineMessages } from '../defineMessages';

export const lock = defineMessages({
  en: {
    title: 'Welcome back, {{name}}',
    titleWithoutName: 'Welcome back',
    prompt: 'Unlock Tidewire',
    biometricUnlock: 'Unlock with your fingerprint',
    biometricUnlock_faceId: 'Unlock with Face ID',
    usePin: 'Use PIN',
    finalAttempts_one: '{{count}} attempt left before you’re signed out.',
    finalAttempts_other: '{{count}} attempts left before you’re signed out.',
    signedOut: 'Too many wrong PINs. Please sign in again.',
    fingerprintsChanged:
      'The fingerprints on this phone have changed. Enter your PIN to use them again.',
    fingerprintsChanged_faceId:
      'Face ID has changed on this phone. Enter your PIN to use it again.',
  },
  de: {
    title: 'Willkommen zurück, {{name}}',
    titleWithoutName: 'Willkommen zurück',
    prompt: 'Tidewire entsperren',
    biometricUnlock: 'Mit Fingerabdruck entsperren',
    biometricUnlock_faceId: 'Mit Face ID entsperren',
    usePin: 'PIN verwenden',
    finalAttempts_one: 'Noch {{count}} Versuch bis zur Abmeldung.',
    finalAttempts_other: 'Noch {{count}} Versuche bis zur Abmeldung.',
    signedOut: 'Zu viele falsche PINs. Bitte melde dich neu an.',
    fingerprintsChanged:
      'Die Fingerabdrücke wurden geändert. Gib deine PIN ein, um sie wieder zu nutzen.',
    fingerprintsChanged_faceId:
      'Face ID wurde geändert. Gib deine PIN ein, um Face ID wieder zu nutzen.',
  },
});
