import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

type Props = {
  isOwn: boolean;
  /** Uses the primary colour, on which text is `onPrimary`. The default for an own message. */
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of one message, aligned to its sender's side. */
export function MessageBubble({ isOwn, isFilled = isOwn, style, children }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        isFilled && styles.filled,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
