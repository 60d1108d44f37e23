import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import { getCountries } from 'libphonenumber-js';

import type { Language } from '@/services/api/types';

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string | string[]>> = {
  // ISO 3166 lists the overridden countries under formal names that people do not search for.
  en: {
    ...englishNames.countries,
    CN: 'China',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
  de: { ...germanNames.countries, RU: 'Russland', US: 'Vereinigte Staaten' },
};

export const COUNTRY_CODES = getCountries().filter((code) => code in englishNames.countries);

export function getCountryName(countryCode: string, language: Language): string {
  return [NAMES_BY_LANGUAGE[language][countryCode]].flat()[0] ?? countryCode;
}
