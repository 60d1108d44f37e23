import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { QueryScreen } from '@/components/QueryScreen';

import { useChatQuery } from './queries';
import type { Chat } from './types';

type Props = { title?: string; skeleton?: ReactNode; children: (chat: Chat) => ReactNode };

/** Renders a screen for the route's chat, or else the reason that there is none. */
export function ChatGate(props: Props) {
  const { t } = useTranslation();
  const chatQuery = useChatQuery(useLocalSearchParams<{ chatId: string }>().chatId);
  return (
    <QueryScreen
      {...props}
      query={chatQuery}
      errorTitle={t('chat.loadFailed')}
      notFoundView={
        <EmptyView
          icon={MessageCircleOffIcon}
          title={t('chat.unavailableTitle')}
          message={t('chat.unavailableMessage')}
          action={{ label: t('chat.goToChats'), onPress: () => router.dismissTo('/chats') }}
        />
      }
    />
  );
}
