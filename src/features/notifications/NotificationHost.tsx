import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/store/sessionStore';

import { NotificationBanner } from './NotificationBanner';
import { isTargetVisible } from './describeBanner';
import { dismissBanner, useNotificationStore } from './notificationStore';
import { startNotifications } from './startNotifications';

/** Shows banners and opens tapped notifications. Mount it once, after the signed-in navigator. */
export function NotificationHost() {
  const { banner, pendingRoute } = useNotificationStore();
  const isLocked = useSessionStore((state) => state.isLocked);
  const pathname = usePathname();
  const isRedundant = banner !== undefined && isTargetVisible(banner, pathname);

  useEffect(() => startNotifications(), []);
  useEffect(() => {
    if (isRedundant) dismissBanner();
  }, [isRedundant]);
  useEffect(() => {
    if (!pendingRoute || isLocked) return;
    useNotificationStore.setState({ pendingRoute: undefined });
    if (pendingRoute !== pathname) router.navigate(pendingRoute);
  }, [pendingRoute, isLocked, pathname]);

  return banner && !isRedundant ? <NotificationBanner banner={banner} /> : null;
}
