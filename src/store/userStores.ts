import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

type Store<State> = UseBoundStore<StoreApi<State>>;

const resetFunctions: (() => void)[] = [];
const hydrations: Promise<void>[] = [];

/** Creates an in-memory store that returns to `initialState` at sign-out. */
export function createUserStore<State extends object>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

/** Creates a store that survives a restart and returns to `initialState` at sign-out. */
export function createPersistedUserStore<State extends object>(
  name: string,
  initialState: State,
  schema: Pick<PersistOptions<State>, 'version' | 'migrate'> = { version: 1 },
): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `tidewire.${name}`,
      ...schema,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  hydrations.push(Promise.resolve(store.persist.rehydrate()));
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export async function waitForStoreHydration(): Promise<void> {
  await Promise.all(hydrations);
}

export function resetUserStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
