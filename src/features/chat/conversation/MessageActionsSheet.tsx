import type { LucideIcon } from 'lucide-react-native';
import CopyIcon from 'lucide-react-native/icons/copy';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ReplyIcon from 'lucide-react-native/icons/reply';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';
import { useShareFile } from '@/features/files';
import { useCopyText } from '@/hooks/useCopyText';
import { useProfile } from '@/hooks/useProfile';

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

  function renderAction(title: string, icon: LucideIcon, runAction: () => void, tone?: 'error') {
    return (
      <ListItem
        title={title}
        titleColor={tone}
        leading={<IconBadge icon={icon} tone={tone} />}
        onPress={() => {
          onClose();
          runAction();
        }}
      />
    );
  }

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
      <Sheet title={t('chat.message')} isOpen={selection !== undefined} onClose={onClose}>
        <ListGroup>
          {message && canWrite && renderAction(t('chat.reply'), ReplyIcon, () => onReply(message))}
          {body !== undefined && renderAction(t('chat.copy'), CopyIcon, () => copyText(body))}
          {storedFile &&
            renderAction(t('common.share'), ShareIcon, () => shareRequest.mutate(storedFile))}
          {message?.kind === 'text' &&
            isOwnContent &&
            canWrite &&
            renderAction(t('chat.edit'), PencilIcon, () => onEdit(message))}
          {isOwnContent &&
            renderAction(t('chat.delete'), TrashIcon, () => setIsConfirming(true), 'error')}
        </ListGroup>
      </Sheet>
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
