import { useEffect } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToastStore } from '@/store/toastStore';
import { createThemedStyles, radius, spacing } from '@/theme';

import { Text } from './Text';

const VISIBLE_DURATION_MS = 2500;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: undefined }),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Text variant="label" color="background" align="center">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.actionBar,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
