import type { Schemas } from '@/services/api';
import { normalizeEmailAddress } from '@/utils/email';
import { normalizePhoneNumber } from '@/utils/phone';

type Channel = Schemas['ContactChannel'];

/** `countryCode` applies to a `phone` without a calling code. */
export type ContactFormValues = { phone: string; email: string; countryCode: string };

/** Returns the stored form of the contact of `channel`, or null if it is invalid. */
export function normalizeContact(channel: Channel, values: ContactFormValues): string | null {
  return channel === 'phone'
    ? normalizePhoneNumber(values.phone, values.countryCode)
    : normalizeEmailAddress(values.email);
}
