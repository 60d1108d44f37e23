import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const COMPACT_HEIGHT = 700;

/** Reports whether keypads and illustrations must shrink: on a short phone, or with large text. */
export function useIsCompactScreen(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < COMPACT_HEIGHT || isLargeText;
}
