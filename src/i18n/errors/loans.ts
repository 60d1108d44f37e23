import { defineMessages } from '../defineMessages';

export const loans = defineMessages({
  en: {
    loan_offer_changed: 'This offer has changed. Check the new terms before you apply.',
    loan_below_minimum: 'The smallest loan is {{minimum}}.',
    loan_limit_exceeded: 'You can borrow up to {{available}}.',
    loan_term_too_long: 'Choose a shorter term for this amount.',
    loan_count_exceeded: 'You can have up to {{maxCount}} loans at a time.',
    loan_overdue: 'Pay your late instalment before you borrow again.',
    loan_already_decided: 'This application is no longer open.',
    loan_not_repayable: 'There’s nothing to repay on this loan.',
    loan_payoff_mismatch: 'Paying this loan off now costs {{payoff}}. Check the amount again.',
  },
  de: {
    loan_offer_changed:
      'Das Angebot hat sich geändert. Prüfe vor dem Antrag die neuen Konditionen.',
    loan_below_minimum: 'Der kleinste Kredit beträgt {{minimum}}.',
    loan_limit_exceeded: 'Du kannst bis zu {{available}} leihen.',
    loan_term_too_long: 'Wähle für diesen Betrag eine kürzere Laufzeit.',
    loan_count_exceeded: 'Du kannst höchstens {{maxCount}} Kredite gleichzeitig haben.',
    loan_overdue: 'Zahle deine überfällige Rate, bevor du wieder Geld leihst.',
    loan_already_decided: 'Dieser Antrag ist nicht mehr offen.',
    loan_not_repayable: 'Für diesen Kredit ist nichts zurückzuzahlen.',
    loan_payoff_mismatch: 'Die Ablösung kostet jetzt {{payoff}}. Prüfe den Betrag noch einmal.',
  },
});
