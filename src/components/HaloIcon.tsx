import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { radius, spacing, type Tone, tones, useTheme } from '@/theme';

const DIAMETER = 76;
const COMPACT_DIAMETER = 56;

type Props = { icon: LucideIcon; tone?: Tone; isFilled?: boolean };

/** The large icon of an empty, error or result view. */
export function HaloIcon({ icon: Icon, tone = 'primary', isFilled }: Props) {
  const { colors } = useTheme();
  const diameter = useIsCompactScreen() ? COMPACT_DIAMETER : DIAMETER;
  const color = colors[tones[tone].foreground];
  return (
    <View aria-hidden style={[styles.ring, { backgroundColor: `${color}14` }]}>
      <View style={[styles.ring, { backgroundColor: `${color}1A` }]}>
        <View
          style={[
            styles.disc,
            {
              width: diameter,
              height: diameter,
              backgroundColor: isFilled ? color : colors.surface,
            },
          ]}
        >
          <Icon size={spacing.xxxl} color={isFilled ? colors.surface : color} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: spacing.sm, borderRadius: radius.full },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
