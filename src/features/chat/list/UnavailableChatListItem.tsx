import { router } from 'expo-router';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { tones } from '@/theme';

import type { OutboxEntry } from '../delivery/Outbox';
import { describeContent } from '../useMessagePreview';
import { ChatListRow } from './ChatListRow';
import { ChatRowIcon } from './ChatRowIcon';

/** A chat that the user is no longer a member of, but that still has entries in the outbox. */
export function UnavailableChatListItem({ lastEntry }: { lastEntry: OutboxEntry }) {
  const { t } = useTranslation();
  return (
    <ChatListRow
      title={t('chat.unsentTitle')}
      preview={describeContent(lastEntry, t)}
      leading={<ChatRowIcon icon={MessageCircleOffIcon} {...tones.error} />}
      time={lastEntry.createdAtMs}
      onPress={() => router.push(`/chats/${lastEntry.chatId}`)}
    />
  );
}
