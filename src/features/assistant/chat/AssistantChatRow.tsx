import { router } from 'expo-router';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHAT_AVATAR_DIAMETER, type ChatExtension, ChatListRow } from '@/features/chat';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, radius, size, useTheme } from '@/theme';

import { formatShortDay, getEventTitle } from '../reminders/presentation';
import { useRecentMessagesQuery } from './queries';

function AssistantChatRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const styles = useStyles();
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
      leading={
        <View style={styles.avatar}>
          <SparklesIcon size={size.iconLarge} color={colors.onPrimary} />
        </View>
      }
      onPress={() => router.push('/assistant')}
    />
  );
}

export const assistantChatExtension: ChatExtension = { PinnedRow: AssistantChatRow };

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: CHAT_AVATAR_DIAMETER,
    height: CHAT_AVATAR_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
