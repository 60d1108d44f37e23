import { findCountryCode } from './findCountryCode';
import type { IntentRule } from './Intent';
import { compileWords, removeAll } from './patterns';
import { findPhoneNumber } from './phoneNumber';
import { extractSearch } from './vocabulary';

const CALL = compileWords(
  // English
  /call(?:s|ing)?|ring(?:ing)?|phon(?:e|ing)|dial(?:l?ing)?|minute/,
  // German
  /\w*anruf\w*|anzurufen|telefon\w+|\w*gespräche?|minuten\w*/,
);
const CALL_PRICE = compileWords(
  // English
  /rates?|costs?|prices?|pricing|charges?|tariffs?|how much/,
  /how (?:long|many minutes)|expensive|cheap|per minute/,
  // German
  /\w*koste[nt]|\w*preise?|\w*tarife?|\w*gebühr(?:en)?|teuer|zahle ich/,
  /wie ?viel|wie lange/,
);
const CALL_CREDIT = compileWords(
  /(?:call(?:ing)?|phone) (?:credit|balance)|(?:anruf|telefon|gesprächs)guthaben/,
);
const PARCEL = compileWords(
  // English
  /parcels?|packages?|shipments?|deliver(?:y|ies|ed)/,
  /(?:my|the)(?= (?:\S+ )?orders?)/,
  /orders/,
  /(?<!^)order/,
  /track(?:ing)?|shipp(?:ed|ing)|customs|warehouse/,
  /(?<=my .*)arriv\w+/,
  // German
  /\S*paket\w*|päckchen|sendung\w*|\w*liefer\w+|bestellung(?:en)?|zoll/,
  /angekommen/,
);
/** Words about a parcel that do not identify one. */
const PARCEL_FILLER = compileWords(
  /status|updates?|news|number|coming|come|stuck|held|cleared|reached|left|way|its|happened|eta/,
  /bleibt|kommt|kommen|steckt|hängt|unterwegs|verfolgen?|stand|neues|macht/,
);
const LOAN = compileWords(
  // English
  /loans?|instal+ments?|repay(?:ments?)?|emi|debt|borrowed|next payment/,
  /(?:do )?i (?:still )?owe|pay (?:back|off)/,
  // German
  /kredit(?!karte)\w*/,
  /darlehen\w*|(?:nächste|meine|die) rate|raten\w*|monatsrate|tilgung/,
  /rückzahlung|(?:zurück|ab)(?:be)?zahlen|schulden?/,
);

/** "How much is a call to India?" */
export const parseCallRate: IntentRule = (text) => {
  if (CALL_CREDIT.test(text)) return { type: 'get_call_rate' };
  if (!CALL_PRICE.test(text)) return undefined;
  const countryCode = findCountryCode(text);
  const isRateToCountry =
    countryCode !== undefined && /^(?:rates? (?:to|for)|tarife?) /i.test(text);
  if (!CALL.test(text) && !isRateToCountry) return undefined;
  return { type: 'get_call_rate', countryCode, phoneNumber: findPhoneNumber(text) };
};

/** "Where is my parcel?" */
export const parseParcelStatus: IntentRule = (text) =>
  PARCEL.test(text)
    ? { type: 'get_parcel_status', search: extractSearch(removeAll(text, PARCEL_FILLER), PARCEL) }
    : undefined;

/** "When is my next loan payment?" */
export const parseNextInstalment: IntentRule = (text) =>
  LOAN.test(text) ? { type: 'get_next_instalment' } : undefined;
