import { router, useLocalSearchParams } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { ErrorBanner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { parseCurrencyCode } from '@/config/currencies';
import { useFormatter } from '@/hooks/useFormatter';

import { NoTransactionsView } from './NoTransactionsView';
import { TransactionFilterChips } from './TransactionFilterChips';
import { TransactionListItem } from './TransactionListItem';
import {
  type TransactionFilter,
  useRecentTransactionsQuery,
  useTransactionHistoryQuery,
} from './queries';

const SEARCH_DEBOUNCE_MS = 200;

export function TransactionListScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const params = useLocalSearchParams<{ currency?: string; focus?: string }>();
  const [filter, setFilter] = useState<TransactionFilter>({
    currency: parseCurrencyCode(params.currency),
  });
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);

  const historyQuery = useTransactionHistoryQuery({ ...filter, search });
  const recentQuery = useRecentTransactionsQuery(filter.currency);
  const cachedPage = filter.type || search ? undefined : recentQuery.data;
  const isFiltered = Boolean(filter.currency ?? filter.type ?? search);

  function clearFilters() {
    setFilter({});
    setSearchText('');
  }

  const emptyView = isFiltered ? (
    <EmptyView
      icon={SearchIcon}
      title={t('transactions.noMatchTitle')}
      message={t('transactions.noMatchMessage')}
      action={{ label: t('transactions.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <NoTransactionsView />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('transactions.title')}
          actions={
            <IconButton
              icon={DownloadIcon}
              label={t('statements.title')}
              onPress={() =>
                router.push({ pathname: '/statement', params: { currency: filter.currency } })
              }
            />
          }
        >
          <SearchField
            label={t('transactions.search')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus={params.focus === 'search'}
          />
          <TransactionFilterChips filter={filter} onChange={setFilter} />
          <ConnectivityBanner updatedAtMs={recentQuery.dataUpdatedAt} />
          <ErrorBanner error={historyQuery.isFetchNextPageError && historyQuery.error} />
        </ScreenHeader>
      }
    >
      <QueryView
        query={{ ...historyQuery, data: historyQuery.data ?? cachedPage }}
        errorTitle={t('transactions.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset rowCount={8} />}
      >
        {(transactions) => (
          <GroupedList
            items={transactions}
            getKey={({ id }) => id}
            getSectionTitle={({ createdAt }) => formatDay(createdAt)}
            renderItem={(transaction) => <TransactionListItem transaction={transaction} />}
            emptyView={emptyView}
            isLoadingMore={historyQuery.isFetchingNextPage}
            onEndReached={historyQuery.loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
