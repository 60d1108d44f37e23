import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenCoveredContext } from '@/hooks/useIsScreenVisible';
import { ThemeContext, themes } from '@/theme';

import { startCallSignalling } from '../session/callController';
import { useCallStore } from '../session/callStore';
import { CALL_BAR_HEIGHT, CallBar } from './CallBar';
import { CallScreen } from './CallScreen';

/** Receives calls, and shows the current one over `children`: in full, or as a bar at the top. */
export function CallHost({ children }: { children: ReactNode }) {
  const call = useCallStore((state) => state.activeCall);
  const hasBar = call?.isMinimized === true && !call.outcome;
  const hasScreen = call !== undefined && !hasBar;
  useEffect(() => startCallSignalling(), []);

  // The bar extends the top inset instead of moving the screens, which keeps keyboard offsets right.
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasBar ? { ...insets, top: insets.top + CALL_BAR_HEIGHT } : insets),
    [hasBar, insets],
  );

  return (
    <>
      <View aria-hidden={hasScreen} style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>
          <ScreenCoveredContext value={hasScreen}>{children}</ScreenCoveredContext>
        </SafeAreaInsetsContext>
      </View>
      {hasBar && <CallBar call={call} />}
      {hasScreen && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <ThemeContext value={themes.dark}>
            <CallScreen key={call.id} call={call} />
          </ThemeContext>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
