import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOffIcon from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { hasErrorCode } from '@/services/api';

import { useChatQuery } from './queries';
import type { Chat } from './types';

/** Renders a screen for the route's chat, or else the reason that there is none. */
export function ChatGate({ children }: { children: (chat: Chat) => ReactNode }) {
  const { t } = useTranslation();
  const chatQuery = useChatQuery(useLocalSearchParams<{ chatId: string }>().chatId);
  const isUnavailable = hasErrorCode(chatQuery.error, 'not_found', 'invalid_request');
  if (chatQuery.data && !isUnavailable) return children(chatQuery.data);

  return (
    <Screen header={<ScreenHeader />}>
      {isUnavailable ? (
        <EmptyView
          icon={MessageCircleOffIcon}
          title={t('chat.unavailableTitle')}
          message={t('chat.unavailableMessage')}
          action={{ label: t('chat.goToChats'), onPress: () => router.dismissTo('/chats') }}
        />
      ) : (
        <QueryView query={chatQuery} errorTitle={t('chat.loadFailed')}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
