import type { Profile, Schemas } from '@/services/api';

const MASK = '•••';

export type MaskedContact = { channel: Schemas['ContactChannel']; label: string };

/** Lists the user's contacts in a form that a locked phone may show. */
export function listMaskedContacts({ phone, email }: Profile): MaskedContact[] {
  const contacts: MaskedContact[] = [];
  if (phone) contacts.push({ channel: 'phone', label: `${MASK} ${phone.slice(-3)}` });
  if (email) {
    const label = email.slice(0, 1) + MASK + email.slice(email.lastIndexOf('@'));
    contacts.push({ channel: 'email', label });
  }
  return contacts;
}
