import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ListSkeleton';
import { size, spacing } from '@/theme';

const BUBBLE_WIDTHS = ['55%', '70%', '40%', '50%', '65%'] as const;

export function MessageSkeleton({ hasScreenInset }: { hasScreenInset?: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, hasScreenInset && styles.screenInset]}
    >
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <SkeletonBlock width={width} height={size.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingVertical: spacing.lg },
  screenInset: { paddingHorizontal: size.screenInset },
  ownRow: { alignItems: 'flex-end' },
});
