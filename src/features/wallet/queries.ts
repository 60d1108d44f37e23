import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type CurrencyCode } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

const walletQueryOptions = queryOptions({
  queryKey: ['wallet'],
  queryFn: () => callApi((api) => api.GET('/wallet')),
  ...persistedQueryOptions,
});

export function useWalletQuery() {
  return useQuery(walletQueryOptions);
}

/** Returns 0 for a currency that is not open, and undefined until the wallet has loaded. */
export function useBalanceMinor(currency: CurrencyCode): number | undefined {
  const { data: wallet } = useWalletQuery();
  return (
    wallet && (wallet.balances.find((balance) => balance.currency === currency)?.amountMinor ?? 0)
  );
}

/** Returns `preferredCurrency` if it holds `minimumMinor`, or else the most valuable balance. */
export function useDefaultSourceCurrency(
  preferredCurrency: CurrencyCode,
  minimumMinor = 1,
): CurrencyCode {
  const balances = useWalletQuery().data?.balances ?? [];
  const preferredBalanceMinor = useBalanceMinor(preferredCurrency) ?? 0;
  if (preferredBalanceMinor >= minimumMinor) return preferredCurrency;

  const [largestBalance] = balances
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((first, second) => (second.displayAmountMinor ?? 0) - (first.displayAmountMinor ?? 0));
  return largestBalance?.currency ?? preferredCurrency;
}

export function useOpenBalanceMutation() {
  return useMutation({
    mutationFn: (currency: CurrencyCode) =>
      callApi((api) => api.PUT('/wallet/balances/{currency}', { params: { path: { currency } } })),
    onSuccess: (wallet) => queryClient.setQueryData(walletQueryOptions.queryKey, wallet),
  });
}
