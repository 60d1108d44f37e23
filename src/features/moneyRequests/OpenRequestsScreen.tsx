import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useProfile } from '@/hooks/useProfile';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { size, spacing } from '@/theme';

import { MoneyRequestCard } from './MoneyRequestCard';
import { UnknownRequesterBanner } from './UnknownRequesterBanner';
import { getCounterparty } from './describeRequest';
import { type MoneyRequest, useOpenRequestsQuery, useRecentRequestsQuery } from './queries';

export function OpenRequestsScreen() {
  const { t } = useTranslation();
  const query = useOpenRequestsQuery();
  const { data: persistedRequests = [], dataUpdatedAt } = useRecentRequestsQuery();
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
      <FlashList
        data={query.data ?? (query.isPaused ? persistedRequests : [])}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OpenRequestCard request={item} />}
        ListEmptyComponent={
          <QueryView query={query} errorTitle={t('moneyRequests.loadFailed')}>
            {() => (
              <EmptyView
                icon={HandCoinsIcon}
                title={t('moneyRequests.emptyTitle')}
                message={t('moneyRequests.emptyMessage')}
                action={{ label: t('moneyRequests.title'), onPress: () => router.push('/request') }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={query.loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function OpenRequestCard({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const user = getCounterparty(request, useProfile().id) ?? request.requester;
  return (
    <View style={styles.card}>
      <MoneyRequestCard request={request}>
        <View style={styles.party}>
          <UserAvatar user={user} diameter={spacing.xxxl} />
          <View style={styles.name}>
            <Text variant="label" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              @{user.handle}
            </Text>
          </View>
          <TextButton
            label={t('moneyRequests.openChat')}
            onPress={() => router.push(`/chats/${request.chatId}`)}
          />
        </View>
        <UnknownRequesterBanner key={request.chatId} chatId={request.chatId} />
      </MoneyRequestCard>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.screenInset },
  card: { paddingBottom: size.cardGap },
  party: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
