import { getCountryCallingCode } from 'libphonenumber-js';

import type { Language } from '@/services/api';
import { COUNTRY_CODES, getCountryName } from '@/utils/countries';
import { foldText } from '@/utils/text';

/** Carriers name destinations in English, so a translated country name becomes its calling code. */
export function resolveRateQuery(text: string, language: Language): string {
  const foldedText = foldText(text);
  const listMatches = (nameLanguage: Language) =>
    COUNTRY_CODES.filter((code) =>
      foldText(getCountryName(code, nameLanguage)).startsWith(foldedText),
    );
  const [country, otherCountry] = listMatches('en').length > 0 ? [] : listMatches(language);
  return country && !otherCountry ? `+${getCountryCallingCode(country)}` : text;
}
