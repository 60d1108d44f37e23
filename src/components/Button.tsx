import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, size, spacing, tones, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'primary' },
  destructive: { background: 'errorSoft', foreground: 'error' },
} as const;

type Props = {
  /** For a disabled button, the reason that it is disabled. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isLoading && <Icon size={size.icon} color={colors[foreground]} />}
      <Text
        variant={isSmall ? 'rowTitle' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: size.buttonSmall, paddingHorizontal: spacing.md, borderRadius: radius.tile },
  label: { flexShrink: 1 },
});
