import { AsYouType, isSupportedCountry, parseIncompletePhoneNumber } from 'libphonenumber-js';

import { normalizePhoneNumber } from '@/utils/phone';

/** Fits an exit code and the 15 digits of E.164. */
export const MAX_DIALLED_LENGTH = 20;

/** Emergency numbers of the world's countries. A traveller may dial any of them. */
const EMERGENCY_NUMBER_PATTERN =
  /^(000|1[578]|10[0-48]|11[0-35789]|12[0-3]|13[1-3]|144|155|19[0-39]|911|99[3-9]|10111|10177)$/;
const SHORT_CODE_PATTERN = /^\d{3}$/;
const MIN_NATIONAL_LOOKUP_LENGTH = 4;

export type DialledNumber = {
  formattedText: string;
  isEmergency: boolean;
  /** True for a number that only the phone's own network can route. */
  needsSystemDialler: boolean;
  /** The E.164 form, once the number is complete and valid. */
  phoneNumber?: string;
  /** The international form of the digits so far, for the rate lookup. */
  lookupNumber?: string;
};

/** Interprets the keypad's characters. `countryCode` applies to a national form or an exit code. */
export function parseDialledNumber(characters: string, countryCode: string): DialledNumber {
  const isEmergency = EMERGENCY_NUMBER_PATTERN.test(characters);
  const needsSystemDialler = isEmergency || SHORT_CODE_PATTERN.test(characters);
  if (needsSystemDialler || !/^\+?\d*$/.test(characters)) {
    return { formattedText: characters, isEmergency, needsSystemDialler };
  }

  const formatter = new AsYouType(isSupportedCountry(countryCode) ? countryCode : undefined);
  const formattedText = formatter.input(characters);
  const phoneNumber = normalizePhoneNumber(characters, countryCode) ?? undefined;
  const hasDestination =
    characters.startsWith('+') || characters.length >= MIN_NATIONAL_LOOKUP_LENGTH;
  const partialNumber = hasDestination
    ? formatter.getNumberValue()?.match(/^\+[1-9]\d{0,14}/)?.[0]
    : undefined;
  return {
    formattedText,
    isEmergency,
    needsSystemDialler,
    phoneNumber,
    lookupNumber: phoneNumber ?? partialNumber,
  };
}

/** Reduces pasted text to the characters of a number. */
export function extractDialledCharacters(text: string, countryCode: string): string {
  return (
    normalizePhoneNumber(text, countryCode) ??
    parseIncompletePhoneNumber(text).slice(0, MAX_DIALLED_LENGTH)
  );
}
