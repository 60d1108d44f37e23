import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const bubbleStyles = StyleSheet.create({
  wideBubble: { width: '85%', gap: spacing.sm, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
