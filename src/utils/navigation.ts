import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a deep link may have no history, and goes Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
