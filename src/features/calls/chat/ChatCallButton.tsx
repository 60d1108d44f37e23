import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import { type Chat, useChatMembersQuery } from '@/features/chat';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/store/toastStore';

import { useCallUser } from './useCallUser';

export function ChatCallButton({ chat: { id, peer } }: { chat: Chat }) {
  const { t } = useTranslation();
  const callUser = useCallUser(id);
  if (!peer) return <GroupCallButton chatId={id} />;

  return (
    <IconButton
      icon={PhoneIcon}
      label={t('calls.callUser', { name: peer.displayName })}
      onPress={() => callUser(peer)}
    />
  );
}

function GroupCallButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const callUser = useCallUser(chatId);
  const membersQuery = useChatMembersQuery(chatId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const users =
    membersQuery.data?.map(({ user }) => user).filter(({ id }) => id !== profile.id) ?? [];

  function openPicker() {
    if (users.length > 0 || membersQuery.isLoading) setIsPickerOpen(true);
    else if (membersQuery.data) showToast(t('calls.noOtherMembers'));
    else if (membersQuery.isPaused) showToast(t('calls.dialler.offline'));
    else {
      showToast(t('calls.membersLoadFailed'));
      void membersQuery.refetch();
    }
  }

  function callMember(userId: string) {
    const user = users.find(({ id }) => id === userId);
    if (user) callUser(user);
  }

  return (
    <>
      <IconButton icon={PhoneIcon} label={t('calls.callMember')} onPress={openPicker} />
      <PickerSheet
        title={t('calls.callMember')}
        isOpen={isPickerOpen && users.length > 0}
        onClose={() => setIsPickerOpen(false)}
        value={undefined}
        onSelect={callMember}
        options={users.map((user) => ({
          value: user.id,
          title: user.displayName,
          subtitle: `@${user.handle}`,
          leading: <UserAvatar user={user} />,
        }))}
      />
    </>
  );
}
