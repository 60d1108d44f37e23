export { NotificationHost } from './NotificationHost';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { useNotificationPreferencesQuery, usePushPermissionQuery } from './queries';
