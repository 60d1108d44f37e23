import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export type Loan = Schemas['Loan'];
export type LoanOffer = Schemas['LoanOffer'];
export type Instalment = Schemas['Instalment'];

const overviewQueryOptions = queryOptions({
  queryKey: ['loans'],
  queryFn: () => callApi((api) => api.GET('/loans')),
  ...persistedQueryOptions,
});

export function useLoansQuery() {
  return useQuery(overviewQueryOptions);
}

/** Starts from the persisted overview, so that a loan opens at once and offline. */
export function useLoanQuery(loanId: string) {
  const overview = queryClient.getQueryState(overviewQueryOptions.queryKey);
  return useQuery({
    queryKey: ['loans', loanId],
    queryFn: () => callApi((api) => api.GET('/loans/{loanId}', { params: { path: { loanId } } })),
    initialData: () => overview?.data?.loans.find(({ id }) => id === loanId),
    initialDataUpdatedAt: overview?.dataUpdatedAt,
    staleTime: 0,
  });
}

export function useLoanPreviewQuery(terms: Schemas['LoanTerms'] | undefined) {
  return useQuery({
    queryKey: ['loanPreview', terms],
    queryFn: terms
      ? () => callApi((api) => api.POST('/loan-previews', { body: terms }))
      : skipToken,
    // The figures under review do not change in the background.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useWithdrawLoanMutation(loanId: string) {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/loans/{loanId}/withdrawal', { params: { path: { loanId } } })),
    onSettled: () => void invalidateLoans(),
  });
}

export function invalidateLoans(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: overviewQueryOptions.queryKey });
}
