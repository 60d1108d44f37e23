import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { fontFamily, radius, size, spacing, type Tone, tones, useTheme } from '@/theme';

import type { Action } from './Action';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = { message: string; tone?: Tone; icon?: LucideIcon; action?: Action };

export function Banner({ message, tone = 'warning', icon: Icon = CircleAlertIcon, action }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View>
        <Icon size={size.icon} color={colors[foreground]} />
      </View>
      <Text variant="detail" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

/** Shows why a request failed. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { formatError } = useFormatter();
  const message = error ? formatError(error) : undefined;
  useAnnouncement(message);
  return message ? <Banner tone="error" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontFamily: fontFamily.medium },
});
