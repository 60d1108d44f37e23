import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ErrorBanner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListItem } from '@/components/ListItem';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getLanguage } from '@/i18n';
import { size, spacing } from '@/theme';

import { DestinationFlag } from './DestinationFlag';
import { formatCallingCode, formatDestination } from './presentation';
import {
  type CallRate,
  countAffordableMinutes,
  getMinutePrice,
  useCallAccountQuery,
  useCallRateSearchQuery,
} from './queries';
import { resolveRateQuery } from './resolveRateQuery';

const SEARCH_DEBOUNCE_MS = 200;

type Props = { onSelect: (callingCode: string) => void };

export function CallRateList({ onSelect }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const ratesQuery = useCallRateSearchQuery(resolveRateQuery(query, getLanguage()));
  const { data: account } = useCallAccountQuery();

  function renderRate(rate: CallRate) {
    const minutes = account ? countAffordableMinutes(account.credit, rate) : 0;
    const callingCode = formatCallingCode(rate);
    return (
      <ListItem
        title={formatDestination(rate.destination, rate.country, t)}
        subtitle={
          minutes > 0
            ? `${callingCode} · ${t('calls.rates.minutesLeft', { minutes })}`
            : callingCode
        }
        leading={<DestinationFlag countryCode={rate.country} />}
        trailing={
          <>
            <Text variant="rowTitle" isTabular>
              {formatMoney(getMinutePrice(rate))}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('calls.rates.priceUnit')}
            </Text>
          </>
        }
        onPress={() => onSelect(callingCode)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('calls.rates.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ErrorBanner error={ratesQuery.isFetchNextPageError && ratesQuery.error} />
      </View>
      <QueryView
        query={ratesQuery}
        errorTitle={t('calls.rates.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset rowCount={6} />}
      >
        {(rates) => (
          <GroupedList
            items={rates}
            getKey={({ prefix }) => prefix}
            getSectionTitle={() => t('calls.rates.billingUnit')}
            renderItem={renderRate}
            emptyView={
              <EmptyView
                icon={SearchIcon}
                title={t('calls.rates.emptyTitle')}
                message={t(query ? 'calls.rates.noMatchMessage' : 'calls.dialler.unavailable')}
                action={
                  query
                    ? { label: t('calls.rates.showAll'), onPress: () => setSearchText('') }
                    : undefined
                }
              />
            }
            isLoadingMore={ratesQuery.isFetchingNextPage}
            onEndReached={ratesQuery.loadNextPage}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: size.screenInset, paddingVertical: spacing.xs },
});
