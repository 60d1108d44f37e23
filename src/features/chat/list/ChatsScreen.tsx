import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';

import { recentChatsQuery } from '../queries';
import { ChatList } from './ChatList';
import { ChatSearchResults } from './ChatSearchResults';

export function ChatsScreen() {
  const { t } = useTranslation();
  const chatsQuery = useQuery(recentChatsQuery);
  const [searchText, setSearchText] = useState('');
  const isCompact = useIsCompactScreen();
  const search = searchText.trim();

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('shell.tabs.chats')}>
          <ConnectivityBanner updatedAtMs={chatsQuery.dataUpdatedAt} />
          <SearchField label={t('chats.search')} value={searchText} onChangeText={setSearchText} />
          {!search && (
            <View style={styles.actions}>
              <Button
                isSmall
                icon={isCompact ? undefined : SquarePenIcon}
                label={t('chats.newChat')}
                onPress={() => router.push('/chats/new')}
                style={styles.action}
              />
              <Button
                isSmall
                variant="surface"
                icon={isCompact ? undefined : UsersIcon}
                label={t('groups.newGroup')}
                onPress={() => router.push('/chats/new-group')}
                style={styles.action}
              />
            </View>
          )}
        </TabHeader>
      }
    >
      <QueryView
        query={chatsQuery}
        errorTitle={t('chats.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset rowCount={7} />}
      >
        {(page) =>
          search ? (
            <ChatSearchResults search={search} recentChats={page.items} />
          ) : (
            <ChatList firstPage={page} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginVertical: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
