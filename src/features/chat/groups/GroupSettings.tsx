import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { GroupedList } from '@/components/GroupedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UserListItem } from '@/components/UserListItem';
import { useProfile } from '@/hooks/useProfile';
import type { UserSummary } from '@/services/api';
import { size } from '@/theme';

import { useChatMembersQuery } from '../queries';
import type { Chat } from '../types';
import { GroupOptions } from './GroupOptions';
import { MemberSheet } from './MemberSheet';

export function GroupSettings({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const membersQuery = useChatMembersQuery(chat.id);
  const [selectedUser, setSelectedUser] = useState<UserSummary>();

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('groups.settings')}>
          <ConnectivityBanner updatedAtMs={membersQuery.dataUpdatedAt} />
        </ScreenHeader>
      }
    >
      <GroupedList
        header={<GroupOptions chat={chat} />}
        items={membersQuery.data ?? []}
        getKey={({ user }) => user.id}
        getSectionTitle={() => t('groups.memberCount', { count: chat.memberCount })}
        renderItem={({ user, role }) => (
          <UserListItem
            user={user}
            badge={role === 'owner' ? { label: t('groups.owner'), tone: 'primary' } : undefined}
            onPress={user.id === userId ? undefined : () => setSelectedUser(user)}
          />
        )}
        emptyView={
          <View style={styles.membersStatus}>
            <QueryView query={membersQuery} errorTitle={t('groups.membersFailed')}>
              {() => null}
            </QueryView>
          </View>
        }
      />
      <MemberSheet
        chat={chat}
        selectedUser={selectedUser}
        onClose={() => setSelectedUser(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ membersStatus: { marginTop: size.cardGap } });
