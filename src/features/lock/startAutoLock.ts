import { AppState, Keyboard } from 'react-native';

import type { Unsubscribe } from '@/services/adapters/core';
import { lockSession } from '@/store/sessionStore';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** Locks the session when the app returns from 60 s or more in the background. */
export function startAutoLock(): Unsubscribe {
  let backgroundSinceMs: number | undefined;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') backgroundSinceMs ??= Date.now();
    if (appState !== 'active' || backgroundSinceMs === undefined) return;

    const elapsedMs = Date.now() - backgroundSinceMs;
    backgroundSinceMs = undefined;
    // A negative duration means that the clock was set back.
    if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) {
      Keyboard.dismiss();
      lockSession();
    }
  });
  return () => subscription.remove();
}
