import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/Avatar';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AssistantButton } from '@/features/assistant';
import { UnresolvedPaymentBanner } from '@/features/payments';
import { useProfile } from '@/hooks/useProfile';
import { size, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const profile = useProfile();
  // Home stays mounted, so the hour is read again on each return to the foreground.
  const dayPeriod = useSyncExternalStore(focusManager.subscribe, getDayPeriod);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('settings.title')}
          onPress={() => router.push('/settings')}
          style={styles.profile}
        >
          <UserAvatar user={profile} />
          <View style={styles.greeting}>
            <Text variant="caption" color="textMuted">
              {t(`home.greeting.${dayPeriod}`)}
            </Text>
            <Text variant="headerTitle" numberOfLines={1}>
              {getFirstName(profile.displayName)}
            </Text>
          </View>
        </Touchable>
        <AssistantButton />
        <IconButton
          icon={LayoutGridIcon}
          label={t('home.editor.title')}
          onPress={() => router.push('/widgets')}
        />
      </View>
      <ConnectivityBanner />
      <UnresolvedPaymentBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: size.screenInset, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  profile: {
    flex: 1,
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  greeting: { flex: 1 },
});
