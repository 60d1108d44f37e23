import { getAdapters } from '@/services/adapters';
import type { Unsubscribe } from '@/services/adapters/core';
import type { PushEvent } from '@/services/adapters/push';
import { queryClient } from '@/services/queryClient';
import { subscribeToConnect, subscribeToEvent, useRealtimeStore } from '@/services/realtime';
import { getAccessToken, useSessionStore } from '@/store/sessionStore';
import { createPersistedUserStore } from '@/store/userStores';

import { isNotificationKind } from './kinds';
import { type BannerContent, useNotificationStore } from './notificationStore';

/** Matches only a path inside the app: the router would hand a URL to the browser. */
const APP_PATH_PATTERN = /^\/(?!\/)[\w\-/?=&]*$/;

const usePermissionPromptStore = createPersistedUserStore('pushPrompt', { hasPrompted: false });

function showBanner(banner: BannerContent): void {
  if (!useSessionStore.getState().isLocked) useNotificationStore.setState({ banner });
}

function handlePushEvent({ type, data: { kind, route }, title, text }: PushEvent): void {
  if (!isNotificationKind(kind) || typeof route !== 'string' || !APP_PATH_PATTERN.test(route)) {
    return;
  }
  if (type === 'tap') {
    useNotificationStore.setState({ pendingRoute: route });
  } else if (type === 'scheduled' || !useRealtimeStore.getState().isConnected) {
    // A connected socket delivers each push too, with its content.
    showBanner({ kind, route, title, text });
  }
}

async function requestPermissionOnce(): Promise<void> {
  const { pushGateway } = getAdapters();
  if (usePermissionPromptStore.getState().hasPrompted) return;
  usePermissionPromptStore.setState({ hasPrompted: true });
  if ((await pushGateway.getPermission()) === 'undetermined') await pushGateway.requestPermission();
  await queryClient.resetQueries({ queryKey: ['notifications', 'permission'] });
}

/** Receives notifications from the socket and the system until the returned function is called. */
export function startNotifications(): Unsubscribe {
  const { pushGateway } = getAdapters();
  let isRegistered = false;

  function registerDevice(): void {
    const accessToken = getAccessToken();
    if (isRegistered || !accessToken) return;
    isRegistered = true;
    // The next connect repeats a failed registration.
    pushGateway.register(accessToken).catch(() => (isRegistered = false));
  }

  const unsubscribeFunctions = [
    pushGateway.onReceive(handlePushEvent),
    subscribeToEvent('notification:new', showBanner),
    subscribeToConnect(registerDevice),
  ];
  registerDevice();
  requestPermissionOnce().catch((error: unknown) =>
    console.warn('notification permission request failed', error),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
