import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radius, size, spacing } from '@/theme';

import { ListItem } from './ListItem';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = spacing.xl;
const TRANSITION_DURATION_MS = 150;

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onValueChange?: (value: boolean) => void;
};

/** A row that is one switch: the whole row toggles it, and a screen reader finds one control. */
export function SwitchListItem({ value, isDisabled, onValueChange, ...rowProps }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS });
    return { transform: [{ translateX }] };
  });
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onValueChange?.(!value)}
    >
      <ListItem
        {...rowProps}
        accessory={
          <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: size.icon + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.tagGrey,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
}));
