import { defineMessages } from '../defineMessages';

export const statements = defineMessages({
  en: {
    statement_period_invalid: 'The period can’t end before it starts.',
    statement_too_large: 'That’s too many transactions for one file. Choose a shorter period.',
  },
  de: {
    statement_period_invalid: 'Der Zeitraum kann nicht vor seinem Beginn enden.',
    statement_too_large:
      'Das sind zu viele Buchungen für eine Datei. Wähle einen kürzeren Zeitraum.',
  },
});
