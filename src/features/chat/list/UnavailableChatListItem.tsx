import { router } from 'expo-router';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, size, tones, useTheme } from '@/theme';

import type { OutboxEntry } from '../delivery/Outbox';
import { describeContent } from '../useMessagePreview';
import { CHAT_AVATAR_DIAMETER, ChatListRow } from './ChatListRow';

/** A chat that the user is no longer a member of, but that still has entries in the outbox. */
export function UnavailableChatListItem({ lastEntry }: { lastEntry: OutboxEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ChatListRow
      title={t('chat.unsentTitle')}
      preview={describeContent(lastEntry, t)}
      leading={
        <View aria-hidden style={styles.avatar}>
          <MessageCircleOffIcon size={size.iconLarge} color={colors[tones.error.foreground]} />
        </View>
      }
      time={lastEntry.createdAtMs}
      onPress={() => router.push(`/chats/${lastEntry.chatId}`)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: CHAT_AVATAR_DIAMETER,
    height: CHAT_AVATAR_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors[tones.error.background],
  },
}));
