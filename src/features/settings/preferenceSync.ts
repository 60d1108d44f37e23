import { focusManager, onlineManager } from '@tanstack/react-query';

import { getDeviceTimeZone } from '@/config/device';
import { profileQuery } from '@/hooks/useProfile';
import { getLanguage } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import type { Unsubscribe } from '@/services/adapters/core';
import { callApi, isRejection, type Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { usePreferencesStore } from '@/store/preferencesStore';
import { getAccessToken } from '@/store/sessionStore';

function updateProfile(body: Schemas['ProfileUpdate']) {
  return callApi((api) => api.PATCH('/me', { body }));
}

/** Sends the language and the time zone separately, so that a rejected time zone blocks only itself. */
async function syncProfile(): Promise<void> {
  if (!getAccessToken()) return;
  const profile = await queryClient.fetchQuery(profileQuery);
  const language = getLanguage();
  const timeZone = getDeviceTimeZone();
  if (profile.language !== language) {
    await updateProfile({ language });
    await queryClient.invalidateQueries({ queryKey: profileQuery.queryKey });
  }
  if (profile.timeZone !== timeZone) {
    await updateProfile({ timeZone });
    // Limits, reminders and statements depend on the time zone.
    void queryClient.invalidateQueries();
  }
}

function applyAppearance(): void {
  getAdapters().systemUi.setAppearance(usePreferencesStore.getState().appearance);
}

/**
 * Applies the appearance to native UI, and keeps the profile's language and time zone equal to this
 * device's. A change of the profile starts no sync, so two devices cannot overwrite each other in a loop.
 */
export function startPreferenceSync(): Unsubscribe {
  let queue = Promise.resolve();
  function enqueueSync() {
    queue = queue.then(syncProfile).catch((error: unknown) => {
      // Any other failure is retried on the next focus or reconnect.
      if (isRejection(error)) console.warn('profile sync rejected', error);
    });
  }

  applyAppearance();
  enqueueSync();
  const unsubscribeFunctions = [
    usePreferencesStore.subscribe((current, previous) => {
      if (current.appearance !== previous.appearance) applyAppearance();
      if (current.language !== previous.language) enqueueSync();
    }),
    focusManager.subscribe((isFocused) => isFocused && enqueueSync()),
    onlineManager.subscribe((isOnline) => isOnline && enqueueSync()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
