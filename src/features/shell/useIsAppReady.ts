import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreAppState } from './startup';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<Error>();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    restoreAppState().then(() => setIsRestored(true), setRestoreError);
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (restoreError) throw restoreError;
  return isReady;
}
