import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing, type Tone } from '@/theme';

import type { Action } from './Action';
import { Button } from './Button';
import { HaloIcon } from './HaloIcon';
import { Text } from './Text';

const ACTION_MIN_WIDTH = 200;

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
};

export function EmptyView({ icon, title, message, tone, action, children }: Props) {
  const paddingVertical = useIsCompactScreen() ? 0 : spacing.xl;
  return (
    <View style={[styles.view, { paddingVertical }]}>
      <HaloIcon icon={icon} tone={tone} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  title: { marginTop: spacing.sm },
  action: { alignSelf: 'center', minWidth: ACTION_MIN_WIDTH, marginTop: spacing.md },
});
