import type { Profile, Schemas } from '@/services/api';
import { formatPhoneNumber } from '@/utils/phone';

const MASK = '•••';
const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

export type MaskedContact = { channel: Schemas['ContactChannel']; label: string };

/** Lets an e-mail address in `text` wrap before its "@". */
export function insertBreakOpportunity(text: string): string {
  return text.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

/** Formats a stored contact. A phone number stays on one line. */
export function formatContact(channel: Schemas['ContactChannel'], destination: string): string {
  return channel === 'phone'
    ? formatPhoneNumber(destination).replaceAll(' ', NO_BREAK_SPACE)
    : insertBreakOpportunity(destination);
}

/** Lists the user's contacts in a form that a locked phone may show. */
export function listMaskedContacts({ phone, email }: Profile): MaskedContact[] {
  const contacts: MaskedContact[] = [];
  if (phone) contacts.push({ channel: 'phone', label: `${MASK} ${phone.slice(-3)}` });
  if (email) {
    const label = email.slice(0, 1) + MASK + email.slice(email.lastIndexOf('@'));
    contacts.push({ channel: 'email', label: insertBreakOpportunity(label) });
  }
  return contacts;
}
