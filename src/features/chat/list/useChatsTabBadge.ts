import { useTranslation } from 'react-i18next';

import { fontFamily, useTheme } from '@/theme';

import { useUnreadMessageCount } from '../queries';
import { formatUnreadCount } from './ChatListRow';

/** Returns the tab options that show the number of unread messages. */
export function useChatsTabBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unreadCount = useUnreadMessageCount();
  if (unreadCount === 0) return {};

  const amount = formatUnreadCount(unreadCount);
  return {
    tabBarBadge: amount,
    tabBarBadgeStyle: {
      color: colors.surface,
      backgroundColor: colors.error,
      fontFamily: fontFamily.semibold,
    },
    tabBarAccessibilityLabel: `${t('shell.tabs.chats')}, ${t('chat.unreadCount', { amount })}`,
  };
}
