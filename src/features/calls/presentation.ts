import type { TFunction } from 'i18next';
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import PhoneIncomingIcon from 'lucide-react-native/icons/phone-incoming';
import PhoneMissedIcon from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';

import { getLanguage } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { getCountryName } from '@/utils/countries';
import { formatPhoneNumber } from '@/utils/phone';
import { getUserName } from '@/utils/userNames';

import { type CallRate, getMinutePrice } from './queries';
import { type Call, type CallTarget, isFinalStatus } from './session/callStore';

type CallSummary = Pick<Call, 'direction' | 'status' | 'durationSeconds'>;

/** Formats as `02:14`, or as `1:02:14` from one hour on. */
export function formatCallTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function formatCallDuration(totalSeconds: number, t: TFunction): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return [
    minutes > 0 && t('calls.minutesShort', { minutes }),
    (seconds > 0 || minutes === 0) && t('calls.secondsShort', { seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function getTargetName(target: CallTarget, t: TFunction): string {
  return target.kind === 'app'
    ? getUserName(target.peer, t)
    : formatPhoneNumber(target.phoneNumber);
}

/** Translates the country in a carrier's English name, such as "Philippines mobile". */
export function formatDestination(
  destination: string,
  countryCode: string | undefined,
  t: TFunction,
): string {
  if (!countryCode) return destination;
  return destination
    .replace(getCountryName(countryCode, 'en'), getCountryName(countryCode, getLanguage()))
    .replace(/\bmobile$/, t('calls.rates.mobile'));
}

/** Formats as "Philippines · €0.12/min". */
export function formatCallRate(rate: CallRate, t: TFunction, { formatMoney }: Formatter): string {
  const price = t('calls.perMinute', { price: formatMoney(getMinutePrice(rate)) });
  return `${formatDestination(rate.destination, rate.country, t)} · ${price}`;
}

/** A listed rate represents many prefixes, of which only the country calling code is common. */
export function formatCallingCode({ country, prefix }: CallRate): string {
  return `+${country && isSupportedCountry(country) ? getCountryCallingCode(country) : prefix}`;
}

/** Returns the destination of a phone call, or undefined for a call in the app. */
export function formatCallDestination(
  { destination, phoneNumber = '' }: Call,
  t: TFunction,
): string | undefined {
  return (
    destination &&
    formatDestination(destination, parsePhoneNumberFromString(phoneNumber)?.country, t)
  );
}

/** Describes a finished call by its duration, or by why it had none. */
export function describeFinishedCall(
  { direction, status, durationSeconds }: CallSummary,
  t: TFunction,
) {
  const icon = direction === 'incoming' ? PhoneIncomingIcon : PhoneOutgoingIcon;
  if (durationSeconds > 0 || status === 'completed' || !isFinalStatus(status)) {
    return { icon, isMissed: false, text: formatCallDuration(durationSeconds, t) };
  }
  if (direction === 'incoming' && status !== 'declined') {
    return { icon: PhoneMissedIcon, isMissed: true, text: t('calls.missedCall') };
  }
  return { icon, isMissed: false, text: t(`calls.outcomes.${status}`) };
}
