import type { ChatExtension } from '@/features/chat';

import { CallLogCard, describeCallLog } from './CallLogCard';
import { ChatCallButton } from './ChatCallButton';

export const callChatExtension: ChatExtension = {
  HeaderButton: ChatCallButton,
  cards: {
    call_log: {
      Card: CallLogCard,
      getPreview({ message, isOwn, t }) {
        const { isMissed, text } = describeCallLog(message, isOwn, t);
        return { text: isMissed ? text : `${t('calls.voiceCall')} · ${text}` };
      },
    },
  },
};
