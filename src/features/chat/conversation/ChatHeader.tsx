import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { queryClient } from '@/services/queryClient';
import { emitWithAck, useRealtimeEvent, useRealtimeStore } from '@/services/realtime';
import { type ColorName, MAX_BAR_FONT_SCALE, size, spacing } from '@/theme';
import { navigateBack } from '@/utils/navigation';
import { getFirstName } from '@/utils/text';
import { isClosedUser } from '@/utils/userNames';

import { useChatExtensions } from '../extensions';
import { getChatTitle, isChatWritable } from '../presentation';
import { useChatMembersQuery } from '../queries';
import { useTypingUserIds } from '../state/typing';
import type { Chat } from '../types';

function useIsPeerOnline({ id: chatId, peer }: Chat, isConnected: boolean): boolean {
  const queryKey = ['chats', chatId, 'presence'];
  const { data } = useQuery({
    queryKey,
    queryFn: () => emitWithAck('presence:get', { chatId }),
    enabled: isConnected && peer !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
  useRealtimeEvent('presence', (presence) => {
    if (presence.userId === peer?.id) queryClient.setQueryData(queryKey, presence);
  });
  return data?.isOnline ?? false;
}

function useChatStatus(chat: Chat): { text: string; color?: ColorName } {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isConnected = useRealtimeStore((state) => state.isConnected);
  const isPeerOnline = useIsPeerOnline(chat, isConnected);
  const typingUserIds = useTypingUserIds(chat.id);
  const typingMember = useChatMembersQuery(chat.id).data?.find(
    ({ user }) => user.id === typingUserIds[0],
  );

  if (!isConnected)
    return { text: t(isOnline ? 'chat.connecting' : 'common.offlineTitle'), color: 'warning' };
  if (typingUserIds.length > 0) {
    const name =
      chat.kind === 'group' && typingMember && getFirstName(typingMember.user.displayName);
    const text = name
      ? t('groups.typing', { name, count: typingUserIds.length })
      : t('chat.typing');
    return { text, color: 'primary' };
  }
  if (!chat.peer) return { text: t('groups.memberCount', { count: chat.memberCount }) };
  return isPeerOnline
    ? { text: t('chat.online'), color: 'success' }
    : { text: `@${chat.peer.handle}` };
}

export function ChatHeader({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const extensions = useChatExtensions();
  const title = getChatTitle(chat, t);
  const status = useChatStatus(chat);

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={navigateBack} />
      <Touchable
        accessibilityHint={t(chat.peer ? 'chat.details' : 'groups.settings')}
        onPress={() => router.push(`/chats/${chat.id}/details`)}
        style={styles.identity}
      >
        <Avatar name={title} fileId={chat.photoFileId} />
        <View style={styles.text}>
          <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          {!isClosedUser(chat.peer) && (
            <Text
              variant="caption"
              color={status.color ?? 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {status.text}
            </Text>
          )}
        </View>
      </Touchable>
      {isChatWritable(chat) &&
        extensions.map(
          ({ HeaderButton }, index) => HeaderButton && <HeaderButton key={index} chat={chat} />,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: size.screenInset,
    paddingVertical: spacing.sm,
  },
  identity: {
    flex: 1,
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
