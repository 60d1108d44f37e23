import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Sheet } from '@/components/Sheet';
import type { UserSummary } from '@/services/api';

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
      <Sheet title={user.displayName} isOpen={selectedUser !== undefined} onClose={onClose}>
        <Button
          variant="secondary"
          label={t('groups.messageMember')}
          onPress={() => {
            onClose();
            router.push(`/chats/new?userId=${user.id}`);
          }}
        />
        {chat.role === 'owner' && (
          <Button
            variant="destructive"
            label={t('groups.removeFromGroup')}
            onPress={() => {
              onClose();
              setIsConfirming(true);
            }}
          />
        )}
      </Sheet>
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
