import { defineMessages } from '../defineMessages';

export const pinReset = defineMessages({
  en: {
    forgot: 'Forgot PIN?',
    title: 'Reset PIN',
    code: {
      title: 'Let’s get you back in',
      message: 'First, choose where we send a 6-digit code.',
      phone: 'Text me a code',
      email: 'E-mail me a code',
    },
    method: {
      title: 'Confirm it’s you',
      message: 'A 6-digit code alone can’t reset your PIN, so nobody can do it with a stolen SIM.',
      recoveryCode: 'Use recovery code',
      staff: 'Ask support',
      immediate: 'Works at once',
      delayed: 'Has a safety waiting period',
    },
    recoveryCode: {
      title: 'Enter your recovery code',
      hint: 'The 16 characters that you wrote down.',
      invalid: 'A recovery code has 16 letters and digits.',
    },
    staff: {
      title: 'Support can reset it',
      message:
        'Our team checks that it’s you. Your new PIN then starts after a waiting period, in which we alert your devices, phone and e-mail.',
      submit: 'Request a reset',
      sentTitle: 'Request sent',
      sentMessage: 'Note this reference and give it to Tidewire support within 7 days.',
      reference: 'Reference',
      delay: 'Your new PIN works {{duration}} after approval. Then sign in again.',
    },
    pending: {
      header: 'PIN reset',
      requestedBanner: 'A reset of your PIN was requested.',
      approvedBanner: 'Your PIN will be reset on {{time}}.',
      review: 'Review',
      title: 'Did you ask for a new PIN?',
      message: 'If not, cancel it now: someone else may be reading your texts or e-mail.',
      device: 'Device',
      requested: 'Requested',
      effective: 'Takes effect',
      notApproved: 'Not approved yet',
      cancel: 'Cancel the reset',
      noneTitle: 'No reset is pending',
      noneMessage:
        'Your PIN stays as it is. If another person can read your texts or e-mail, change the number or address.',
      checkContacts: 'Check phone and e-mail',
    },
  },
  de: {
    forgot: 'PIN vergessen?',
    title: 'PIN zurücksetzen',
    code: {
      title: 'Wir helfen dir zurück ins Konto',
      message: 'Wähle zuerst, wohin wir einen 6-stelligen Code senden.',
      phone: 'Code per SMS',
      email: 'Code per E-Mail',
    },
    method: {
      title: 'Bist du es wirklich?',
      message:
        'Ein 6-stelliger Code allein reicht nicht, damit eine gestohlene SIM niemandem nützt.',
      recoveryCode: 'Notfallcode verwenden',
      staff: 'Support fragen',
      immediate: 'Gilt sofort',
      delayed: 'Mit Wartezeit',
    },
    recoveryCode: {
      title: 'Gib deinen Notfallcode ein',
      hint: 'Die 16 Zeichen, die du dir notiert hast.',
      invalid: 'Ein Notfallcode hat 16 Buchstaben und Ziffern.',
    },
    staff: {
      title: 'Der Support kann helfen',
      message:
        'Unser Team prüft, ob du es bist. Deine neue PIN gilt nach einer Wartezeit, in der wir dich auf allen Wegen informieren.',
      submit: 'Neue PIN beantragen',
      sentTitle: 'Antrag gesendet',
      sentMessage:
        'Notiere diese Referenz und nenne sie dem Tidewire-Support innerhalb von 7 Tagen.',
      reference: 'Referenz',
      delay: 'Deine neue PIN gilt {{duration}} nach der Genehmigung. Melde dich dann neu an.',
    },
    pending: {
      header: 'Neue PIN',
      requestedBanner: 'Eine neue PIN wurde beantragt.',
      approvedBanner: 'Deine PIN wird am {{time}} zurückgesetzt.',
      review: 'Prüfen',
      title: 'Hast du eine neue PIN beantragt?',
      message: 'Wenn nicht, brich jetzt ab: Vielleicht liest jemand deine SMS oder E-Mails.',
      device: 'Gerät',
      requested: 'Beantragt',
      effective: 'Gilt ab',
      notApproved: 'Noch nicht genehmigt',
      cancel: 'Antrag abbrechen',
      noneTitle: 'Kein offener Antrag',
      noneMessage:
        'Deine PIN bleibt, wie sie ist. Wenn jemand deine SMS oder E-Mails lesen kann, ändere die Nummer oder Adresse.',
      checkContacts: 'Kontaktdaten prüfen',
    },
  },
});
