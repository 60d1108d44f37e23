import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { MessageComposer } from '@/components/MessageComposer';
import { FilePickerSheet, type LocalFile } from '@/features/files';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { emitEvent } from '@/services/realtime';
import { playKeyHaptic } from '@/utils/haptics';

import { useChatExtensions } from '../extensions';
import { MessageQuote } from '../messages/MessageQuote';
import { updateDraft, useDraft } from '../state/drafts';
import { sendMessage, useIsOutboxFull } from '../state/outbox';
import { TYPING_INTERVAL_MS } from '../state/typing';
import type { Chat } from '../types';
import { ComposerQuote } from './ComposerQuote';
import { useLengthError } from './useLengthError';

type Props = { chat: Chat; inputRef: Ref<TextInput>; onSend: () => void };

export function ChatComposer({ chat, inputRef, onSend }: Props) {
  const { t } = useTranslation();
  const chatId = chat.id;
  const extensions = useChatExtensions();
  const { text, replyToSequence, isPersisted } = useDraft(chatId);
  const isOutboxFull = useIsOutboxFull();
  const lengthError = useLengthError(text);
  // On a small phone, the text needs the width of the other features' buttons.
  const hasExtensionButtons = !useIsCompactScreen() || text === '';
  const [isPickingFile, setIsPickingFile] = useState(false);
  const announceTyping = useThrottledCallback(
    () => emitEvent('typing', { chatId }),
    TYPING_INTERVAL_MS,
    { trailing: false },
  );

  function cancelReply() {
    updateDraft(chatId, { replyToSequence: undefined });
  }

  function sendContent(content: { body: string } | { file: LocalFile }) {
    const newChat = chat.lastMessage ? undefined : chat;
    sendMessage({ chatId, newChat, replyToSequence, ...content });
    cancelReply();
    playKeyHaptic();
    onSend();
  }

  function sendText() {
    sendContent({ body: text.trim() });
    updateDraft(chatId, { text: '' });
    announceTyping.cancel();
  }

  return (
    <MessageComposer
      ref={inputRef}
      label={t('chat.message')}
      value={text}
      isSendDisabled={lengthError !== undefined || isOutboxFull}
      onChangeText={(changedText) => {
        updateDraft(chatId, { text: changedText });
        if (changedText) announceTyping();
      }}
      onSend={sendText}
      leading={
        !isOutboxFull && (
          <>
            <IconButton
              isPlain
              icon={PaperclipIcon}
              color="primary"
              label={t('chat.attach')}
              onPress={() => setIsPickingFile(true)}
            />
            {hasExtensionButtons &&
              extensions.map(
                ({ ComposerButton }, index) =>
                  ComposerButton && <ComposerButton key={index} chat={chat} />,
              )}
          </>
        )
      }
    >
      {replyToSequence !== undefined && (
        <ComposerQuote cancelLabel={t('chat.cancelReply')} onCancel={cancelReply}>
          <MessageQuote chatId={chatId} sequence={replyToSequence} />
        </ComposerQuote>
      )}
      <FieldError message={lengthError} />
      {isOutboxFull && <FieldError message={t('chat.outboxFull')} />}
      {!isPersisted && <FieldError message={t('chat.draftNotSaved')} />}
      <FilePickerSheet
        purpose="attachment"
        isOpen={isPickingFile}
        onClose={() => setIsPickingFile(false)}
        onPick={(file) => sendContent({ file })}
      />
    </MessageComposer>
  );
}
