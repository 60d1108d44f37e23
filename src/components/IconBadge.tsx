import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, size, type Tone, tones, useTheme } from '@/theme';

type Props = { icon: LucideIcon; tone?: Tone };

export function IconBadge({ icon: Icon, tone = 'primary' }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon size={size.icon} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
