import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { UserPicker } from '@/features/recipients';

import { useDirectChatMutation } from '../mutations';
import { recentChatsQuery, useChatPartners } from '../queries';

/** Opens the direct chat with the picked user, or with the route's `userId`. */
export function NewChatScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId?: string }>();
  const { data: recentPage } = useQuery(recentChatsQuery);
  const partners = useChatPartners();
  const chatRequest = useDirectChatMutation();

  function openChat(userId: string) {
    const knownChat = recentPage?.items.find(({ peer }) => peer?.id === userId);
    if (knownChat) router.replace(`/chats/${knownChat.id}`);
    else chatRequest.mutate(userId, { onSuccess: (chat) => router.replace(`/chats/${chat.id}`) });
  }

  const openLinkedChat = useEffectEvent(() => params.userId && openChat(params.userId));
  useEffect(() => void openLinkedChat(), []);

  return (
    <Screen
      header={
        <ScreenHeader title={t('chats.newChat')} actions={chatRequest.isPending && <Spinner />} />
      }
    >
      <ErrorBanner error={chatRequest.error} />
      {(!params.userId || chatRequest.isError) && (
        <UserPicker suggestedUsers={partners} onSelect={({ id }) => openChat(id)} />
      )}
    </Screen>
  );
}
