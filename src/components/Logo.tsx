import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { fixedColors } from '@/theme';

export function Logo({ width = 88 }: { width?: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={fixedColors.logoGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width, height: width, borderRadius: width * 0.27 }}
    >
      <Svg width={width} height={width} viewBox="0 0 96 96">
        <Circle cx={63} cy={31} r={9} fill={fixedColors.logoSun} />
        <G fill="none" stroke={fixedColors.white} strokeWidth={7} strokeLinecap="round">
          <Path d="M19 51q14.5-15 29 0t29 0" />
          <Path d="M19 68q14.5-15 29 0t29 0" opacity={0.6} />
        </G>
      </Svg>
    </LinearGradient>
  );
}
