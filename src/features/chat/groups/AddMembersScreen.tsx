import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { UserSummary } from '@/services/api';
import { navigateBack } from '@/utils/navigation';

import { useChatMembersQuery } from '../queries';
import { MemberPicker } from './MemberPicker';
import { useAddMembersMutation } from './mutations';

export function AddMembersScreen() {
  const { t } = useTranslation();
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  const membersQuery = useChatMembersQuery(chatId);
  const addition = useAddMembersMutation(chatId);
  const [selectedUsers, setSelectedUsers] = useState<UserSummary[]>([]);
  const userIds = selectedUsers.map(({ id }) => id);

  return (
    <Screen
      header={<ScreenHeader title={t('groups.addMembers')} />}
      footer={
        membersQuery.data && (
          <>
            <ErrorBanner error={addition.error} />
            <Button
              label={
                userIds.length > 0
                  ? t('groups.addCount', { count: userIds.length })
                  : t('groups.chooseMembers')
              }
              isDisabled={userIds.length === 0}
              isLoading={addition.isPending}
              onPress={() => addition.mutate(userIds, { onSuccess: navigateBack })}
            />
          </>
        )
      }
    >
      <QueryView query={membersQuery} errorTitle={t('groups.membersFailed')}>
        {(members) => (
          <MemberPicker
            memberIds={members.map(({ user }) => user.id)}
            selectedUsers={selectedUsers}
            onChange={setSelectedUsers}
          />
        )}
      </QueryView>
    </Screen>
  );
}
