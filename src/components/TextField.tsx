import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createThemedStyles,
  fontFamily,
  getMaxFontScale,
  radius,
  size,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

type Props = TextInputProps & {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  icon: Icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        {Icon && <Icon size={size.icon} color={colors.textMuted} />}
        {leading}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: spacing.page,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
