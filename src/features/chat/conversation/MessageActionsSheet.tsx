import CopyIcon from 'lucide-react-native/icons/copy';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ReplyIcon from 'lucide-react-native/icons/reply';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useShareFile } from '@/features/files';
import { useCopyText } from '@/hooks/useCopyText';
import { useProfile } from '@/hooks/useProfile';

import { ActionSheet } from '../ActionSheet';
import { isStoredMessage, type MessageItem } from '../messageItem';
import { useDeleteMessageMutation } from '../mutations';
import { useHistoryStore } from '../state/histories';
import { outbox } from '../state/outbox';
import type { ChatMessage } from '../types';
import { useLastDefined } from '../useLastDefined';

type Props = {
  selection: MessageItem | undefined;
  canWrite: boolean;
  onClose: () => void;
  onReply: (message: ChatMessage) => void;
  onEdit: (message: ChatMessage) => void;
};

/** Follows an outbox entry that is sent while its sheet is open. */
function useCurrentItem(item: MessageItem | undefined): MessageItem | undefined {
  return useHistoryStore(
    (histories) =>
      (item && histories[item.chatId]?.messages.findLast(({ id }) => id === item.id)) ?? item,
  );
}

export function MessageActionsSheet({ selection, canWrite, onClose, onReply, onEdit }: Props) {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const copyText = useCopyText();
  const shareRequest = useShareFile();
  const deletion = useDeleteMessageMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const item = useCurrentItem(useLastDefined(selection));
  if (!item) return null;

  const message = isStoredMessage(item) ? item : undefined;
  const { body } = item;
  const storedFile = message?.file;
  const isOwnContent = !message || (message.sender.id === userId && Boolean(body ?? storedFile));
  const canEdit = message?.kind === 'text' && isOwnContent && canWrite;

  function closeConfirmation() {
    deletion.reset();
    setIsConfirming(false);
  }

  function deleteItem(target: MessageItem) {
    if (isStoredMessage(target)) {
      deletion.mutate(target, { onSuccess: closeConfirmation });
    } else {
      outbox.removeEntry(target.id);
      closeConfirmation();
    }
  }

  return (
    <>
      <ActionSheet
        title={t('chat.message')}
        isOpen={selection !== undefined}
        onClose={onClose}
        actions={[
          message &&
            canWrite && {
              label: t('chat.reply'),
              icon: ReplyIcon,
              onPress: () => onReply(message),
            },
          body !== undefined && {
            label: t('chat.copy'),
            icon: CopyIcon,
            onPress: () => copyText(body),
          },
          storedFile && {
            label: t('common.share'),
            icon: ShareIcon,
            onPress: () => shareRequest.mutate(storedFile),
          },
          canEdit && { label: t('chat.edit'), icon: PencilIcon, onPress: () => onEdit(message) },
          isOwnContent && {
            label: t('chat.delete'),
            icon: TrashIcon,
            tone: 'error',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('chat.deleteTitle')}
        message={t(message ? 'chat.deleteMessage' : 'chat.discardMessage')}
        confirmLabel={t(message ? 'chat.deleteForEveryone' : 'chat.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deleteItem(item)}
      />
    </>
  );
}
