import type { Schemas } from '@/services/api';
import { normalizeHandle } from '@/utils/handle';
import { normalizePhoneNumber } from '@/utils/phone';

/** Reads search text as a complete handle or phone number. */
export function parseUserLookup(
  text: string,
  countryCode: string,
): Schemas['UserLookup'] | undefined {
  const handle = normalizeHandle(text);
  if (handle) return { handle };
  const phone = normalizePhoneNumber(text, countryCode);
  return phone ? { phone } : undefined;
}
