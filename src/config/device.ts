import { getCalendars, getLocales } from 'expo-localization';

import { COUNTRY_CODES } from '@/utils/countries';

/** The region of the device's locale at launch. */
export const DEVICE_REGION_CODE = getLocales()[0].regionCode;

/** The country that a form starts with. */
export const DEFAULT_COUNTRY_CODE: string =
  COUNTRY_CODES.find((code) => code === DEVICE_REGION_CODE) ?? 'US';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
