export { createThemedStyles } from './createThemedStyles';
export { getMaxFontScale, MAX_BAR_FONT_SCALE, MAX_ROW_AMOUNT_FONT_SCALE } from './fontScale';
export { type ColorName, fixedColors } from './palettes';
export { fontFamily, radius, size, spacing, type TextVariant, textVariants } from './tokens';
export { type Tone, tones } from './tones';
export { ThemeContext, themes, useTheme } from './useTheme';
