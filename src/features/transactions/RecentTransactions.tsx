import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Transaction } from '@/services/api';

import { NoTransactionsView } from './NoTransactionsView';
import { TransactionListItem } from './TransactionListItem';
import { useRecentTransactionsQuery } from './queries';

const MAX_ROW_COUNT = 10;

/** The latest transactions by day, of one currency or of all. */
export function RecentTransactions({ currency }: { currency?: CurrencyCode }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const query = useRecentTransactionsQuery(currency);
  const openHistory = () => router.push({ pathname: '/transactions', params: { currency } });

  function renderDays(firstPage: Transaction[]) {
    if (firstPage.length === 0) return <NoTransactionsView />;
    const transactions = firstPage.slice(0, MAX_ROW_COUNT);
    const days = [...new Set(transactions.map(({ createdAt }) => formatDay(createdAt)))];
    return (
      <>
        {days.map((day, index) => (
          <Section
            key={day}
            title={day}
            action={
              index === 0 ? { label: t('transactions.filter'), onPress: openHistory } : undefined
            }
          >
            <ListGroup>
              {transactions
                .filter(({ createdAt }) => formatDay(createdAt) === day)
                .map((transaction) => (
                  <TransactionListItem key={transaction.id} transaction={transaction} />
                ))}
            </ListGroup>
          </Section>
        ))}
        {firstPage.length > MAX_ROW_COUNT && (
          <TextButton label={t('common.seeAll')} onPress={openHistory} />
        )}
      </>
    );
  }

  return (
    <QueryView query={query} errorTitle={t('transactions.loadFailed')}>
      {renderDays}
    </QueryView>
  );
}
