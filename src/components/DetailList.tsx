import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Text } from './Text';

export type Detail = { label: string; value: string };

export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="detail" color="textMuted">
        {label}
      </Text>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

type Props = {
  details: Detail[];
  /** Draws a tinted panel, for use inside a card or a sheet. */
  isInset?: boolean;
};

export function DetailList({ details, isInset }: Props) {
  const styles = useStyles();
  if (details.length === 0) return null;
  return (
    <View style={[styles.list, isInset && styles.inset]}>
      {details.map(({ label, value }, index) => (
        <DetailRow key={index} label={label}>
          <Text variant="label" align="right">
            {value}
          </Text>
        </DetailRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  inset: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.background },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
}));
