import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles, size, spacing } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';
import { getUserName } from '@/utils/userNames';

import { useCardDefinition } from '../extensions';
import { getSentAt, isStoredMessage, type MessageItem } from '../messageItem';
import { ContentBubble } from './ContentBubble';
import { CardFrame, Notice, SendFailure, SystemNotice, UnreadMarker } from './MessageParts';
import { type DeliveryStatus, MessageTime } from './MessageTime';

type Props = {
  item: MessageItem;
  isGroup: boolean;
  isFirstOfDay: boolean;
  isFirstOfSender: boolean;
  isFirstUnread: boolean;
  isFocused: boolean;
  isRead: boolean;
  onSelect: (item: MessageItem) => void;
  onQuotePress: (sequence: number) => void;
};

function getDeliveryStatus(item: MessageItem, isRead: boolean): DeliveryStatus {
  if (isStoredMessage(item)) return isRead ? 'read' : 'sent';
  return item.failure ? 'failed' : 'sending';
}

function MessageBody({ item, isOwn, isRead, onSelect, onQuotePress }: Props & { isOwn: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = isStoredMessage(item) ? item : undefined;
  const card = useCardDefinition(message?.kind ?? 'text');
  if (message?.kind === 'system') return <SystemNotice message={message} />;

  const isDeleted = message?.deletedAt !== undefined;
  const isFilled = isOwn && item.body !== undefined;

  function selectItem() {
    if (isDeleted) return;
    playKeyHaptic();
    onSelect(item);
  }

  return (
    <Pressable
      role="article"
      // A screen reader would not reach the buttons inside an accessible parent.
      accessible={!card && !item.file}
      accessibilityActions={[{ name: 'longpress', label: t('chat.actions') }]}
      onAccessibilityAction={selectItem}
      onLongPress={selectItem}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {message && card ? (
        <CardFrame Card={card.Card} message={message} isOwn={isOwn} />
      ) : (
        <ContentBubble
          content={item}
          isOwn={isOwn}
          isFilled={isFilled}
          isDeleted={isDeleted}
          onLongPress={selectItem}
          onQuotePress={onQuotePress}
          footer={
            <MessageTime
              sentAt={getSentAt(item)}
              status={isOwn && !isDeleted ? getDeliveryStatus(item, isRead) : undefined}
              isEdited={message?.editedAt !== undefined}
              color={isFilled ? 'onPrimary' : 'textMuted'}
            />
          }
        />
      )}
    </Pressable>
  );
}

export const MessageRow = memo(function MessageRow(props: Props) {
  const { item, isGroup, isFirstOfDay, isFirstOfSender, isFirstUnread, isFocused } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const styles = useStyles();
  const userId = useProfile().id;
  const received = isStoredMessage(item) && item.sender.id !== userId ? item : undefined;
  const hasSenderName = isGroup && (isFirstOfSender || isFirstOfDay || isFirstUnread);

  return (
    // The key keeps a recycled row from inheriting another message's state.
    <View key={item.id} style={styles.row}>
      {isFirstOfDay && <Notice isHeading text={formatDay(getSentAt(item))} />}
      {isFirstUnread && <UnreadMarker />}
      <View style={[styles.message, isFocused && styles.focused]}>
        {hasSenderName && received && received.kind !== 'system' && (
          <Text variant="badge" color="textMuted" numberOfLines={1} style={styles.sender}>
            {getUserName(received.sender, t)}
          </Text>
        )}
        <MessageBody {...props} isOwn={!received} />
        {!isStoredMessage(item) && item.failure && (
          <SendFailure entryId={item.id} failure={item.failure} />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingBottom: spacing.xs / 2 },
  message: { gap: spacing.xs, paddingHorizontal: size.screenInset, paddingVertical: spacing.xs },
  focused: { backgroundColor: colors.warningSoft },
  pressed: { opacity: 0.8 },
  sender: { paddingHorizontal: spacing.md },
}));
