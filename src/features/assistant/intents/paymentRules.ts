import { extractDate } from './extractDate';
import { extractAmount, listCurrencies } from './extractMoney';
import type { IntentRule, ParseOptions } from './Intent';
import { collapseSpaces, compileWords, removeAll, removeFirst, trimWords } from './patterns';
import { PHONE_NUMBER } from './phoneNumber';
import { BILL, QUESTION } from './vocabulary';

const REQUEST_COMMAND = compileWords(
  // English
  /request/,
  /^i need(?=.*\d.* from )/,
  /^(?:ask|charge|bill|invoice|collect|split)/,
  /^get(?=.*\d.* from)/,
  /owes me/,
  /(?:should|needs to|has to|must|to) (?:pay|send|give) me/,
  // German
  /fordere?|(?:an|ein|zurück)?fordern|verlange?n?/,
  /^bitten?(?=.* um )/,
  /(?<= um .*)bitten/,
  /schuldet mir/,
  /ich (?:kriege?|bekomme)(?=.* von )/,
  /(?:soll|muss) mir/,
  /frage?(?=.* nach .*\d)/,
  /anfragen/,
  /(?:geld|zahlungs)an(?:frage|forderung)/,
);
const SEND_COMMAND = compileWords(
  // English
  /^(?:send|pay|transfer|wire|remit|give(?! me)|reimburse|repay|refund|move|tip|shoot)/,
  /make a (?:transfer|payment)|^i owe/,
  // German
  /(?:sende|schicke?|überweise?)n?|^(?:be)?zahle?|(?:be|zurück)?zahlen$/,
  /^gib(?! mir)/,
  /^ich schulde|^überweisung/,
);
/** A payment without a verb: "20 euros to Leo". */
const AMOUNT_AND_PREPOSITION = /^\S*\d\S* (?:\S+ )?(?:to|an|(from|von)) /i;
/** What remains after removing these words is the name of the person. */
const FILLER = compileWords(
  // English
  /to|from|with|for|back|some|money|cash|funds|payment|an?|of|me|my|over|now/,
  /today|tell|get|send|create|make|please|asap|right away|quickly|home|remind|that/,
  /he|she/,
  // German
  /nach hause|von|vom|bei|um|nach|geld|etwas|eine?|meine?[mnr]?|de[mr]|zurück|noch|jetzt/,
  /heute|mal|bitte|schnell|über|geben|schicken?|senden?|überweisen|zahlen/,
);
/** The words after "for", unless the amount follows them. */
const NOTE = compileWords(/(?:for|für|fürs|wegen|note:?|betreff:?) +([^\t]+)$/);
const ARTICLE = compileWords(/the|das|die|den/);
const MONEY = compileWords(
  /money|cash|payment|transfer|pay|request|geld\w*|überweis\w+|zahlungs\w+/,
);
/** Like a bill, these are paid on their own screens, not by a transfer to a person. */
const OTHER_PAYEE = compileWords(/loan|instal+ments?|parcel|package/, /kredit\w*|rate|paket/);
const MAX_NAME_WORD_COUNT = 3;

/** Removes a day after the name ("Leo tomorrow"), but not a first name such as "Sunday". */
function extractName(payeeText: string, options: ParseOptions): string {
  const name = collapseSpaces(removeAll(payeeText, FILLER).replace(/[?!,:.]/g, ' '));
  const [firstWord = '', ...laterWords] = name.split(' ');
  const { remainder } = extractDate(laterWords.join(' '), options);
  return collapseSpaces(`${firstWord} ${remainder}`);
}

/** "Send Leo 20 euros for pizza", "Leo owes me 15". */
export const parsePayment: IntentRule = (text, options) => {
  const shortForm = listCurrencies(text).length < 2 ? AMOUNT_AND_PREPOSITION.exec(text) : null;
  const isRequest = REQUEST_COMMAND.test(text) || shortForm?.[1] !== undefined;
  if (QUESTION.test(text) || !(isRequest || shortForm || SEND_COMMAND.test(text))) return undefined;

  const [phoneNumber] = PHONE_NUMBER.exec(text) ?? [];
  const { remainder, ...amount } = extractAmount(
    removeFirst(removeAll(text, isRequest ? REQUEST_COMMAND : SEND_COMMAND), PHONE_NUMBER),
    options.locale,
  );
  const [noteText = '', note = ''] = NOTE.exec(remainder) ?? [];
  const payeeText = remainder.replace(noteText, ' ').trim();
  const name = extractName(payeeText, options);
  const isPayment =
    amount.amountText !== undefined || amount.currency !== undefined || MONEY.test(text);
  const isPerson =
    !BILL.test(payeeText) &&
    !OTHER_PAYEE.test(payeeText) &&
    name.split(' ').length <= MAX_NAME_WORD_COUNT;
  if (!isPayment || !isPerson) return undefined;

  return {
    type: isRequest ? 'request_money' : 'send_money',
    recipient: phoneNumber ?? (name || undefined),
    note: trimWords(note, ARTICLE, FILLER) || undefined,
    ...amount,
  };
};
