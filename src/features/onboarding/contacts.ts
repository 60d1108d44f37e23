import type { Schemas } from '@/services/api';
import { normalizeEmailAddress } from '@/utils/email';
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/phone';

const NO_BREAK_SPACE = '\u00A0';

type Channel = Schemas['ContactChannel'];

/** `countryCode` applies to a `phone` without a calling code. */
export type ContactFormValues = { phone: string; email: string; countryCode: string };

/** Returns the stored form of the contact of `channel`, or null if it is invalid. */
export function normalizeContact(channel: Channel, values: ContactFormValues): string | null {
  return channel === 'phone'
    ? normalizePhoneNumber(values.phone, values.countryCode)
    : normalizeEmailAddress(values.email);
}

/** Formats a stored contact. A phone number stays on one line. */
export function formatContact(channel: Channel, destination: string): string {
  return channel === 'phone'
    ? formatPhoneNumber(destination).replaceAll(' ', NO_BREAK_SPACE)
    : destination;
}
