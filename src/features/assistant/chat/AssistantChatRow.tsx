import { router } from 'expo-router';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { type ChatExtension, ChatListRow, ChatRowIcon } from '@/features/chat';
import { useFormatter } from '@/hooks/useFormatter';

import { formatShortDay, getEventTitle } from '../reminders/presentation';
import { useRecentMessagesQuery } from './queries';

function AssistantChatRow() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: page } = useRecentMessagesQuery();
  const message = page?.items[0];
  const event = message?.dueReminder?.event;
  return (
    <ChatListRow
      title={t('assistant.title')}
      preview={
        event
          ? `${getEventTitle(event, t)} · ${formatShortDay(event.date, formatter)}`
          : (message?.answer?.text ?? t('assistant.composer'))
      }
      time={message?.createdAt}
      unreadCount={page?.unreadCount}
      leading={<ChatRowIcon icon={SparklesIcon} foreground="onPrimary" background="primary" />}
      onPress={() => router.push('/assistant')}
    />
  );
}

export const assistantChatExtension: ChatExtension = { PinnedRow: AssistantChatRow };
