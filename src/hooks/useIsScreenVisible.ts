import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useSyncExternalStore } from 'react';

import { useSessionStore } from '@/store/sessionStore';

/** True below a full-screen overlay, such as a call. */
export const ScreenCoveredContext = createContext(false);

/** Reports whether the user can see this screen: it is on top, unlocked and in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCovered = use(ScreenCoveredContext);
  const isLocked = useSessionStore((state) => state.isLocked);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isFocused && isInForeground && !isLocked && !isCovered;
}
