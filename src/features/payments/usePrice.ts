import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useBalanceMinor } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi, hasErrorCode, type Money, type Schemas } from '@/services/api';

const QUOTE_DEBOUNCE_MS = 200;
/** Leaves one minute of the quote's five-minute TTL for the review. */
const MAX_QUOTE_AGE_MS = 240_000;

type PriceRequest = Omit<Schemas['QuoteRequest'], 'amountMinor'> & {
  amountMinor: number | undefined;
};

/** What a payment costs. `quote` is absent when no conversion is needed. */
export type Price = {
  source: Money;
  target: Money;
  fee: Money;
  total: Money;
  quote?: Schemas['Quote'];
};

function createSameCurrencyPrice(money: Money): Price {
  return { source: money, target: money, fee: { ...money, amountMinor: 0 }, total: money };
}

function createQuotedPrice(quote: Schemas['Quote']): Price {
  const { source, target, feeMinor, totalMinor } = quote;
  return {
    source,
    target,
    fee: { ...source, amountMinor: feeMinor },
    total: { ...source, amountMinor: totalMinor },
    quote,
  };
}

function calculateShortfall(total: Money, balanceMinor: number | undefined): Money | undefined {
  if (balanceMinor === undefined || total.amountMinor <= balanceMinor) return undefined;
  return { ...total, amountMinor: total.amountMinor - balanceMinor };
}

/** Prices a payment from one balance, with a server quote when the currencies differ. */
export function usePrice({ amountMinor, ...request }: PriceRequest) {
  const { formatError, formatErrorCode } = useFormatter();
  const balanceMinor = useBalanceMinor(request.sourceCurrency);
  const [debouncedAmountMinor] = useDebounce(amountMinor, QUOTE_DEBOUNCE_MS, { leading: true });
  const needsQuote = amountMinor !== undefined && request.sourceCurrency !== request.targetCurrency;

  const quoteQuery = useQuery({
    queryKey: ['quote', request, amountMinor],
    queryFn: needsQuote
      ? () => callApi((api) => api.POST('/quotes', { body: { ...request, amountMinor } }))
      : skipToken,
    enabled: needsQuote && amountMinor === debouncedAmountMinor,
    select: createQuotedPrice,
    // The figures under review change only through `refreshQuote`, never in the background.
    staleTime: 'static',
    gcTime: 0,
  });

  function getPrice(): Price | undefined {
    if (amountMinor === undefined) return undefined;
    return needsQuote
      ? quoteQuery.data
      : createSameCurrencyPrice({ currency: request.sourceCurrency, amountMinor });
  }

  const price = getPrice();
  const shortfall = price && calculateShortfall(price.total, balanceMinor);
  const refreshQuote = () => void quoteQuery.refetch();

  return {
    price,
    isPricing: needsQuote && (quoteQuery.isPending || quoteQuery.isFetching),
    quoteErrorMessage: quoteQuery.error ? formatError(quoteQuery.error) : undefined,
    /** True if the quote failed because of the amount, so that a retry cannot succeed. */
    isAmountOutOfRange: hasErrorCode(quoteQuery.error, 'amount_too_small', 'amount_too_large'),
    shortfall,
    shortfallMessage: shortfall ? formatErrorCode('insufficient_funds') : undefined,
    refreshQuote,
    refreshExpiringQuote: () => {
      if (needsQuote && Date.now() - quoteQuery.dataUpdatedAt > MAX_QUOTE_AGE_MS) refreshQuote();
    },
    /** Replaces the quote if `error` says that the server no longer accepts it. */
    handleRejection: (error: unknown) => {
      if (hasErrorCode(error, 'rate_changed', 'quote_expired', 'quote_used', 'quote_mismatch')) {
        refreshQuote();
      }
    },
  };
}
