const VISIBLE_CHARACTER_COUNT = 4;

/** Converts an account number or a code to upper case, without spaces and hyphens. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Shortens an account number to its end, as in "••4471". */
export function maskIdentifier(identifier: string): string {
  return `••${identifier.slice(-VISIBLE_CHARACTER_COUNT)}`;
}
