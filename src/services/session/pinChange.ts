import { callApi, isRejection } from '@/services/api';
import { createPersistedUserStore } from '@/store/userStores';

import { createPinCredentials, updateCredentials } from './credentials';

/** `isUnconfirmed` is true while the server may hold a newer PIN than the keychain. */
const pinChangeStore = createPersistedUserStore('pinChange', { isUnconfirmed: false });

async function storePin(pin: string): Promise<void> {
  await updateCredentials(createPinCredentials(pin));
  pinChangeStore.setState({ isUnconfirmed: false });
}

/** Sends a request that replaces the PIN on the server, then replaces the keychain's hash. */
export async function runPinChange<Result>(
  newPin: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const previousState = pinChangeStore.getState();
  pinChangeStore.setState({ isUnconfirmed: true });
  try {
    const result = await sendRequest();
    await storePin(newPin);
    return result;
  } catch (error) {
    if (isRejection(error)) pinChangeStore.setState(previousState);
    throw error;
  }
}

/** After a PIN change whose response was lost, stores `pin` if the server accepts it. */
export async function reconcilePinChange(pin: string): Promise<void> {
  if (!pinChangeStore.getState().isUnconfirmed) return;
  const profile = await callApi((api) => api.POST('/auth/pin/verify', { body: { pin } })).catch(
    () => undefined,
  );
  if (profile) await storePin(pin);
}
