import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/services/adapters';
import { ApiError, callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';
import { showToast } from '@/store/toastStore';

export type LinkedMethod = Schemas['LinkedMethod'];

const queryKey = ['linkedMethods'];

function refetchMethods() {
  return queryClient.invalidateQueries({ queryKey });
}

export function useLinkedMethodsQuery() {
  return useQuery({
    queryKey,
    queryFn: () => callApi((api) => api.GET('/linked-methods')),
    select: ({ items }) => items,
    ...persistedQueryOptions,
  });
}

/** Returns the new card, or undefined if the user closed the form without submitting it. */
export async function addCard(): Promise<LinkedMethod | undefined> {
  const { methodId, formUrl, returnUrl } = await callApi((api) =>
    api.POST('/linked-methods/cards'),
  );
  await getAdapters().webBrowser.openHostedForm(formUrl, returnUrl);
  const card = await callApi((api) =>
    api.POST('/linked-methods/{methodId}/refresh', { params: { path: { methodId } } }),
  );
  if (card.status === 'declined') {
    const parameters = { reason: card.failureReason ?? '' };
    throw new ApiError('method_declined', { detail: `methodId=${methodId}`, parameters });
  }
  return card.status === 'active' ? card : undefined;
}

export function useAddCardMutation(onAdded?: (card: LinkedMethod) => void) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: addCard,
    onSuccess: async (card) => {
      if (!card) return;
      await refetchMethods();
      showToast(t('methods.cardAdded', { name: card.label }));
      onAdded?.(card);
    },
  });
}

export function useLinkWalletMutation() {
  return useMutation({
    mutationFn: (walletId: string) =>
      callApi((api) => api.POST('/linked-methods/wallets', { body: { walletId } })),
    onSuccess: refetchMethods,
  });
}

export function useSetDefaultMethodMutation() {
  return useMutation({
    mutationFn: (methodId: string) =>
      callApi((api) =>
        api.PUT('/linked-methods/{methodId}/default', { params: { path: { methodId } } }),
      ),
    onSuccess: refetchMethods,
  });
}

export function useRemoveMethodMutation() {
  return useMutation({
    mutationFn: (methodId: string) =>
      callApi((api) =>
        api.DELETE('/linked-methods/{methodId}', { params: { path: { methodId } } }),
      ),
    onSuccess: refetchMethods,
  });
}
