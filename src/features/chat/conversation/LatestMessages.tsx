import { useMutation } from '@tanstack/react-query';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { getFirstName } from '@/utils/text';

import { type ChatHistory, hasOlderMessages } from '../delivery/history';
import { historySync } from '../state/histories';
import { useOutboxEntries } from '../state/outbox';
import { useLastDefined } from '../useLastDefined';
import { type ConversationProps, MessageList } from './MessageList';
import { PageStatus } from './PageStatus';

type Props = ConversationProps & { history: ChatHistory; firstUnreadSequence?: number };

/** The live end of a chat: its history, followed by the outbox. */
export function LatestMessages({ history, ...listProps }: Props) {
  const { t } = useTranslation();
  const { chat } = listProps;
  const entries = useOutboxEntries(chat.id);
  const pageRequest = useMutation({ mutationFn: () => historySync.loadOlderPage(chat.id) });
  const hasOlder = hasOlderMessages(history);
  // A sync can find unread messages after the cached ones are shown. The list then remounts.
  const listKey = useLastDefined(listProps.firstUnreadSequence);

  const items = useMemo(() => {
    // After a lost acknowledgement, a sync brings a message that is still in the outbox.
    const unsentEntries = entries.filter(
      (entry) => !history.messages.some(({ id }) => id === entry.id),
    );
    return [...history.messages, ...unsentEntries];
  }, [entries, history.messages]);

  if (items.length === 0) {
    return (
      <EmptyView
        icon={MessageCircleIcon}
        title={t('chat.emptyTitle')}
        message={t('chat.emptyMessage', { name: getFirstName(chat.title) })}
      />
    );
  }
  return (
    <MessageList
      key={listKey}
      {...listProps}
      items={items}
      header={
        hasOlder ? <PageStatus error={pageRequest.error} onRetry={pageRequest.mutate} /> : undefined
      }
      onStartReached={() => {
        if (hasOlder && !pageRequest.isPending && !pageRequest.isError) pageRequest.mutate();
      }}
    />
  );
}
