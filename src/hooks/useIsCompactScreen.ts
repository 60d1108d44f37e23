import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** Reports whether the phone is short enough that keypads and illustrations must shrink. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
