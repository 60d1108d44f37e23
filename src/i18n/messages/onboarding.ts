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
      resendIn: 'Send a new code in {{duration}}',
      resent: 'Sent. Use the newest code.',
    },
    codeHelp: {
      title: 'Not getting a code?',
      phone:
        'Texts can take longer abroad. If your account has an e-mail address, you can sign in with that.',
      email:
        'Check your spam folder. If your account has a phone number, you can sign in with that.',
      lostPhone: 'Lost your phone? Support can freeze your account and sign the phone out.',
    },
    profile: {
      title: 'Tell us who you are',
      message: 'People see your name and handle when you send money or chat.',
      name: 'Full name',
      nameInvalid: 'Enter your name.',
      handle: 'Handle',
      handleHint: 'Friends find you by it. You can’t change it later.',
      handleInvalid: 'Use 3 to 20 letters (a–z), digits or _, starting with a letter.',
      country: 'Where you live',
    },
    pin: {
      createTitle: 'Choose a PIN',
      createMessage: 'It unlocks the app and confirms payments.',
      repeatTitle: 'Repeat your PIN',
      repeatMessage: 'Once more, to be sure.',
      mismatch: 'The PINs didn’t match. Start again.',
      verifyMessage: 'One last step to sign in on this phone.',
    },
    fingerprint: {
      message: 'Open Tidewire and confirm payments with one touch. Your PIN always works too.',
      message_faceId:
        'Open Tidewire and confirm payments with a glance. Your PIN always works too.',
      enable: 'Turn on fingerprint unlock',
      enable_faceId: 'Turn on Face ID',
      skip: 'Not now',
    },
  },
  de: {
    welcome: {
      tagline: 'Geld, Gespräche und Pakete über alle Grenzen.',
      channel: {
        phone: 'Telefon',
        email: 'E-Mail',
      },
      emailLabel: 'E-Mail-Adresse',
      submit: 'Code senden',
      expired: 'Deine Anmeldung ist abgelaufen. Fordere einen neuen Code an.',
      hint: {
        phone: 'Du erhältst einen Code per SMS.',
        email: 'Du erhältst einen Code per E-Mail.',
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
      resendIn: 'Erneut senden in {{duration}}',
      resent: 'Gesendet. Nutze den neuesten Code.',
    },
    codeHelp: {
      title: 'Kein Code angekommen?',
      phone:
        'Im Ausland brauchen SMS oft länger. Hat dein Konto eine E-Mail-Adresse, kannst du dich damit anmelden.',
      email:
        'Sieh im Spam-Ordner nach. Hat dein Konto eine Telefonnummer, kannst du dich damit anmelden.',
      lostPhone: 'Handy verloren? Der Support kann dein Konto sperren und das Handy abmelden.',
    },
    profile: {
      title: 'Sag uns, wer du bist',
      message: 'Andere sehen deinen Namen und Nutzernamen, wenn du Geld sendest oder chattest.',
      name: 'Vollständiger Name',
      nameInvalid: 'Gib deinen Namen ein.',
      handle: 'Nutzername',
      handleHint: 'So finden dich Freunde. Du kannst ihn später nicht ändern.',
      handleInvalid:
        'Nutze 3 bis 20 Buchstaben (a–z), Ziffern oder _, mit einem Buchstaben am Anfang.',
      country: 'Dein Wohnsitzland',
    },
    pin: {
      createTitle: 'Wähle eine PIN',
      createMessage: 'Mit ihr entsperrst du die App und bestätigst Zahlungen.',
      repeatTitle: 'Wiederhole deine PIN',
      repeatMessage: 'Noch einmal, zur Sicherheit.',
      mismatch: 'Die PINs stimmen nicht überein. Beginne von vorn.',
      verifyMessage: 'Der letzte Schritt zur Anmeldung auf diesem Handy.',
    },
    fingerprint: {
      message:
        'Öffne Tidewire und bestätige Zahlungen mit einer Berührung. Deine PIN funktioniert weiterhin.',
      message_faceId:
        'Öffne Tidewire und bestätige Zahlungen mit einem Blick. Deine PIN funktioniert weiterhin.',
      enable: 'Fingerabdruck aktivieren',
      enable_faceId: 'Face ID aktivieren',
      skip: 'Jetzt nicht',
    },
  },
});
