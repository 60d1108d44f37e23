import { readFileSync } from 'node:fs';

import type { Intent } from '@/features/assistant/intents/Intent';

export const PHRASING_TIME = new Date(2027, 0, 8, 10, 0);

export function readPhrasings(filePath: string) {
  let locale = '';
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line) => {
      locale = /^\[(.+)]$/.exec(line)?.[1] ?? locale;
      const [text = '', label] = line.split(' | ');
      if (!label || line.startsWith('#')) return [];
      const entries = `type=${label}`.split('; ').map((entry) => entry.split('='));
      return [{ text, locale, expected: Object.fromEntries(entries) as Record<string, string> }];
    });
}

/** Formats the named parameters of `intent` as the phrasings file writes them. */
export function formatParameters(intent: Intent, names: string[]): Record<string, string> {
  const values: Record<string, string | number | object | undefined> = intent;
  return Object.fromEntries(
    names.map((name) => {
      const value = values[name] ?? '';
      return [name, typeof value === 'object' ? Object.values(value).join('..') : String(value)];
    }),
  );
}
