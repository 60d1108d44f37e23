import { defineMessages } from '../defineMessages';

export const pinReset = defineMessages({
  en: {
    forgot: 'Forgot PIN?',
    title: 'Reset PIN',
    code: {
      title: 'Let’s set a new PIN',
      message: 'First, we’ll send you a 6-digit code.',
      phone: 'Text me a code',
      email: 'E-mail me a code',
    },
    method: {
      title: 'Confirm it’s you',
      message: 'One more check keeps your money safe, even if someone steals your SIM.',
      recoveryCode: 'Use recovery code',
      staff: 'Ask support',
      immediate: 'Works at once',
      delayed: 'Works after a waiting period',
    },
    recoveryCode: {
      title: 'Enter your recovery code',
      message: 'It’s the 16 characters that you wrote down.',
      invalid: 'A recovery code has 16 letters and digits.',
    },
    staff: {
      title: 'Support can reset it',
      message:
        'Our team checks that it’s you. For your safety, the new PIN only works after a waiting period. We’ll tell you when.',
      submit: 'Request a reset',
      sentTitle: 'Now contact support',
      sentMessage: 'Give them this reference within 7 days. Note it down: we can’t show it again.',
      reference: 'Reference',
      delay: 'Your new PIN works {{duration}} after approval. Then sign in again.',
    },
    pending: {
      header: 'PIN reset',
      requestedBanner: 'A reset of your PIN was requested.',
      approvedBanner: 'Your PIN will be reset on {{time}}.',
      review: 'Review',
      title: 'Did you ask for a new PIN?',
      message: 'If not, cancel the reset now: someone else may be reading your texts or e-mail.',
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
      title: 'Lege eine neue PIN fest',
      message: 'Zuerst senden wir dir einen Bestätigungscode.',
      phone: 'Code per SMS',
      email: 'Code per E-Mail',
    },
    method: {
      title: 'Bist du es wirklich?',
      message: 'Eine zweite Prüfung schützt dein Geld, auch wenn jemand deine SIM stiehlt.',
      recoveryCode: 'Notfallcode verwenden',
      staff: 'Support fragen',
      immediate: 'Gilt sofort',
      delayed: 'Mit Wartezeit',
    },
    recoveryCode: {
      title: 'Dein Notfallcode',
      message: 'Gib die 16 Zeichen ein, die du dir notiert hast.',
      invalid: 'Ein Notfallcode hat 16 Buchstaben und Ziffern.',
    },
    staff: {
      title: 'Der Support kann helfen',
      message:
        'Unser Team prüft, ob du es bist. Zu deiner Sicherheit gilt die neue PIN erst nach einer Wartezeit. Wir sagen dir Bescheid.',
      submit: 'Neue PIN beantragen',
      sentTitle: 'Melde dich beim Support',
      sentMessage: 'Nenne ihm binnen 7 Tagen diese Referenz. Wir zeigen sie nur einmal.',
      reference: 'Referenz',
      delay: 'Deine neue PIN gilt {{duration}} nach der Genehmigung. Melde dich dann neu an.',
    },
    pending: {
      header: 'Neue PIN',
      requestedBanner: 'Eine neue PIN wurde beantragt.',
      approvedBanner: 'Deine PIN wird am {{time}} zurückgesetzt.',
      review: 'Prüfen',
      title: 'Hast du eine neue PIN beantragt?',
      message: 'Wenn nicht, storniere den Antrag: Vielleicht liest jemand deine SMS oder Mails.',
      device: 'Gerät',
      requested: 'Beantragt',
      effective: 'Gilt ab',
      notApproved: 'Noch nicht genehmigt',
      cancel: 'Antrag stornieren',
      noneTitle: 'Kein offener Antrag',
      noneMessage:
        'Deine PIN bleibt, wie sie ist. Wenn jemand deine SMS oder Mails lesen kann, ändere die Nummer oder Adresse.',
      checkContacts: 'Kontaktdaten prüfen',
    },
  },
});
