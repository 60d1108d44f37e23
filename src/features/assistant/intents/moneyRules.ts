import type { Schemas } from '@/services/api';
import { extractAmount, listCurrencies, removeCurrencies } from './extractMoney';
import { extractPeriod, getCalendarPeriod } from './extractPeriod';
import type { IntentRule } from './Intent';
import { compileWords, findValue } from './patterns';
import { extractSearch } from './vocabulary';

const BALANCE = compileWords(
  // English
  /balances?|funds|(?:can i|left to) spend|net worth|am i broke/,
  /how (?:much|many)(?: \S+){0,2} (?:do i (?:still )?(?:have|own|hold)|have i|i have)/,
  /how (?:much|many)(?: \S+){0,2} (?:is left|left|is (?:there )?in)/,
  /(?:in|on) my (?:\S+ )?(?:wallet|account)/,
  /my (?:money|wallet|total)|(?:money|cash) left|(?:enough|any) money/,
  // German
  /\S*kontost(?:and|ände)|\S*guthaben|saldo/,
  /wie ?viele?(?: \S+){0,2} (?:habe?|besitze) ich/,
  /(?:auf|in) (?:dem|meinem|meiner) (?:\S*konto|wallet)/,
  /mein (?:geld|konto)|noch geld|übrig|pleite/,
);
const SPENDING = compileWords(
  // English
  /(?<!can i |left to )spen[dt]/,
  /cost me(?<=did .*)/,
  /spendings?|expenses?|expenditures?|outgoings/,
  /(?:did|have) i (?:pay|paid|sen[dt]|transfer(?:red)?)/,
  /money (?:go(?:ne|ing)?|went)|went out|breakdown|summary/,
  // German
  /ausgegeben|\S*ausgaben\w*/,
  /gebe ich(?=.* aus)/,
  /bezahlt|gezahlt|überwiesen/,
  /(?<=ich .*)(?:geschickt|gesendet)/,
  /verbraucht|geld (?:geblieben|hin)/,
  /ging(?=.* geld)/,
  /(?<=ging .*)drauf/,
);
const SPENDING_TYPES: [Schemas['TransactionType'], RegExp][] = [
  ['bill', compileWords(/bills?|rechnungen/)],
  [
    'purchase',
    compileWords(/shopping|shops?|stores?|purchases?|einkäufe|einkaufen|geschäften|läden/),
  ],
  [
    'transfer_out',
    compileWords(/transfers?|sen[dt] (?:back )?home(?! to)|überweisungen|nach hause/),
  ],
  [
    'call_credit',
    compileWords(/(?:phone )?calls|call credit|calling|anrufe|telefonate|telefonieren/),
  ],
  ['forwarding_fee', compileWords(/parcels?|shipping|forwarding|pakete|versand/)],
  ['loan_repayment', compileWords(/loans?|instal+ments|kredite?|raten/)],
];
const EXCHANGE = compileWords(
  // English
  /exchange|fx|forex|conver(?:t|sion)|currency rates?/,
  // German
  /(?:wechsel|umrechnungs|devisen)kurse?/,
  /umrechnen|(?:um)?tauschen?|wechseln/,
);
const CURRENCY_PRICE = compileWords(
  // English
  /rates?|worth|value|price|trading|doing|how much is (?:an?|one|the)/,
  // German
  /\w*kurs|wert|steht|kostet|rechne/,
);
const VALUE_QUESTION =
  /^(?:how much (?:is|are)|what(?:'s| is| are)|wie ?viel (?:ist|sind)|was sind)/i;
const ASKED_CURRENCY = /^(?:how (?:many|much)|wie ?viele?) $/i;

/** "How many yen do I have?" */
export const parseBalance: IntentRule = (text) =>
  BALANCE.test(text)
    ? { type: 'get_balance', currency: listCurrencies(text)[0]?.currency }
    : undefined;

/** "What did I spend on bills last month?" */
export const parseSpending: IntentRule = (text, { now }) => {
  if (!SPENDING.test(text)) return undefined;
  const { period = getCalendarPeriod(now, 'months'), remainder } = extractPeriod(text, now, 'past');
  const transactionType = findValue(text, SPENDING_TYPES);
  return {
    type: 'get_spending',
    period,
    currency: listCurrencies(text)[0]?.currency,
    transactionType,
    search: transactionType ? undefined : extractSearch(removeCurrencies(remainder), SPENDING),
  };
};

/** "100 euros in pesos", "Wie steht der Dollar?" */
export const parseExchangeRate: IntentRule = (text, { locale }) => {
  const [first, ...others] = listCurrencies(text);
  const second = others.find(({ currency }) => currency !== first?.currency);
  const { currency: amountCurrency, amountMinor } = extractAmount(text, locale);
  const asksForValue = amountMinor !== undefined && VALUE_QUESTION.test(text);
  if (!(second || asksForValue || EXCHANGE.test(text) || (first && CURRENCY_PRICE.test(text))))
    return undefined;

  // In "how many pesos for 100 euros", the second currency is the one that is converted.
  const isReversed =
    first &&
    second &&
    (amountMinor
      ? amountCurrency === second.currency
      : ASKED_CURRENCY.test(text.slice(0, first.index)));
  const [source, target] = isReversed ? [second, first] : [first, second];
  return {
    type: 'get_exchange_rate',
    sourceCurrency: source?.currency,
    targetCurrency: target?.currency,
    amountMinor,
  };
};
