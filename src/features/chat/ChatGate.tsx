import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';

import { useChatQuery } from './queries';
import type { Chat } from './types';
import { UnavailableChatView } from './UnavailableChatView';

type Props = { title?: string; skeleton?: ReactNode; children: (chat: Chat) => ReactNode };

/** Renders a screen for the route's chat, or else the reason that there is none. */
export function ChatGate(props: Props) {
  const { t } = useTranslation();
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return (
    <QueryScreen
      {...props}
      query={useChatQuery(chatId)}
      errorTitle={t('chat.loadFailed')}
      notFoundView={<UnavailableChatView chatId={chatId} />}
    />
  );
}
