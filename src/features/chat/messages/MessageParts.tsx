import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, radius, size, spacing } from '@/theme';

import type { OutboxEntry } from '../delivery/Outbox';
import type { MessageCardProps } from '../extensions';
import { createChatQuery } from '../queries';
import { outbox } from '../state/outbox';
import type { Chat, ChatMessage } from '../types';
import { useMessagePreview } from '../useMessagePreview';

const CARD_WIDTH = 260;

export function Notice({ text, isHeading }: { text: string; isHeading?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isHeading && styles.headingNotice]}>
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'badge' : 'caption'}
        color="textMuted"
        align="center"
      >
        {text}
      </Text>
    </View>
  );
}

export function SystemNotice({ message }: { message: ChatMessage }) {
  return <Notice text={useMessagePreview(message).text} />;
}

export function UnreadMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.markerLine} />
      <Text role="heading" variant="badge" color="primary">
        {t('chat.unreadMarker')}
      </Text>
      <View style={styles.markerLine} />
    </View>
  );
}

type CardFrameProps = Omit<MessageCardProps, 'chat'> & { Card: ComponentType<MessageCardProps> };

function selectCardChat({ id, kind, title, peer, isPeerBlocked }: Chat): MessageCardProps['chat'] {
  return { id, kind, title, peer, isPeerBlocked };
}

export function CardFrame({ Card, message, isOwn }: CardFrameProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const chat = useQuery({
    ...createChatQuery(message.chatId),
    select: selectCardChat,
    refetchOnMount: false,
  }).data;
  return (
    <View style={[styles.card, isLargeText && styles.wideCard, isOwn && styles.ownCard]}>
      {chat && <Card message={message} chat={chat} isOwn={isOwn} />}
    </View>
  );
}

type SendFailureProps = { entryId: string; failure: NonNullable<OutboxEntry['failure']> };

export function SendFailure({ entryId, failure }: SendFailureProps) {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="error" align="right" style={styles.failureText}>
        {formatErrorCode(failure.code, failure.parameters)}
      </Text>
      <TextButton label={t('chat.retry')} onPress={() => outbox.retryEntry(entryId)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  headingNotice: {
    marginVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: size.screenInset,
    paddingVertical: spacing.sm,
  },
  markerLine: { flex: 1, height: 1, backgroundColor: colors.wave },
  card: { width: CARD_WIDTH, maxWidth: '100%' },
  wideCard: { width: '95%' },
  ownCard: { alignSelf: 'flex-end' },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  failureText: { flex: 1 },
}));
