import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { TextButton } from '@/components/TextButton';
import { UserListItem } from '@/components/UserListItem';

import { useBlockedUsersQuery, useUnblockUserMutation } from './queries';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const usersQuery = useBlockedUsersQuery();
  const blockRemoval = useUnblockUserMutation();

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('blocks.title')}>
          {usersQuery.data && <ConnectivityBanner updatedAtMs={usersQuery.dataUpdatedAt} />}
          <ErrorBanner error={blockRemoval.error} />
        </ScreenHeader>
      }
    >
      <QueryView
        query={usersQuery}
        errorTitle={t('blocks.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset />}
      >
        {(users) =>
          users.length === 0 ? (
            <EmptyView
              icon={ShieldCheckIcon}
              title={t('blocks.emptyTitle')}
              message={t('blocks.emptyMessage')}
            />
          ) : (
            <GroupedList
              items={users}
              getKey={({ id }) => id}
              renderItem={(user) => (
                <UserListItem
                  user={user}
                  trailing={
                    blockRemoval.isPending && blockRemoval.variables === user.id ? (
                      <Spinner />
                    ) : (
                      <TextButton
                        label={t('blocks.unblock')}
                        onPress={() => blockRemoval.mutate(user.id)}
                      />
                    )
                  }
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
