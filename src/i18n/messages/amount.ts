import { defineMessages } from '../defineMessages';

export const amount = defineMessages({
  en: {
    invalid: 'Enter the amount in digits.',
    ambiguous:
      'This could be two amounts. Use only digits, and “{{decimalSeparator}}” for decimals.',
    currency_mismatch: 'That amount isn’t in {{currency}}.',
    too_many_decimals: '{{currency}} has only {{decimalCount}} decimals.',
    no_decimals: '{{currency}} has no decimals.',
    too_large: 'That amount is too large.',
  },
  de: {
    invalid: 'Gib den Betrag in Ziffern ein.',
    ambiguous:
      'Das ist nicht eindeutig. Nutze nur Ziffern und „{{decimalSeparator}}“ für Nachkommastellen.',
    currency_mismatch: 'Dieser Betrag ist nicht in {{currency}}.',
    too_many_decimals: '{{currency}} hat nur {{decimalCount}} Nachkommastellen.',
    no_decimals: '{{currency}} hat keine Nachkommastellen.',
    too_large: 'Dieser Betrag ist zu hoch.',
  },
});
