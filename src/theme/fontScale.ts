import { type TextVariant, textVariants } from './tokens';

const MAX_BODY_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 32;

/** The limit for text in a bar or a keypad, which cannot wrap or scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The limit at which a row still holds a 10-digit amount on one line. */
export const MAX_ROW_AMOUNT_FONT_SCALE = 1.6;

/** Body text can double. Larger styles grow less, as they do in both systems' own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  const fontScale = MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize;
  return Math.min(MAX_BODY_FONT_SCALE, Math.max(MAX_BAR_FONT_SCALE, fontScale));
}
