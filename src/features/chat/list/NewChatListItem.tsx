import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';

import type { OutboxEntry } from '../delivery/Outbox';
import { receiveChat } from '../state/chatCache';
import type { Chat } from '../types';
import { describeOutboxEntry } from '../useMessagePreview';
import { CHAT_AVATAR_DIAMETER, ChatListRow } from './ChatListRow';

/** A chat whose messages are all in the outbox, so that the server does not list it yet. */
export function NewChatListItem({ chat, lastEntry }: { chat: Chat; lastEntry: OutboxEntry }) {
  const { t } = useTranslation();

  function openChat() {
    // After an offline restart, the query cache does not have this chat.
    receiveChat(chat);
    router.push(`/chats/${chat.id}`);
  }

  return (
    <ChatListRow
      title={chat.title}
      preview={describeOutboxEntry(lastEntry, t)}
      leading={
        <Avatar name={chat.title} fileId={chat.photoFileId} diameter={CHAT_AVATAR_DIAMETER} />
      }
      time={lastEntry.createdAtMs}
      onPress={openChat}
    />
  );
}
