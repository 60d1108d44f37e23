import { useEffect, useEffectEvent } from 'react';

import type { Unsubscribe } from '@/services/adapters/core';
import { createUserStore } from '@/store/userStores';

import type { ServerEvents } from './events';

type Subscription = { eventName: string; listener: (payload: never) => void };

const subscriptions = new Set<Subscription>();

export const useRealtimeStore = createUserStore({ isConnected: false });

/** The subscription outlives reconnects, and may precede the first connection. */
export function subscribeToEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  listener: (payload: ServerEvents[Name]) => void,
): Unsubscribe {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

/** Calls `listener` on each later connect. Events sent while disconnected are never replayed. */
export function subscribeToConnect(listener: () => void): Unsubscribe {
  return useRealtimeStore.subscribe((state, previousState) => {
    if (state.isConnected && !previousState.isConnected) listener();
  });
}

export function useRealtimeEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent(eventName, (payload) => handleEvent(payload)), [eventName]);
}

export function dispatchServerEvent(eventName: string, payload: unknown): void {
  for (const subscription of [...subscriptions]) {
    if (subscription.eventName === eventName) subscription.listener(payload as never);
  }
}
