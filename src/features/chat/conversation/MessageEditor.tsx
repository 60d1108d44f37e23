import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { FieldError } from '@/components/FieldError';
import { MessageComposer } from '@/components/MessageComposer';

import { Quote } from '../messages/MessageQuote';
import { useEditMessageMutation } from '../mutations';
import type { ChatMessage } from '../types';
import { describeContent } from '../useMessagePreview';
import { ComposerQuote } from './ComposerQuote';
import { useLengthError } from './useLengthError';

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
      <ComposerQuote cancelLabel={t('chat.cancelEdit')} onCancel={onClose}>
        <Quote title={t('chat.editing')} text={describeContent(message, t)} />
      </ComposerQuote>
      <FieldError message={lengthError} />
      <ErrorBanner error={messageUpdate.error} />
    </MessageComposer>
  );
}
