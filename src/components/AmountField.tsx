import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamily, size, type TextVariant, textVariants, useTheme } from '@/theme';

const GLYPH_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

type Props = TextInputProps & {
  label: string;
  value: string;
  variant?: TextVariant;
  align?: 'center';
};

function estimateWidthEm(text: string): number {
  const glyphCount = text.replace(/[.,\s]/g, '').length;
  return glyphCount * GLYPH_WIDTH_EM + (text.length - glyphCount) * SEPARATOR_WIDTH_EM;
}

/** A large amount that an `AmountKeypad` types into. It also accepts pasted text. */
export function AmountField({
  label,
  value,
  variant = 'amountInput',
  align,
  style,
  ...inputProps
}: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(textVariants[variant].fontSize, width / estimateWidthEm(value));
  return (
    <TextInput
      aria-label={label}
      value={value}
      placeholder="0"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      inputMode="decimal"
      showSoftInputOnFocus={false}
      allowFontScaling={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={[styles.input, { fontSize, color: colors.text, textAlign: align }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: size.minTouchTarget,
    padding: 0,
    fontFamily: fontFamily.bold,
    letterSpacing: -0.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
