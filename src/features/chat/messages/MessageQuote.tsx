import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles, size, spacing } from '@/theme';
import { getUserName } from '@/utils/userNames';

import { findMessage } from '../delivery/history';
import { fetchMessagePage, useHistoryStore } from '../state/histories';
import type { ChatMessage } from '../types';
import { useMessagePreview } from '../useMessagePreview';

export function Quote({ title, text }: { title: string; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="badge" color="primary" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

function LoadedQuote({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const isOwn = message.sender.id === useProfile().id;
  return (
    <Quote
      title={isOwn ? t('chat.you') : getUserName(message.sender, t)}
      text={useMessagePreview(message).text}
    />
  );
}

type Props = {
  chatId: string;
  sequence: number;
  onPress?: (sequence: number) => void;
  onLongPress?: () => void;
};

/** Shows the current version of an answered message, if the user may read it. */
export function MessageQuote({ chatId, sequence, onPress, onLongPress }: Props) {
  const { t } = useTranslation();
  const loadedMessage = useHistoryStore((histories) => {
    const history = histories[chatId];
    return history && findMessage(history, sequence);
  });
  const pageQuery = useQuery({
    queryKey: ['chats', chatId, 'pages', sequence + 1],
    queryFn: () => fetchMessagePage(chatId, sequence + 1),
    enabled: !loadedMessage,
  });
  const message = loadedMessage ?? pageQuery.data?.at(-1);

  if (!message) {
    return (
      <Quote
        title={t('chat.earlierMessage')}
        text={t(pageQuery.isLoading ? 'common.loading' : 'chat.quoteUnavailable')}
      />
    );
  }
  if (!onPress) return <LoadedQuote message={message} />;
  return (
    <Touchable onPress={() => onPress(sequence)} onLongPress={onLongPress}>
      <LoadedQuote message={message} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.primarySoft,
  },
}));
