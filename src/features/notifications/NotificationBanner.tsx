import XIcon from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UserAvatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, radius, spacing } from '@/theme';

import { describeBanner } from './describeBanner';
import { KIND_ICONS } from './kinds';
import { type BannerContent, dismissBanner, useNotificationStore } from './notificationStore';

const VISIBLE_DURATION_MS = 5000;

export function NotificationBanner({ banner }: { banner: BannerContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message } = describeBanner(banner, t, useFormatter());

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}, ${message}`);
    const timer = setTimeout(dismissBanner, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, title, message]);

  return (
    <Animated.View
      role="region"
      aria-label={t('notifications.banner')}
      entering={FadeInUp.duration(200)}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.content}>
        <ListItem
          title={title}
          subtitle={message}
          leading={
            banner.sender ? (
              <UserAvatar user={banner.sender} />
            ) : (
              <IconBadge icon={KIND_ICONS[banner.kind]} />
            )
          }
          onPress={() =>
            useNotificationStore.setState({ banner: undefined, pendingRoute: banner.route })
          }
        />
      </View>
      <IconButton
        isPlain
        icon={XIcon}
        color="textMuted"
        label={t('notifications.dismiss')}
        onPress={dismissBanner}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  content: { flex: 1 },
}));
