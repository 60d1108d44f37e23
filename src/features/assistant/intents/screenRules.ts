import { parseTask } from './implicitRules';
import type { IntentRule, ScreenName } from './Intent';
import { compileWords, findValue } from './patterns';
import { BILL, QUESTION } from './vocabulary';

const REMINDER_CHANGE = compileWords(
  // English
  /^(?:delete|remove|cancel|change|edit|move) (?:\S+ ){0,3}reminders?/,
  /^(?:don'?t|do not|stop) remind(?:ing)?/,
  // German
  /^(?:lösch|entfern|änder|verschieb)e? (?:\S+ ){0,3}\S*erinnerung(?:en)?/,
  /erinnerung(?:en)? (?:löschen|entfernen|ändern|verschieben)|erinnere mich nicht/,
);
const SCREENS: [ScreenName, RegExp][] = [
  [
    'freeze',
    compileWords(
      // English
      /hacked|fraud|scam(?:med)?|(?:freeze|block|lock) (?:my |the )?(?:account|wallet)/,
      /(?:lost|stole|stolen) my (?:phone|money)|(?:phone|money) (?:\S+ ){0,2}stolen/,
      // German
      /gehackt|betrug|konto (?:sperren|einfrieren)|sperre mein konto/,
      /(?:handy|telefon|geld) (?:\S+ )?(?:verloren|gestohlen|geklaut)/,
    ),
  ],
  ['pin', compileWords(/pin|password|passwort/)],
  ['statement', compileWords(/statements?|kontoausz(?:ug|üge)/)],
  ['usAddress', compileWords(/(?:us|american|shipping) address|suite (?:code|number)|us-adresse/)],
  [
    'transactions',
    compileWords(
      // English
      /(?:did|have) i (?:receive|earn|top|withdraw)\w*/,
      /(?:get|got|received?) (?:my|the) money\??$/,
      /(?:last|latest|recent|my) (?:transactions|transfers)\??$|salary/,
      // German
      /(?:letzten?|meine) (?:umsätze|überweisungen)\??$|geld angekommen|gehalt/,
    ),
  ],
  [
    'topUp',
    compileWords(
      // English
      /top[ -]?up(?!.* (?:credit|phone))|deposit|add (?:money|funds)/,
      // German
      /(?<!(?:telefonguthaben|handy) )aufladen|einzahlen/,
    ),
  ],
  [
    'transferFees',
    compileWords(
      /does it cost to (?:send|transfer) money|(?:the|your|transfer) fees\??$/,
      /kostet (?:eine überweisung|es,? geld)|(?:die|eure) gebühren\??$/,
    ),
  ],
  ['cashOut', compileWords(/cash[ -]?out|withdraw(?:al)?|abheben|auszahlen/)],
  [
    'loans',
    compileWords(
      /borrow|(?:need|get|take|take out|apply for) a loan/,
      /leihen|kredit (?:aufnehmen|beantragen)|brauche einen kredit/,
    ),
  ],
];
const PAY_COMMAND = compileWords(/^pay|^(?:be)?zahle|(?:be)?zahlen$/);

/** "Delete my passport reminder", which must not be read as a new reminder or fact. */
export const parseReminderChange: IntentRule = (text) =>
  REMINDER_CHANGE.test(text) ? { type: 'open_screen', screen: 'reminders' } : undefined;

/** "Top up", "I lost my phone": requests that another screen handles. With a day, it is a task. */
export const parseScreenRequest: IntentRule = (text, options) => {
  const isBillPayment = PAY_COMMAND.test(text) && BILL.test(text) && !QUESTION.test(text);
  const screen = isBillPayment ? 'bills' : findValue(text, SCREENS);
  if (!screen) return undefined;
  return parseTask(text, options) ?? { type: 'open_screen', screen };
};
