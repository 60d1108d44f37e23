import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';
import { queryClient } from '@/services/queryClient';
import { usePreferencesStore } from '@/store/preferencesStore';
import { useSessionStore } from '@/store/sessionStore';
import { ThemeContext, themes } from '@/theme';

import { useIsAppReady } from './useIsAppReady';

export function RootLayout() {
  const isReady = useIsAppReady();
  const isSignedIn = useSessionStore((state) => state.credentials !== undefined);
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  if (!isReady) return null;

  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: theme.colors.background },
  };
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <ThemeProvider value={navigationTheme}>
            <KeyboardProvider>
              <BottomSheetModalProvider>
                <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
                <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                  <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(main)" />
                  </Stack.Protected>
                  <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(onboarding)" />
                  </Stack.Protected>
                </Stack>
                <ToastHost />
              </BottomSheetModalProvider>
            </KeyboardProvider>
          </ThemeProvider>
        </ThemeContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
