export const PHONE_NUMBER = /(?:\+|(?<![\d.,] ?)00)[1-9][\d ()-]{4,}\d/;

/** Returns the international number in `text` in E.164 form. */
export function findPhoneNumber(text: string): string | undefined {
  return PHONE_NUMBER.exec(text)?.[0]
    .replace(/^00/, '+')
    .replace(/\(0\)|[ ()-]/g, '');
}
