import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedUserStore, waitForStoreHydration } from '@/store/userStores';

test('a store converts the state of an earlier version', async () => {
  await AsyncStorage.setItem('tidewire.names', '{"version":1,"state":{"name":"Maya"}}');

  const store = createPersistedUserStore<{ names: string[] }>(
    'names',
    { names: [] },
    { version: 2, migrate: (state) => ({ names: [(state as { name: string }).name] }) },
  );
  await waitForStoreHydration();

  expect(store.getState()).toEqual({ names: ['Maya'] });
});
