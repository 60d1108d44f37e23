import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { useProfile } from '@/hooks/useProfile';
import { getUserFirstName } from '@/utils/userNames';

import type { MessagePreview } from '../extensions';
import { getChatTitle } from '../presentation';
import { useDraft } from '../state/drafts';
import { useOutboxEntries } from '../state/outbox';
import { useTypingUserIds } from '../state/typing';
import type { Chat, ChatMessage } from '../types';
import { describeOutboxEntry, useMessagePreview } from '../useMessagePreview';
import { CHAT_AVATAR_DIAMETER, ChatListRow } from './ChatListRow';

/** Returns "You: " or a group member's first name, to precede the text of `message`. */
export function useSenderPrefix(message: ChatMessage, chatKind: Chat['kind']): string {
  const { t } = useTranslation();
  const isOwn = message.sender.id === useProfile().id;
  if (message.kind !== 'text' && message.kind !== 'file') return '';
  if (isOwn) return `${t('chat.you')}: `;
  return chatKind === 'group' ? `${getUserFirstName(message.sender, t)}: ` : '';
}

function useChatPreview(chat: Chat, lastMessage: ChatMessage): MessagePreview {
  const { t } = useTranslation();
  const preview = useMessagePreview(lastMessage);
  const senderPrefix = useSenderPrefix(lastMessage, chat.kind);
  const isTyping = useTypingUserIds(chat.id).length > 0;
  const draftText = useDraft(chat.id).text.trim();
  const entries = useOutboxEntries(chat.id);
  const lastEntry = entries.at(-1);

  if (isTyping) return { text: t('chat.typing'), isHighlighted: true };
  if (chat.isPeerUnknown) return { text: t('chats.unknownSender', { text: preview.text }) };
  if (chat.unreadCount === 0 && draftText) return { text: t('chats.draft', { text: draftText }) };
  if (chat.unreadCount === 0 && lastEntry) return { text: describeOutboxEntry(lastEntry, t) };
  return { ...preview, text: senderPrefix + preview.text };
}

type Props = { chat: Chat; lastMessage: ChatMessage };

export const ChatListItem = memo(function ChatListItem({ chat, lastMessage }: Props) {
  const { t } = useTranslation();
  const title = getChatTitle(chat, t);
  const { text, isHighlighted } = useChatPreview(chat, lastMessage);
  return (
    <ChatListRow
      title={title}
      preview={text}
      isHighlighted={isHighlighted}
      leading={<Avatar name={title} fileId={chat.photoFileId} diameter={CHAT_AVATAR_DIAMETER} />}
      time={lastMessage.sentAt}
      unreadCount={chat.unreadCount}
      isMuted={chat.isMuted}
      onPress={() => router.push(`/chats/${chat.id}`)}
    />
  );
});
