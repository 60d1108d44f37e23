import { useSavedBillersQuery } from '@/features/bills';

export function useBillerCurrency(savedBillerId: string | undefined) {
  const { data: savedBillers, isLoading } = useSavedBillersQuery();
  return {
    currency: savedBillers?.find(({ id }) => id === savedBillerId)?.biller.currency,
    isLoading: isLoading && savedBillerId !== undefined,
  };
}
