import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { getDeviceTimeZone } from '@/config/device';
import { startPreferenceSync } from '@/features/settings/preferenceSync';
import { getAdapters, provideAdapters } from '@/services/adapters';
import type { Profile } from '@/services/api';
import { systemUi } from '@/services/device/systemUi';
import { usePreferencesStore } from '@/store/preferencesStore';

import { createProblemResponse, profile, signIn, stubServer } from '../../support/fixtures';

let stopSync: () => void;

async function startSync(overrides: Partial<Profile> = {}) {
  const server = {
    profile: { ...profile, timeZone: getDeviceTimeZone(), ...overrides },
    remainingFailureCount: 0,
  };
  stubServer(async (request) => {
    if (request.method === 'PATCH') {
      if (server.remainingFailureCount > 0) {
        server.remainingFailureCount--;
        return createProblemResponse(503, 'service_unavailable');
      }
      Object.assign(server.profile, await request.json());
    }
    return Response.json(server.profile);
  });
  await signIn();
  stopSync = startPreferenceSync();
  return server;
}

afterEach(() => stopSync());

test('stores the time zone of the device in the profile', async () => {
  const server = await startSync({ timeZone: 'Asia/Manila' });

  await waitFor(() => expect(server.profile.timeZone).toBe(getDeviceTimeZone()));
});

test('stores a chosen language in the profile', async () => {
  const server = await startSync();

  usePreferencesStore.setState({ language: 'de' });

  await waitFor(() => expect(server.profile.language).toBe('de'));
});

test('retries a failed update when the app returns to the foreground', async () => {
  const server = await startSync({ language: 'de' });
  server.remainingFailureCount = 1;
  await waitFor(() => expect(server.remainingFailureCount).toBe(0));

  focusManager.setFocused(true);

  await waitFor(() => expect(server.profile.language).toBe('en'));
});

test('applies the appearance to native UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  provideAdapters({ ...getAdapters(), systemUi });
  await startSync();

  usePreferencesStore.setState({ appearance: 'dark' });

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
