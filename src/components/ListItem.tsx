import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, size, spacing, type Tone, useTheme } from '@/theme';

import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_SCREEN_WIDTH = 360;
/** A long `trailing` moves below the text rather than leave it less than this. */
const MIN_TEXT_WIDTH = 84;

type Props = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Text beside the title. With large text, it moves below the subtitle. */
  trailing?: ReactNode;
  /** A status beside the title. It also moves below the subtitle on a narrow phone. */
  badge?: { label: string; tone: Tone };
  /** An icon, flag or switch, which always stays at the end of the row. */
  accessory?: ReactNode;
  /** Set on each row of a choice. The selected row gets a check mark. */
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListItem({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  badge,
  accessory,
  isSelected,
  hasChevron,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isBadgeStacked = useWindowDimensions().width < NARROW_SCREEN_WIDTH || isLargeText;
  const maxLineCount = isLargeText ? 4 : 2;
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
          {trailing && isLargeText ? <View style={styles.stacked}>{trailing}</View> : null}
          {badge && isBadgeStacked && (
            <View style={styles.stacked}>
              <StatusBadge {...badge} />
            </View>
          )}
        </View>
        {trailing && !isLargeText ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {badge && !isBadgeStacked && <StatusBadge {...badge} />}
      {accessory}
      {isSelected && <CheckIcon size={size.icon} color={colors.primary} />}
      {hasChevron && <ChevronRightIcon size={size.icon} color={colors.textMuted} />}
    </>
  );
  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  stacked: { alignItems: 'flex-start', marginTop: spacing.xs },
  trailing: { flexShrink: 1, alignItems: 'flex-end' },
});
