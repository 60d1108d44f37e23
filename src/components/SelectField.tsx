import type { LucideIcon } from 'lucide-react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { Keyboard, View } from 'react-native';

import { createThemedStyles, radius, size, spacing, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** The formatted choice. `placeholder` is shown without one. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  errorMessage?: string;
  onPress: () => void;
};

/** A form field that opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  icon: Icon = ChevronDownIcon,
  errorMessage,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, Boolean(errorMessage) && styles.invalidBox]}
      >
        <Text variant="input" color={valueText ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </Text>
        <Icon size={size.icon} color={colors.textMuted} />
      </Touchable>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    minHeight: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error },
  text: { flex: 1 },
}));
