import type { ColorName } from './palettes';

/** Pairs of a text colour and the tinted background that it is legible on. */
export const tones = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  error: { foreground: 'error', background: 'errorSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
