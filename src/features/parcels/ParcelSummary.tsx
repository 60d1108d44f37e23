import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { ParcelProgress } from './ParcelProgress';
import { describeParcel } from './presentation';
import type { Parcel } from './types';
import { useCurrentShortfall } from './useCurrentShortfall';

/** A parcel's status, for use inside another feature's card. */
export function ParcelSummary({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const currentParcel = useCurrentShortfall(parcel);
  const { title, statusLine, statusLabel, tone } = describeParcel(currentParcel, t, useFormatter());
  return (
    <View style={styles.summary}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {statusLine}
          </Text>
        </View>
        <StatusBadge label={statusLabel} tone={tone} />
      </View>
      <ParcelProgress status={parcel.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});
