import { useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { isClosedUser } from '@/utils/userNames';

import { ChatGate } from '../ChatGate';
import type { MessageItem } from '../messageItem';
import { isChatWritable } from '../presentation';
import { updateDraft } from '../state/drafts';
import type { Chat, ChatMessage } from '../types';
import { BlockedNotice, ClosedPeerNotice, UnknownSenderNotice } from './ChatNotices';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { LatestMessages } from './LatestMessages';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageEditor } from './MessageEditor';
import { MessageExcerpt } from './MessageExcerpt';
import type { MessageFocus } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { useChatHistory } from './useChatHistory';

export function ChatScreen() {
  return (
    <ChatGate skeleton={<MessageSkeleton />}>
      {(chat) => <Conversation key={chat.id} chat={chat} />}
    </ChatGate>
  );
}

function parseFocusParam(text: string | undefined): MessageFocus | undefined {
  return text && /^[1-9]\d{0,14}$/.test(text) ? { sequence: Number(text) } : undefined;
}

function Conversation({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ sequence?: string }>();
  const inputRef = useRef<TextInput>(null);
  const [focus, setFocus] = useState(parseFocusParam(params.sequence));
  const focusSequence = useCallback((sequence?: number) => setFocus({ sequence }), []);
  const [selection, setSelection] = useState<MessageItem>();
  const [editedMessage, setEditedMessage] = useState<ChatMessage>();
  const { historyQuery, firstUnreadSequence } = useChatHistory(chat);

  function startReply({ sequence }: ChatMessage) {
    setEditedMessage(undefined);
    updateDraft(chat.id, { replyToSequence: sequence });
    inputRef.current?.focus();
  }

  function renderComposer() {
    if (isClosedUser(chat.peer)) return <ClosedPeerNotice />;
    if (chat.peer && chat.isPeerBlocked) return <BlockedNotice peer={chat.peer} />;
    if (editedMessage) {
      return (
        <MessageEditor
          key={editedMessage.id}
          message={editedMessage}
          onClose={() => setEditedMessage(undefined)}
        />
      );
    }
    return <ChatComposer chat={chat} inputRef={inputRef} onSend={() => focusSequence()} />;
  }

  const listProps = { chat, focus, onSelect: setSelection, onFocusSequence: focusSequence };
  return (
    <Screen isScrollable={false} header={<ChatHeader chat={chat} />}>
      {chat.peer && chat.isPeerUnknown && isChatWritable(chat) && (
        <UnknownSenderNotice chatId={chat.id} peer={chat.peer} />
      )}
      <View style={styles.fill}>
        <QueryView
          query={historyQuery}
          errorTitle={t('chat.loadFailed')}
          skeleton={<MessageSkeleton hasScreenInset />}
        >
          {(history) =>
            focus?.sequence !== undefined && focus.sequence < history.startSequence ? (
              <MessageExcerpt
                key={focus.sequence}
                {...listProps}
                centerSequence={focus.sequence}
                firstSequence={history.firstSequence}
              />
            ) : (
              <LatestMessages
                {...listProps}
                history={history}
                firstUnreadSequence={focus ? undefined : firstUnreadSequence}
              />
            )
          }
        </QueryView>
      </View>
      {renderComposer()}
      <MessageActionsSheet
        selection={selection}
        canWrite={isChatWritable(chat)}
        onClose={() => setSelection(undefined)}
        onReply={startReply}
        onEdit={setEditedMessage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
