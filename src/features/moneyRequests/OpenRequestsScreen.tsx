import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { size } from '@/theme';

import { OpenRequestCard } from './OpenRequestCard';
import { useOpenRequestsQuery, useRecentRequestsQuery } from './queries';

export function OpenRequestsScreen() {
  const { t } = useTranslation();
  const query = useOpenRequestsQuery();
  const { data: persistedRequests, dataUpdatedAt } = useRecentRequestsQuery();
  const refreshControl = useRefreshControl();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('moneyRequests.openTitle')}>
          <ConnectivityBanner updatedAtMs={dataUpdatedAt} />
          <ErrorBanner error={query.isFetchNextPageError && query.error} />
        </ScreenHeader>
      }
    >
      <QueryView
        query={{ ...query, data: query.data ?? (query.isPaused ? persistedRequests : undefined) }}
        errorTitle={t('moneyRequests.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset />}
      >
        {(requests) =>
          requests.length === 0 ? (
            <EmptyView
              icon={HandCoinsIcon}
              title={t('moneyRequests.emptyTitle')}
              message={t('moneyRequests.emptyMessage')}
              action={{ label: t('moneyRequests.title'), onPress: () => router.push('/request') }}
            />
          ) : (
            <FlashList
              data={requests}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <OpenRequestCard request={item} />}
              ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
              onEndReached={query.loadNextPage}
              refreshControl={refreshControl}
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: size.screenInset } });
