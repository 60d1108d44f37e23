import type { Schemas } from '../../../services/api/types';
import { extractAmount, listCurrencies, removeCurrencies } from './extractMoney';
import { extractPeriod, getCalendarPeriod } from './extractPeriod';
import { findCountryCode } from './findCountryCode';
import type { IntentRule } from './Intent';
import { compileWords, removeAll } from './patterns';
import { findPhoneNumber } from './phoneNumber';
import { extractSearch } from './vocabulary';

const BALANCE = compileWords(
  /balances?|funds|(?:can i|left to) spend|net worth|am i broke|how (?:much|many)(?: \S+){0,2} (?:do i (?:still )?(?:have|own|hold)|have i(?: got)?|i have|is left|left|is (?:there )?in)|(?:in|on) my (?:\S+ )?(?:wallet|account)|my (?:money|wallet|total)|(?:money|cash) left|(?:enough|any) money/,
  /\S*kontost(?:and|ände)|\S*guthaben|saldo|wie ?viele?(?: \S+){0,2} (?:habe?|besitze) ich|(?:auf|in) (?:dem|meinem|meiner) (?:\S*konto|wallet)|mein (?:geld|konto)|noch geld|übrig|pleite/,
);
const SPENDING = compileWords(
  /(?<!can i |left to )spen[dt]|cost me(?<=did .*)|spendings?|expenses?|expenditures?|outgoings|(?:did|have) i (?:pay|paid|sen[dt]|transfer(?:red)?)|money (?:go(?:ne|ing)?|went)|went out|breakdown|summary/,
  /ausgegeben|\S*ausgaben\w*|gebe ich(?=.* aus)|bezahlt|gezahlt|überwiesen|(?<=ich .*)(?:geschickt|gesendet)|verbraucht|geld (?:geblieben|hin)|ging(?=.* geld)|(?<=ging .*)drauf/,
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
  /exchange|fx|forex|conver(?:t|sion)|currency rates?|(?:wechsel|umrechnungs|devisen)kurse?|umrechnen|(?:um)?tauschen?|wechseln/,
);
const CURRENCY_PRICE = compileWords(
  /rates?|worth|value|price|trading|doing|how much is (?:an?|one|the)|\w*kurs|wert|steht|kostet|rechne/,
);
const ASKED_CURRENCY = /^(?:how (?:many|much)|wie ?viele?) $/i;
const CALL = compileWords(
  /call(?:s|ing)?|ring(?:ing)?|phon(?:e|ing)|dial(?:l?ing)?|minute|\w*anruf\w*|anzurufen|telefon\w+|\w*gespräche?|minuten\w*/,
);
const CALL_PRICE = compileWords(
  /rates?|costs?|prices?|pricing|charges?|tariffs?|how much|how (?:long|many minutes)|expensive|cheap|per minute|\w*koste[nt]|\w*preise?|\w*tarife?|\w*gebühr(?:en)?|teuer|zahle ich|wie ?viel|wie lange/,
);
const CALL_CREDIT = compileWords(
  /(?:call(?:ing)?|phone) (?:credit|balance)|(?:anruf|telefon|gesprächs)guthaben/,
);
const PARCEL = compileWords(
  /parcels?|packages?|shipments?|deliver(?:y|ies|ed)|(?:my|the)(?= (?:\S+ )?orders?)|orders|(?<!^)order|track(?:ing)?|shipp(?:ed|ing)|customs|warehouse|(?<=my .*)arriv\w+/,
  /\S*paket\w*|päckchen|sendung\w*|\w*liefer\w+|bestellung(?:en)?|zoll|angekommen/,
);
const PARCEL_FILLER = compileWords(
  /status|updates?|news|number|coming|come|stuck|held|cleared|reached|left|way|its|happened|eta|bleibt|kommt|kommen|steckt|hängt|unterwegs|verfolgen?|stand|neues|macht/,
);
const LOAN = compileWords(
  /loans?|instal+ments?|repay(?:ments?)?|emi|debt|borrowed|next payment|(?:do )?i (?:still )?owe|pay (?:back|off)|kredit(?!karte)\w*|darlehen\w*|(?:nächste|meine|die) rate|raten\w*|monatsrate|tilgung|rückzahlung|(?:zurück|ab)(?:be)?zahlen|schulden?/,
);

export const parseBalance: IntentRule = (text) =>
  BALANCE.test(text)
    ? { type: 'get_balance', currency: listCurrencies(text)[0]?.currency }
    : undefined;

export const parseSpending: IntentRule = (text, { now }) => {
  if (!SPENDING.test(text)) return undefined;
  const { period = getCalendarPeriod(now, 'months'), remainder } = extractPeriod(text, now, 'past');
  const [transactionType] = SPENDING_TYPES.find(([, pattern]) => pattern.test(text)) ?? [];
  return {
    type: 'get_spending',
    period,
    currency: listCurrencies(text)[0]?.currency,
    transactionType,
    search: transactionType ? undefined : extractSearch(removeCurrencies(remainder), SPENDING),
  };
};

export const parseExchangeRate: IntentRule = (text, { locale }) => {
  const [first, ...others] = listCurrencies(text);
  const second = others.find(({ currency }) => currency !== first?.currency);
  const { currency: amountCurrency, amountMinor } = extractAmount(text, locale);
  const asksForValue =
    amountMinor !== undefined &&
    /^(?:how much (?:is|are)|what(?:'s| is| are)|wie ?viel (?:ist|sind)|was sind)/i.test(text);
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

export const parseCallRate: IntentRule = (text) => {
  if (CALL_CREDIT.test(text)) return { type: 'get_call_rate' };
  if (!CALL_PRICE.test(text)) return undefined;
  const countryCode = findCountryCode(text);
  const isRateToCountry =
    countryCode !== undefined && /^(?:rates? (?:to|for)|tarife?) /i.test(text);
  if (!CALL.test(text) && !isRateToCountry) return undefined;
  return { type: 'get_call_rate', countryCode, phoneNumber: findPhoneNumber(text) };
};

export const parseParcelStatus: IntentRule = (text) =>
  PARCEL.test(text)
    ? { type: 'get_parcel_status', search: extractSearch(removeAll(text, PARCEL_FILLER), PARCEL) }
    : undefined;

export const parseNextInstalment: IntentRule = (text) =>
  LOAN.test(text) ? { type: 'get_next_instalment' } : undefined;
