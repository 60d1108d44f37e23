import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LoanReceiptDetails } from '@/features/loans';
import { createTransactionQuery, formatReceiptText, ReceiptView } from '@/features/transactions';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import type { Transaction } from '@/services/api';
import { spacing } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { getCachedPaymentAmount, isExternalPayment } from './externalPayment';
import { ExternalPaymentReceipt } from './ExternalPaymentReceipt';
import { MessageCounterpartyButton } from './MessageCounterpartyButton';
import { RepeatPaymentButton } from './RepeatPaymentButton';
import { SendAgainButton } from './SendAgainButton';

/** Separate from `transactions`, because it imports features that depend on that one. */
export function ReceiptScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ transactionId: string; isNew?: string }>();
  const query = useQuery(createTransactionQuery(params.transactionId));
  return (
    <QueryScreen
      query={query}
      title={t('transactions.receipt.title')}
      errorTitle={t('transactions.receipt.loadFailed')}
    >
      {(transaction) => <Receipt transaction={transaction} isNew={Boolean(params.isNew)} />}
    </QueryScreen>
  );
}

function Receipt({ transaction, isNew }: { transaction: Transaction; isNew: boolean }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { counterparty, direction } = transaction;
  const isExternal = isExternalPayment(transaction);
  const messageButton = counterparty && <MessageCounterpartyButton user={counterparty} />;

  function shareReceipt() {
    const text = formatReceiptText(transaction, t, formatter, getCachedPaymentAmount(transaction));
    void getAdapters().systemUi.shareText(text);
  }

  return (
    <Screen
      isRefreshable
      header={
        <ScreenHeader
          hasBackButton={!isNew}
          actions={
            <IconButton
              icon={ShareIcon}
              label={t('transactions.receipt.share')}
              onPress={shareReceipt}
            />
          }
        />
      }
      footer={
        <>
          {isExternal && <RepeatPaymentButton transaction={transaction} isNew={isNew} />}
          {direction === 'credit' && messageButton}
          {isNew ? (
            <Button label={t('common.done')} onPress={navigateBack} />
          ) : (
            <SendAgainButton transaction={transaction} />
          )}
        </>
      }
    >
      {isExternal ? (
        <ExternalPaymentReceipt transaction={transaction} />
      ) : (
        <ReceiptView transaction={transaction} />
      )}
      <LoanReceiptDetails transaction={transaction} />
      {direction === 'debit' && messageButton && (
        <View style={styles.secondaryAction}>{messageButton}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Adjoins the footer but scrolls, so that it covers no details on a compact screen.
  secondaryAction: { marginTop: 'auto', marginBottom: -spacing.lg },
});
