import { isSameDay } from 'date-fns/isSameDay';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/MessageBubble';
import { Spinner } from '@/components/Spinner';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas } from '@/services/api';
import { size, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

import { AnswerBubble } from './AnswerBubble';
import { DueReminderBubble } from './DueReminderBubble';
import { useMessageHistoryQuery } from './queries';

function QuestionBubble({ question, createdAt }: { question: string; createdAt?: string }) {
  const { formatDate } = useFormatter();
  return (
    <MessageBubble isOwn style={styles.question}>
      <Text selectable color="onPrimary" style={styles.questionText}>
        {question}
      </Text>
      <Text variant="caption" color="onPrimary">
        {formatDate(createdAt ?? new Date(), 'time')}
      </Text>
    </MessageBubble>
  );
}

type RowProps = {
  message: Schemas['AssistantMessage'];
  isFirstOfDay: boolean;
  isLatest: boolean;
  onSelectExample: (text: string) => void;
};

const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isLatest,
  onSelectExample,
}: RowProps) {
  const { formatDay } = useFormatter();
  const { question, answer, dueReminder, createdAt } = message;
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <View style={styles.day}>
          <StatusBadge tone="neutral" label={formatDay(createdAt)} />
        </View>
      )}
      {question ? <QuestionBubble question={question} createdAt={createdAt} /> : null}
      {answer && (
        <AnswerBubble answer={answer} canUndo={isLatest} onSelectExample={onSelectExample} />
      )}
      {dueReminder && <DueReminderBubble {...dueReminder} />}
    </View>
  );
});

type Props = {
  recentPage: Schemas['AssistantMessagePage'];
  pendingMessage: { messageId: string; question: string } | undefined;
  onSelectExample: (text: string) => void;
};

export const AssistantMessageList = memo(function AssistantMessageList({
  recentPage,
  pendingMessage,
  onSelectExample,
}: Props) {
  const { t } = useTranslation();
  const name = getFirstName(useProfile().displayName);
  const listRef = useRef<FlatList<Schemas['AssistantMessage']>>(null);
  const [isHistoryEnabled, setIsHistoryEnabled] = useState(false);
  const history = useMessageHistoryQuery(isHistoryEnabled);
  const messages = history.data ?? recentPage.items;
  const hasOlderMessages = history.data ? history.hasNextPage : recentPage.nextCursor !== undefined;

  useEffect(() => {
    if (pendingMessage) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingMessage]);

  function loadOlderMessages() {
    if (!hasOlderMessages) return;
    if (isHistoryEnabled) void history.fetchNextPage({ cancelRefetch: false });
    setIsHistoryEnabled(true);
  }

  function renderListStart() {
    if (!hasOlderMessages) {
      return (
        <AnswerBubble
          answer={{ text: t('assistant.greeting', { name }), hasExamples: messages.length === 0 }}
          onSelectExample={onSelectExample}
        />
      );
    }
    return history.isFetching ? (
      <Spinner />
    ) : (
      <TextButton label={t('assistant.loadOlder')} onPress={loadOlderMessages} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          isLatest={index === 0}
          isFirstOfDay={!isSameDay(item.createdAt, messages[index + 1]?.createdAt ?? 0)}
          onSelectExample={onSelectExample}
        />
      )}
      ListHeaderComponent={
        pendingMessage && !messages.some(({ id }) => id === pendingMessage.messageId) ? (
          <View style={styles.row}>
            <QuestionBubble question={pendingMessage.question} />
            <MessageBubble isOwn={false}>
              <Spinner />
            </MessageBubble>
          </View>
        ) : null
      }
      ListFooterComponent={renderListStart()}
      onEndReached={() => {
        if (!history.isError) loadOlderMessages();
      }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.screenInset, paddingVertical: spacing.sm },
  row: { gap: spacing.sm, paddingTop: spacing.sm },
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    rowGap: 0,
    columnGap: spacing.sm,
  },
  questionText: { flexGrow: 1, flexShrink: 1 },
  day: { alignItems: 'center' },
});
