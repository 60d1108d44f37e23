import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { UserAvatar } from '@/components/Avatar';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { createThemedStyles, radius, spacing } from '@/theme';

import { DestinationFlag } from '../DestinationFlag';
import type { CallTarget } from '../session/callStore';

const DIAMETER = 128;
const COMPACT_DIAMETER = 72;
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 900;

/** The other party's avatar or flag inside two rings, which pulse while `isPulsing`. */
export function CallAvatar({ target, isPulsing }: { target: CallTarget; isPulsing: boolean }) {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const diameter = isCompact ? COMPACT_DIAMETER : DIAMETER;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true)
        : withTiming(1),
    );
  }, [isPulsing, scale]);

  return (
    <View aria-hidden style={[styles.container, isCompact && styles.compactContainer]}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.ring]} />
        <View style={[StyleSheet.absoluteFill, styles.ring, styles.innerRing]} />
      </Animated.View>
      {target.kind === 'app' ? (
        <UserAvatar user={target.peer} diameter={diameter} />
      ) : (
        <DestinationFlag
          countryCode={parsePhoneNumberFromString(target.phoneNumber)?.country}
          diameter={diameter}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', marginTop: spacing.page, padding: spacing.xxxl },
  compactContainer: { marginTop: spacing.sm },
  ring: { borderRadius: radius.full, backgroundColor: colors.primary, opacity: 0.07 },
  innerRing: { margin: spacing.lg, opacity: 0.12 },
}));
