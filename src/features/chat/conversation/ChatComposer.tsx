import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { ErrorBanner } from '@/components/Banner';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { MessageComposer } from '@/components/MessageComposer';
import { FilePickerSheet, type LocalFile } from '@/features/files';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { emitEvent } from '@/services/realtime';
import { playKeyHaptic } from '@/utils/haptics';

import { useChatExtensions } from '../extensions';
import { MessageQuote, Quote } from '../messages/MessageQuote';
import { useEditMessageMutation } from '../mutations';
import { updateDraft, useDraft } from '../state/drafts';
import { sendMessage } from '../state/outbox';
import { TYPING_INTERVAL_MS } from '../state/typing';
import type { Chat, ChatMessage } from '../types';
import { describeContent } from '../useMessagePreview';

const MAX_BODY_LENGTH = 4000;

/** Counts code points, as the server does. A longer text stays in the field instead of being cut. */
function useLengthError(text: string): string | undefined {
  const { formatErrorCode } = useFormatter();
  const isTooLong =
    text.length > MAX_BODY_LENGTH && Array.from(text.trim()).length > MAX_BODY_LENGTH;
  return isTooLong
    ? formatErrorCode('message_too_long', { maxLength: MAX_BODY_LENGTH })
    : undefined;
}

type ContextProps = { cancelLabel: string; onCancel: () => void; children: ReactNode };

function ComposerContext({ cancelLabel, onCancel, children }: ContextProps) {
  return (
    <View style={styles.context}>
      <View style={styles.fill}>{children}</View>
      <IconButton isPlain icon={XIcon} color="textMuted" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

type Props = { chat: Chat; inputRef: Ref<TextInput>; onSend: () => void };

export function ChatComposer({ chat, inputRef, onSend }: Props) {
  const { t } = useTranslation();
  const chatId = chat.id;
  const extensions = useChatExtensions();
  const { text, replyToSequence } = useDraft(chatId);
  const lengthError = useLengthError(text);
  // On a small phone, the text needs the width of the other features' buttons.
  const hasExtensionButtons = !useIsCompactScreen() || text === '';
  const [isPickingFile, setIsPickingFile] = useState(false);
  const announceTyping = useThrottledCallback(
    () => emitEvent('typing', { chatId }),
    TYPING_INTERVAL_MS,
    {
      trailing: false,
    },
  );

  function cancelReply() {
    updateDraft(chatId, { replyToSequence: undefined });
  }

  function sendContent(content: { body: string } | { file: LocalFile }) {
    sendMessage({ chatId, replyToSequence, ...content });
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
      isSendDisabled={lengthError !== undefined}
      onChangeText={(changedText) => {
        updateDraft(chatId, { text: changedText });
        if (changedText) announceTyping();
      }}
      onSend={sendText}
      leading={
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
      }
    >
      {replyToSequence !== undefined && (
        <ComposerContext cancelLabel={t('chat.cancelReply')} onCancel={cancelReply}>
          <MessageQuote chatId={chatId} sequence={replyToSequence} />
        </ComposerContext>
      )}
      <FieldError message={lengthError} />
      <FilePickerSheet
        purpose="attachment"
        isOpen={isPickingFile}
        onClose={() => setIsPickingFile(false)}
        onPick={(file) => sendContent({ file })}
      />
    </MessageComposer>
  );
}

/** Replaces the composer while a sent message is edited, which leaves the draft untouched. */
export function MessageEditor({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(message.body ?? '');
  const lengthError = useLengthError(text);
  const messageUpdate = useEditMessageMutation();

  function saveEdit() {
    if (text.trim() === message.body) onClose();
    else messageUpdate.mutate({ message, body: text }, { onSuccess: onClose });
  }

  return (
    <MessageComposer
      autoFocus
      label={t('chat.message')}
      sendLabel={t('common.save')}
      value={text}
      isSendDisabled={lengthError !== undefined || messageUpdate.isPending}
      onChangeText={setText}
      onSend={saveEdit}
    >
      <ComposerContext cancelLabel={t('chat.cancelEdit')} onCancel={onClose}>
        <Quote title={t('chat.editing')} text={describeContent(message, t)} />
      </ComposerContext>
      <FieldError message={lengthError} />
      <ErrorBanner error={messageUpdate.error} />
    </MessageComposer>
  );
}

const styles = StyleSheet.create({
  context: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
