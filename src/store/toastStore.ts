import { createUserStore } from './userStores';

export const useToastStore = createUserStore<{ toast?: { message: string } }>({});

/** Shows a short confirmation that disappears by itself. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}
