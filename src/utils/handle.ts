const HANDLE_PATTERN = /^[a-z][a-z0-9_]{2,19}$/;
const PERSONAL_LINK_PREFIX = 'tidewire://send?handle=';

/** Returns the stored form of a handle typed with or without "@", in any case. */
export function normalizeHandle(text: string): string | null {
  const handle = text.trim().replace(/^@/, '').toLowerCase();
  return HANDLE_PATTERN.test(handle) ? handle : null;
}

/** Returns the deep link that a personal QR code carries. */
export function createPersonalLink(handle: string): string {
  return PERSONAL_LINK_PREFIX + handle;
}

export function parsePersonalLink(text: string): string | null {
  if (!text.startsWith(PERSONAL_LINK_PREFIX)) return null;
  return normalizeHandle(text.slice(PERSONAL_LINK_PREFIX.length));
}
