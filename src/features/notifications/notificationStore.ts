import type { Schemas } from '@/services/api';
import { createUserStore } from '@/store/userStores';

export type BannerContent = Omit<Schemas['UserNotification'], 'id'>;

type NotificationState = {
  banner?: BannerContent;
  /** The route of a tapped notification, which opens once the app is unlocked. */
  pendingRoute?: string;
};

export const useNotificationStore = createUserStore<NotificationState>({});

export function dismissBanner(): void {
  useNotificationStore.setState({ banner: undefined });
}
