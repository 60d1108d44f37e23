import { COUNTRY_CODES, getCountryName } from '@/utils/countries';
import { foldText } from '@/utils/text';
import { compileWords, findValue } from './patterns';

const ALIASES: [string, RegExp][] = [
  ['US', compileWords(/usa|the us|u\.s\.?|ameri[ck]a|the states|new york/)],
  ['US', /\bUS\b/],
  ['GB', compileWords(/uk|britain|england|scotland|wales|großbritannien|schottland|london/)],
  ['AE', compileWords(/uae|vae|emirate[sn]?|dubai|abu dhabi/)],
  ['PH', compileWords(/phill?ipp?ine[sn]?|manila/)],
  ['TR', compileWords(/turkey|türkei|türkiye|istanbul/)],
  ['NL', compileWords(/holland/)],
  ['KR', compileWords(/(?:south |süd)?korea/)],
  ['JP', compileWords(/tok[iy]o/)],
  ['IN', compileWords(/indian|delhi|mumbai/)],
  ['DE', compileWords(/german|berlin/)],
];

function padWords(text: string): string {
  return ` ${foldText(text)
    .replace(/[^a-zß]+/g, ' ')
    .trim()} `;
}

/** Returns the country that `text` names in English or German. The longest name wins. */
export function findCountryCode(text: string): string | undefined {
  const words = padWords(text);
  const [match] = COUNTRY_CODES.flatMap((code) =>
    [getCountryName(code, 'en'), getCountryName(code, 'de')].map((name) => ({ code, name })),
  )
    .filter(({ name }) => words.includes(padWords(name)))
    .sort((first, second) => second.name.length - first.name.length);
  return match?.code ?? findValue(text, ALIASES);
}
