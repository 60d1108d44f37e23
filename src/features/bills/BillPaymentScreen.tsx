import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createExternalPaymentQuery, type ExternalPayment } from '@/features/funding';
import { ProviderGate } from '@/features/methods';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { parseAmountMinorParam } from '@/utils/routeParams';

import { BillForm } from './BillForm';
import { type SavedBiller, useBillerQuery, useSavedBillersQuery } from './queries';

/** `savedBillerId` or `paymentId` fills the form in. */
type Params = {
  billerId: string;
  savedBillerId?: string;
  paymentId?: string;
  amountMinor?: string;
};

function isAccountOfPayment(
  { biller, fieldValues }: SavedBiller,
  payment: ExternalPayment | undefined,
) {
  return (
    biller.id === payment?.billerId &&
    biller.fields.every(({ key }) => fieldValues[key] === payment.fieldValues?.[key])
  );
}

export function BillPaymentScreen() {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const params = useLocalSearchParams<Params>();
  const billerQuery = useBillerQuery(params.billerId);
  const savedQuery = useSavedBillersQuery();
  const paymentQuery = useQuery(createExternalPaymentQuery(params.paymentId));

  const payment = paymentQuery.data;
  const saved = savedQuery.data?.find(
    (item) => item.id === params.savedBillerId || isAccountOfPayment(item, payment),
  );
  const isPrefillLoading = [savedQuery, paymentQuery].some(
    ({ isLoading, isFetched }) => isLoading && !isFetched,
  );
  const header = (
    <ScreenHeader
      title={t('bills.payTitle')}
      actions={
        saved && (
          <IconButton
            icon={PencilLineIcon}
            label={t('bills.edit')}
            onPress={() => router.push(`/saved-billers/${saved.id}`)}
          />
        )
      }
    />
  );

  return (
    <ProviderGate title={t('bills.payTitle')}>
      {billerQuery.data?.isActive && !isPrefillLoading ? (
        <BillForm
          header={header}
          biller={billerQuery.data}
          saved={saved}
          initialFieldValues={(payment ?? saved)?.fieldValues}
          initialAmountMinor={
            parseAmountMinorParam(params.amountMinor) ??
            payment?.amount.amountMinor ??
            saved?.lastAmountMinor
          }
        />
      ) : (
        <PaymentScreen header={header}>
          <QueryView query={billerQuery} errorTitle={t('bills.billerLoadFailed')}>
            {({ isActive, name }) =>
              isActive ? (
                <ListSkeleton />
              ) : (
                <EmptyView
                  icon={ReceiptTextIcon}
                  title={name}
                  message={formatErrorCode('biller_inactive')}
                  action={{ label: t('bills.browse'), onPress: () => router.dismissTo('/bills') }}
                />
              )
            }
          </QueryView>
        </PaymentScreen>
      )}
    </ProviderGate>
  );
}
