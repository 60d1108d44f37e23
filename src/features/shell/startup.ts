import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { i18n, startLocalization } from '@/i18n';
import { getAdapters, provideAdapters } from '@/services/adapters';
import type { Adapters } from '@/services/adapters/Adapters';
import { configureApi } from '@/services/api';
import { startQueryPersistence } from '@/services/queryClient';
import { eraseLocalData, restoreCredentials } from '@/services/session';
import { getAccessToken, lockSession } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { waitForStoreHydration } from '@/store/userStores';

export type AppDependencies = { adapters: Adapters; serverUrl: string };

/** Connects the shared services to an entry point's dependencies. Call it before rendering. */
export function configureApp({ adapters, serverUrl }: AppDependencies): void {
  provideAdapters(adapters);
  configureApi({
    serverUrl,
    getAccessToken,
    onUnauthenticated: () =>
      void eraseLocalData().then(() => showToast(i18n.t('unauthenticated', { ns: 'errors' }))),
    onUnreachable: () => adapters.connectivity.refreshReachability(),
  });
  onlineManager.setEventListener((setOnline) =>
    adapters.connectivity.watchReachability(`${serverUrl}/health/live`, setOnline),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  });
  startLocalization();
}

/** Reads the state on the device. It never waits for the network. */
export async function restoreAppState(): Promise<void> {
  // Android can create a new activity on a JavaScript context whose session is still unlocked.
  lockSession();
  await Promise.all([
    restoreCredentials(),
    waitForStoreHydration(),
    startQueryPersistence(),
    getAdapters().systemUi.hideAppSwitcherPreview(),
  ]);
}
