import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Reports whether the system's text is so large that two texts no longer fit side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
