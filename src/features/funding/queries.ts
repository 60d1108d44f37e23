import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type CurrencyCode, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export type CountryRule = Schemas['CountryRule'];
export type ExternalPayment = Schemas['ExternalPayment'];
export type FundingDirection = Schemas['FundingDirection'];

export function useCountryRulesQuery() {
  return useQuery({
    queryKey: ['countryRules'],
    queryFn: () => callApi((api) => api.GET('/country-rules')),
    select: ({ items }) => items,
    ...persistedQueryOptions,
  });
}

// The keys below start with "transactions", so that every change of a transaction refetches them.

export function useAllowanceQuery(query: {
  direction: FundingDirection;
  country: string;
  currency: CurrencyCode;
}) {
  return useQuery({
    queryKey: ['transactions', 'allowance', query],
    queryFn: () => callApi((api) => api.GET('/funding-allowance', { params: { query } })),
  });
}

/** Not persisted, so that no bank account is stored on the device. */
export function useRecentBeneficiariesQuery(isEnabled: boolean) {
  return useQuery({
    queryKey: ['transactions', 'recentBeneficiaries'],
    queryFn: () => callApi((api) => api.GET('/recent-beneficiaries')),
    select: ({ items }) => items,
    enabled: isEnabled,
  });
}

export function createExternalPaymentQuery(paymentId: string | undefined) {
  return queryOptions({
    queryKey: ['transactions', 'externalPayment', paymentId],
    queryFn: paymentId
      ? () =>
          callApi((api) =>
            api.GET('/external-payments/{paymentId}', { params: { path: { paymentId } } }),
          )
      : skipToken,
  });
}

export function useCancelPaymentMutation(paymentId: string) {
  return useMutation({
    mutationFn: () =>
      callApi((api) =>
        api.POST('/external-payments/{paymentId}/cancel', { params: { path: { paymentId } } }),
      ),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
