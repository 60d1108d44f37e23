import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, size, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

// From this text size on, a title and its trailing value no longer fit side by side.
const STACKED_FONT_SCALE = 1.5;

type Props = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListItem({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {trailing && isStacked ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {trailing && !isStacked ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <ChevronRightIcon size={size.icon} color={colors.textMuted} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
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
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  trailing: { maxWidth: '55%', alignItems: 'flex-end' },
});
