import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, size, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
};

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  leading,
  trailing,
  isSelected,
  hasMenu,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leading}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailing}
        {hasMenu && <ChevronDownIcon size={size.iconSmall} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  chip: {
    minWidth: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, marginHorizontal: -size.screenInset },
  rowContent: { gap: spacing.sm, paddingHorizontal: size.screenInset },
}));
