import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HouseIcon from 'lucide-react-native/icons/house';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PackageIcon from 'lucide-react-native/icons/package';
import PhoneIcon from 'lucide-react-native/icons/phone';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChatsTabBadge } from '@/features/chat';
import { size, spacing, textVariants, useTheme } from '@/theme';

const BAR_HEIGHT = 60;

export function TabLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const chatsBadge = useChatsTabBadge();

  function createTabOptions(title: string, Icon: LucideIcon) {
    return {
      title,
      tabBarIcon: ({ focused }: { focused: boolean }) => (
        <Icon size={size.iconLarge} color={focused ? colors.primary : colors.textMuted} />
      ),
    };
  }

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: textVariants.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('shell.tabs.home'), HouseIcon)} />
      <Tabs.Screen name="wallet" options={createTabOptions(t('shell.tabs.wallet'), WalletIcon)} />
      <Tabs.Screen
        name="chats"
        options={{ ...createTabOptions(t('shell.tabs.chats'), MessageCircleIcon), ...chatsBadge }}
      />
      <Tabs.Screen name="calls" options={createTabOptions(t('shell.tabs.calls'), PhoneIcon)} />
      <Tabs.Screen
        name="parcels"
        options={createTabOptions(t('shell.tabs.parcels'), PackageIcon)}
      />
    </Tabs>
  );
}
