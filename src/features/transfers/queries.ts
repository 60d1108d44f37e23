import { useQuery } from '@tanstack/react-query';

import { callApi, type CurrencyCode } from '@/services/api';

export function useExchangeRateQuery(sourceCurrency: CurrencyCode, targetCurrency: CurrencyCode) {
  return useQuery({
    queryKey: ['rate', sourceCurrency, targetCurrency],
    queryFn: () =>
      callApi((api) =>
        api.GET('/rates/{sourceCurrency}/{targetCurrency}', {
          params: { path: { sourceCurrency, targetCurrency } },
        }),
      ),
    enabled: sourceCurrency !== targetCurrency,
  });
}
