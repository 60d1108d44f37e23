import '../support/flashList';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { configureApp } from '@/features/shell';
import { persistedQueryOptions } from '@/services/queryClient';
import { resetUserStores } from '@/store/userStores';

import { createFakeAdapters } from '../../dev/fakes';
import { PIN, signIn } from '../support/fixtures';

/** Lets pending effects, layout passes and animations finish. */
export function flushUpdates(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

/** Renders the real routes with fake adapters and fake timers. */
export async function launchApp(initialUrl = '/'): Promise<void> {
  configureApp({ adapters: createFakeAdapters(), serverUrl: 'http://127.0.0.1:1' });
  renderRouter('./app', { initialUrl });
  await flushUpdates();
}

export async function pressControl(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

export async function typePin(): Promise<void> {
  for (const digit of PIN) fireEvent.press(screen.getByLabelText(digit));
  await flushUpdates();
}

/** Leaves a session in the keychain and none in memory, as an earlier launch would. */
export async function storeSession(): Promise<void> {
  await signIn();
  resetUserStores();
}

/** Writes the query cache that an earlier launch would have left on the device. */
export async function storeQueries(entries: [QueryKey, unknown][]): Promise<void> {
  const client = new QueryClient({ defaultOptions: { queries: persistedQueryOptions } });
  for (const [queryKey, data] of entries) client.setQueryData(queryKey, data);
  const cache = { buster: '', timestamp: Date.now(), clientState: dehydrate(client) };
  await AsyncStorage.setItem('tidewire.queries', JSON.stringify(cache));
}
