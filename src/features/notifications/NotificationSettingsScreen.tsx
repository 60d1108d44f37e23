import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchListItem } from '@/components/SwitchListItem';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { getAdapters } from '@/services/adapters';
import type { Schemas } from '@/services/api';
import { showToast } from '@/store/toastStore';

import { KIND_ICONS, OPTIONAL_KINDS } from './kinds';
import {
  useNotificationPreferencesQuery,
  usePushPermissionQuery,
  useRequestPermissionMutation,
  useSetPreferenceMutation,
} from './queries';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationPreferencesQuery();
  return (
    <Screen
      isRefreshable
      header={
        <ScreenHeader title={t('notifications.title')}>
          <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
        </ScreenHeader>
      }
    >
      <DeliveryBanner />
      <QueryView query={query} errorTitle={t('notifications.loadFailed')}>
        {(preferences) => (
          <>
            <ListGroup>
              {OPTIONAL_KINDS.map((kind) => (
                <PreferenceSwitch key={kind} kind={kind} isEnabled={preferences[kind]} />
              ))}
              <SwitchListItem
                value
                isDisabled
                title={t('notifications.kinds.security.title')}
                subtitle={t('notifications.kinds.security.hint')}
                leading={<IconBadge icon={KIND_ICONS.security} />}
              />
            </ListGroup>
            <Text variant="caption" color="textMuted" align="center">
              {t('notifications.privacy')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Explains why notifications cannot reach the phone while the app is closed. */
function DeliveryBanner() {
  const { t } = useTranslation();
  const { data: permission = 'granted' } = usePushPermissionQuery();
  const permissionRequest = useRequestPermissionMutation();
  const isPushAvailable = useIsFeatureAvailable('push');
  if (permission === 'granted') {
    return isPushAvailable ? null : (
      <Banner icon={BellOffIcon} tone="neutral" message={t('notifications.unavailable')} />
    );
  }
  const action =
    permission === 'denied'
      ? {
          label: t('notifications.openSettings'),
          onPress: () => void getAdapters().systemUi.openAppSettings(),
        }
      : { label: t('notifications.allow'), onPress: () => permissionRequest.mutate() };
  return <Banner icon={BellOffIcon} message={t('notifications.denied')} action={action} />;
}

type SwitchProps = { kind: Schemas['OptionalNotificationKind']; isEnabled: boolean };

function PreferenceSwitch({ kind, isEnabled }: SwitchProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const update = useSetPreferenceMutation(kind);
  return (
    <SwitchListItem
      title={t(`notifications.kinds.${kind}.title`)}
      subtitle={t(`notifications.kinds.${kind}.hint`)}
      leading={<IconBadge icon={KIND_ICONS[kind]} />}
      value={update.isPending ? update.variables : isEnabled}
      onValueChange={(value) =>
        update.mutate(value, { onError: (error) => showToast(formatError(error)) })
      }
    />
  );
}
