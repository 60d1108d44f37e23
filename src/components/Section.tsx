import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/theme';

import type { Action } from './Action';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = { title: string; action?: Action };

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

/** A titled block of a screen's content. */
export function Section({ children, ...headerProps }: Props & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch height already supplies most of the gap to the previous block.
  section: { marginTop: -spacing.sm },
  header: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
