import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import PackageIcon from 'lucide-react-native/icons/package';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Chip, ChipRow } from '@/components/Chip';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { size, spacing } from '@/theme';

import { ParcelCard } from './ParcelCard';
import { PARCEL_STATUSES } from './presentation';
import { invalidateParcelQueries, useParcelHistoryQuery, useParcelsQuery } from './queries';
import type { ParcelStatus } from './types';
import { UsAddressCard } from './UsAddressCard';

export function ParcelListScreen() {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const [status, setStatus] = useState<ParcelStatus>();
  const recentQuery = useParcelsQuery();
  const historyQuery = useParcelHistoryQuery(status);
  const parcels =
    historyQuery.data ?? recentQuery.data?.filter((parcel) => !status || parcel.status === status);
  const addAction = { label: t('parcels.add'), onPress: () => router.push('/parcels/new') };

  const listHeader = (
    <View style={styles.header}>
      <UsAddressCard isErrorHidden={!parcels} />
      {(status || Boolean(parcels?.length)) && (
        <ChipRow>
          {[undefined, ...PARCEL_STATUSES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? t(`parcels.statuses.${option}`) : t('common.all')}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  const emptyView = (
    <QueryView
      query={{ ...historyQuery, data: parcels, refetch: invalidateParcelQueries }}
      errorTitle={t('parcels.loadFailed')}
    >
      {() => (
        <EmptyView
          icon={PackageIcon}
          title={t(status ? 'parcels.noMatchTitle' : 'parcels.emptyTitle')}
          message={t(status ? 'parcels.noMatchMessage' : 'parcels.emptyMessage')}
          action={
            status
              ? { label: t('parcels.showAll'), onPress: () => setStatus(undefined) }
              : addAction
          }
        />
      )}
    </QueryView>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader
          title={t('shell.tabs.parcels')}
          actions={<IconButton icon={PlusIcon} {...addAction} />}
        >
          <ConnectivityBanner
            updatedAtMs={historyQuery.dataUpdatedAt || recentQuery.dataUpdatedAt}
          />
          <ErrorBanner error={historyQuery.isFetchNextPageError && historyQuery.error} />
        </TabHeader>
      }
    >
      <FlashList
        data={parcels}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ParcelCard parcel={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyView}
        ListFooterComponent={historyQuery.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={historyQuery.loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenInset },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
