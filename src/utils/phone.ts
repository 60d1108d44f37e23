import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of a typed or pasted number. `countryCode` applies to national forms. */
export function normalizePhoneNumber(text: string, countryCode: string): string | null {
  const country = countryCode.toUpperCase();
  // Address books wrap copied numbers in invisible text-direction marks.
  const visibleText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(
    visibleText,
    isSupportedCountry(country) ? country : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
