import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { NotificationSettingsScreen } from '@/features/notifications';
import { queryClient } from '@/services/queryClient';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { signIn, stubServer } from '../../support/fixtures';

// With a cold cache, Jest transforms React Native's lazily loaded components inside the first test.
jest.setTimeout(120_000);

async function renderScreen() {
  await signIn();
  const requests = stubServer(({ method, url }) => {
    if (method === 'PUT') return new Response(null, { status: 204 });
    return Response.json(
      url.endsWith('/config') ? { features: { push: true } } : { parcels: true },
    );
  });
  renderRouter(
    { index: NotificationSettingsScreen },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  await screen.findByLabelText('Parcels');
  return requests;
}

afterEach(() => jest.useRealTimers());

test('stores a kind that is switched off', async () => {
  const requests = await renderScreen();

  fireEvent.press(screen.getByLabelText('Parcels'));

  await waitFor(() => expect(requests.at(-1)?.url).toMatch(/\/preferences\/parcels$/));
  expect(await requests.at(-1)?.json()).toEqual({ isEnabled: false });
});

test('opens the system settings after a denied permission', async () => {
  fakeDevice.pushPermission = 'denied';
  await renderScreen();

  fireEvent.press(screen.getByText('Settings'));

  expect(fakeDevice.settingsOpenCount).toBe(1);
});
