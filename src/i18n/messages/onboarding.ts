import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    welcome: {
      tagline: 'Your money, people and parcels, across every border.',
      channel: {
        phone: 'Phone',
        email: 'E-mail',
      },
      emailLabel: 'E-mail address',
      submit: 'Send me a code',
      expired: 'Your sign-in timed out. Ask for a new code.',
      hint: {
        phone: 'We’ll text you a 6-digit code.',
        email: 'We’ll e-mail you a 6-digit code.',
      },
      invalid: {
        phone: 'Check the number and its country code.',
        email: 'Enter an address like name@example.com.',
      },
      unavailable: {
        phone: 'Sign-in by phone is unavailable. Use your e-mail.',
        email: 'Sign-in by e-mail is unavailable. Use your phone.',
      },
    },
    code: {
      title: 'Enter your code',
      sentTo: 'We sent it to {{destination}}.',
      resend: 'Send a new code',
      resendIn: 'New code in {{duration}}',
      resent: 'We sent a new code',
    },
    profile: {
      title: 'Tell us who you are',
      message: 'People see your name and handle when you send money or chat.',
      name: 'Full name',
      nameInvalid: 'Enter your name, in up to 60 characters.',
      handle: 'Handle',
      handleHint: 'Friends find you by your handle.',
      handleInvalid: 'Use 3 to 20 letters (a–z), digits or _, starting with a letter.',
      country: 'Where you live',
    },
    pin: {
      createTitle: 'Choose a PIN',
      createMessage: 'Six digits that unlock the app and confirm payments.',
      repeatTitle: 'Repeat your PIN',
      repeatMessage: 'Once more, to be sure.',
      mismatch: 'The PINs didn’t match. Choose one again.',
      verifyMessage: 'This phone is new to us, so we need your PIN as well.',
    },
    fingerprint: {
      title: 'Unlock with your fingerprint',
      message: 'Open Tidewire and confirm payments with one touch. Your PIN always works too.',
      enable: 'Turn on fingerprint unlock',
      skip: 'Not now',
    },
  },
  de: {
    welcome: {
      tagline: 'Dein Geld, deine Liebsten und Pakete, über jede Grenze.',
      channel: {
        phone: 'Telefon',
        email: 'E-Mail',
      },
      emailLabel: 'E-Mail-Adresse',
      submit: 'Code senden',
      expired: 'Deine Anmeldung ist abgelaufen. Fordere einen neuen Code an.',
      hint: {
        phone: 'Wir senden dir einen 6-stelligen Code per SMS.',
        email: 'Wir senden dir einen 6-stelligen Code per E-Mail.',
      },
      invalid: {
        phone: 'Prüfe die Nummer und die Ländervorwahl.',
        email: 'Gib eine Adresse wie name@example.com ein.',
      },
      unavailable: {
        phone: 'Die Anmeldung per Telefon ist nicht verfügbar. Nutze deine E-Mail.',
        email: 'Die Anmeldung per E-Mail ist nicht verfügbar. Nutze dein Telefon.',
      },
    },
    code: {
      title: 'Gib deinen Code ein',
      sentTo: 'Wir haben ihn an {{destination}} gesendet.',
      resend: 'Neuen Code senden',
      resendIn: 'Neuer Code in {{duration}}',
      resent: 'Wir haben einen neuen Code gesendet',
    },
    profile: {
      title: 'Sag uns, wer du bist',
      message: 'Andere sehen deinen Namen und Nutzernamen, wenn du Geld sendest oder chattest.',
      name: 'Vollständiger Name',
      nameInvalid: 'Gib deinen Namen mit höchstens 60 Zeichen ein.',
      handle: 'Nutzername',
      handleHint: 'Freunde finden dich über deinen Nutzernamen.',
      handleInvalid:
        'Nutze 3 bis 20 Buchstaben (a–z), Ziffern oder _, mit einem Buchstaben am Anfang.',
      country: 'Dein Wohnsitzland',
    },
    pin: {
      createTitle: 'Wähle eine PIN',
      createMessage: 'Sechs Ziffern, die die App entsperren und Zahlungen bestätigen.',
      repeatTitle: 'Wiederhole deine PIN',
      repeatMessage: 'Noch einmal, zur Sicherheit.',
      mismatch: 'Die PINs stimmen nicht überein. Wähle erneut.',
      verifyMessage: 'Dieses Handy ist neu für uns, daher brauchen wir auch deine PIN.',
    },
    fingerprint: {
      title: 'Mit Fingerabdruck entsperren',
      message:
        'Öffne Tidewire und bestätige Zahlungen mit einer Berührung. Deine PIN funktioniert weiterhin.',
      enable: 'Fingerabdruck aktivieren',
      skip: 'Jetzt nicht',
    },
  },
});
