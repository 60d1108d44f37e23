import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import {
  fontFamily,
  getMaxFontScale,
  radius,
  size,
  spacing,
  textVariants,
  type Tone,
  tones,
  useTheme,
} from '@/theme';

import type { Action } from './Action';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** The action moves below the message rather than leave it less than this. */
const MIN_MESSAGE_WIDTH = 180;

type Props = { message: string; tone?: Tone; icon?: LucideIcon; action?: Action };

export function Banner({ message, tone = 'warning', icon: Icon = CircleAlertIcon, action }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    textVariants.detail.lineHeight * Math.min(fontScale, getMaxFontScale('detail'));
  const { background, foreground } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon size={size.icon} color={colors[foreground]} />
      </View>
      <View style={styles.content}>
        <Text
          variant="detail"
          color={foreground}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={foreground} />
          </View>
        )}
      </View>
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
  icon: { justifyContent: 'center' },
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, fontFamily: fontFamily.medium },
  // The touch target extends into the banner's padding.
  action: { marginVertical: -spacing.md, marginLeft: spacing.xs },
});
