import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/theme';

import { WAVE_PATHS } from './wavePaths';

const WIDTH = 390;
const HEIGHT = 420;

/** The sea and sun behind the top of every screen. */
export const Backdrop = memo(function Backdrop() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x2="0" y2="1">
            <Stop offset="0" stopColor={colors.sky} />
            <Stop offset="0.8" stopColor={colors.background} />
          </LinearGradient>
          <LinearGradient id={`${id}fade`} x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.95" stopColor={colors.background} />
          </LinearGradient>
          <RadialGradient id={`${id}sun`}>
            <Stop offset="0" stopColor={colors.sunCore} stopOpacity={0.95} />
            <Stop offset="0.4" stopColor={colors.sunGlow} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.sunGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}sky)`} />
        <Circle cx={325} cy={125} r={125} fill={`url(#${id}sun)`} />
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={`${path}V${HEIGHT}H0Z`} fill={colors.wave} opacity={0.15} />
        ))}
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill="none" stroke={colors.waveCrest} strokeWidth={1.2} />
        ))}
        <Rect width={WIDTH} height={HEIGHT + 1} fill={`url(#${id}fade)`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
