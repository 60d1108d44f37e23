import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, size, spacing, useTheme } from '@/theme';

import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 800;

export function SkeletonBlock({ width, height }: { width: number | `${number}%`; height: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors.surfaceMuted }, pulseStyle]}
    />
  );
}

type Props = {
  rowCount?: number;
  /** Adds the screen's side margins, in place of a `GroupedList`. */
  hasScreenInset?: boolean;
};

export function ListSkeleton({ rowCount = 4, hasScreenInset }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={hasScreenInset && styles.inset}
    >
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={size.tile} height={size.tile} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '80%' : '60%'} height={spacing.md} />
              <SkeletonBlock width="40%" height={spacing.md} />
            </View>
            <SkeletonBlock width={size.button} height={spacing.md} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.tile },
  inset: { paddingHorizontal: size.screenInset },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
