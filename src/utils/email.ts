import { email } from 'zod/mini';

const emailSchema = email();

export function normalizeEmailAddress(text: string): string | null {
  return emailSchema.safeParse(text.trim().toLowerCase()).data ?? null;
}
