import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LoanReceiptDetails } from '@/features/loans';
import { createTransactionQuery, formatReceiptText, ReceiptView } from '@/features/transactions';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import type { Transaction } from '@/services/api';
import { navigateBack } from '@/utils/navigation';

import {
  ExternalPaymentReceipt,
  getLoadedPaymentAmount,
  isExternalPayment,
  RepeatPaymentButton,
} from './ExternalPaymentReceipt';
import { MessageCounterpartyButton } from './MessageCounterpartyButton';
import { SendAgainButton } from './SendAgainButton';

/** The receipt route. It sits above the payment features, so that it can show their details. */
export function ReceiptScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { transactionId, isNew } = useLocalSearchParams<{
    transactionId: string;
    isNew?: string;
  }>();
  const query = useQuery(createTransactionQuery(transactionId));
  const counterparty = query.data?.counterparty;

  function shareReceipt(transaction: Transaction) {
    const text = formatReceiptText(transaction, t, formatter, getLoadedPaymentAmount(transaction));
    void getAdapters().systemUi.shareText(text);
  }

  return (
    <Screen
      isRefreshable
      header={
        <ScreenHeader
          hasBackButton={!isNew}
          actions={
            query.data && (
              <IconButton
                icon={ShareIcon}
                label={t('transactions.receipt.share')}
                onPress={() => shareReceipt(query.data)}
              />
            )
          }
        />
      }
      footer={
        <>
          {query.data && isExternalPayment(query.data) && (
            <RepeatPaymentButton transaction={query.data} isNew={Boolean(isNew)} />
          )}
          {counterparty && <MessageCounterpartyButton user={counterparty} />}
          {isNew ? (
            <Button label={t('common.done')} onPress={navigateBack} />
          ) : (
            query.data && <SendAgainButton transaction={query.data} />
          )}
        </>
      }
    >
      <QueryView query={query} errorTitle={t('transactions.receipt.loadFailed')}>
        {(transaction) => (
          <>
            {isExternalPayment(transaction) ? (
              <ExternalPaymentReceipt transaction={transaction} />
            ) : (
              <ReceiptView transaction={transaction} />
            )}
            <LoanReceiptDetails transaction={transaction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
