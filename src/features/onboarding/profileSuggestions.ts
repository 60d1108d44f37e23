import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { DEFAULT_COUNTRY_CODE } from '@/config/device';
import type { Schemas } from '@/services/api';
import { normalizeHandle } from '@/utils/handle';
import { foldText } from '@/utils/text';

const MAX_HANDLE_LENGTH = 20;

/** A phone that moved abroad often keeps its region setting, so the number's country comes first. */
export function suggestHomeCountry(request: Schemas['SignInCodeRequest'] | undefined): string {
  const phoneNumber =
    request?.channel === 'phone' ? parsePhoneNumberFromString(request.destination) : undefined;
  return phoneNumber?.country ?? DEFAULT_COUNTRY_CODE;
}

/** Returns an empty string if `displayName` has too few Latin letters. */
export function suggestHandle(displayName: string): string {
  const letters = foldText(displayName).replace(/[^a-z]/g, '');
  return normalizeHandle(letters.slice(0, MAX_HANDLE_LENGTH)) ?? '';
}
