import { useSyncExternalStore } from 'react';

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Returns the whole seconds left until `deadlineMs`, and re-renders as they pass. */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
