import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { callApi, type Schemas } from '@/services/api';
import { createUserStore } from '@/store/userStores';
import { playErrorHaptic } from '@/utils/haptics';

/** The checkout is not a route parameter, so that a link cannot supply a shop's name. */
export const useCheckoutStore = createUserStore<{ checkout?: Schemas['Checkout'] }>({});

/** Resolves a scanned or typed code on the server, then opens the checkout. */
export function useMerchantLookup() {
  const { mutate, reset, variables, error, isPending } = useMutation({
    mutationFn: (body: Schemas['MerchantLookup']) =>
      callApi((api) => api.POST('/merchants/lookup', { body })),
    onError: playErrorHaptic,
  });

  function lookUpMerchant(lookup: Schemas['MerchantLookup']) {
    mutate(lookup, {
      onSuccess: (checkout) => {
        useCheckoutStore.setState({ checkout });
        router.push('/pay/checkout');
      },
    });
  }

  return { lookUpMerchant, clearError: reset, latestLookup: variables, error, isPending };
}
