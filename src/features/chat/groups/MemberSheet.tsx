import { router } from 'expo-router';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import type { UserSummary } from '@/services/api';

import { ActionSheet } from '../ActionSheet';
import type { Chat } from '../types';
import { useLastDefined } from '../useLastDefined';
import { useRemoveMemberMutation } from './mutations';

type Props = { chat: Chat; selectedUser: UserSummary | undefined; onClose: () => void };

export function MemberSheet({ chat, selectedUser, onClose }: Props) {
  const { t } = useTranslation();
  const user = useLastDefined(selectedUser);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveMemberMutation(chat.id);
  if (!user) return null;

  function closeConfirmation() {
    removal.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ActionSheet
        title={user.displayName}
        isOpen={selectedUser !== undefined}
        onClose={onClose}
        actions={[
          {
            label: t('groups.messageMember'),
            icon: MessageCircleIcon,
            onPress: () => router.push(`/chats/new?userId=${user.id}`),
          },
          chat.role === 'owner' && {
            label: t('groups.removeFromGroup'),
            icon: UserXIcon,
            tone: 'error',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('groups.removeTitle', { name: user.displayName })}
        message={t('groups.removeMessage')}
        confirmLabel={t('groups.remove')}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(user.id, { onSuccess: closeConfirmation })}
      />
    </>
  );
}
