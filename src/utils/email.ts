// The server validates the address fully; this catches typing mistakes before the request.
const EMAIL_PATTERN = /^[^\s@,]+@(?:[^\s@,.]+\.)+[^\s@,.]+$/;

export function normalizeEmailAddress(text: string): string | null {
  const address = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(address) ? address : null;
}
