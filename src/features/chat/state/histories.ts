import { ApiError, type ApiClient, type ApiResult, callApi } from '@/services/api';
import { useRealtimeStore } from '@/services/realtime';
import { getAccessToken } from '@/store/sessionStore';
import { createUserStore } from '@/store/userStores';

import { type HistoriesByChatId, HistorySync } from '../delivery/HistorySync';

export const useHistoryStore = createUserStore<HistoriesByChatId>({});

export function isSocketConnected(): boolean {
  return useRealtimeStore.getState().isConnected;
}

/** Rejects a response that arrives after sign-out, so that it cannot refill the erased store. */
async function callApiInSession<Data>(sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>) {
  const accessToken = getAccessToken();
  const data = await callApi(sendRequest);
  if (getAccessToken() === accessToken) return data;
  throw new ApiError('unauthenticated', {
    detail: 'session ended during the request',
    status: 401,
  });
}

export async function fetchMessagePage(chatId: string, beforeSequence: number) {
  const params = { path: { chatId }, query: { beforeSequence } };
  const page = await callApiInSession((api) => api.GET('/chats/{chatId}/messages', { params }));
  return page.items;
}

export const historySync = new HistorySync({
  store: useHistoryStore,
  isConnected: isSocketConnected,
  fetchPage: fetchMessagePage,
  fetchChanges(chatId, afterRevision) {
    const params = { path: { chatId }, query: { afterRevision } };
    return callApiInSession((api) => api.GET('/chats/{chatId}/sync', { params }));
  },
});
