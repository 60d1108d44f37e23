import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 6;

// No iteration count protects six digits from offline search: the keychain and attempt limit do.
const HASH_ITERATION_COUNT = 500;

export function derivePinHash(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: HASH_ITERATION_COUNT }));
}

/** Reports the PINs that the server rejects: one repeated digit, or a run up or down. */
export function isWeakPin(pin: string): boolean {
  return /^(\d)\1+$/.test(pin) || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}
