import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, tones, useTheme } from '@/theme';

const DIAMETER = 76;

type Props = { icon: LucideIcon; tone?: Tone; isFilled?: boolean };

/** The large icon of an empty, error or result view. */
export function HaloIcon({ icon: Icon, tone = 'primary', isFilled }: Props) {
  const { colors } = useTheme();
  const color = colors[tones[tone].foreground];
  return (
    <View aria-hidden style={[styles.ring, { backgroundColor: `${color}14` }]}>
      <View style={[styles.ring, { backgroundColor: `${color}1A` }]}>
        <View style={[styles.disc, { backgroundColor: isFilled ? color : colors.surface }]}>
          <Icon size={spacing.xxxl} color={isFilled ? colors.surface : color} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: spacing.sm, borderRadius: radius.full },
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
