import { useMutation } from '@tanstack/react-query';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi, hasErrorCode, type Schemas } from '@/services/api';
import { showToast } from '@/store/toastStore';

import { invalidateSecurityQueries, useDeviceSessionsQuery } from './queries';

type DeviceSession = Schemas['DeviceSession'];

/** Revokes `session`, or every other session if it is undefined. */
async function revokeSessions(session: DeviceSession | undefined): Promise<void> {
  if (!session) return callApi((api) => api.DELETE('/me/sessions'));
  const params = { path: { sessionId: session.id } };
  try {
    await callApi((api) => api.DELETE('/me/sessions/{sessionId}', { params }));
  } catch (error) {
    // A session that is not found has already ended.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

export function DeviceListScreen() {
  const { t } = useTranslation();
  const sessionsQuery = useDeviceSessionsQuery();
  const otherSessions = sessionsQuery.data?.filter(({ isCurrent }) => !isCurrent) ?? [];
  const [selectedSession, setSelectedSession] = useState<DeviceSession>();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: () => revokeSessions(selectedSession),
    onSuccess: async () => {
      await invalidateSecurityQueries();
      setIsConfirming(false);
      showToast(
        selectedSession
          ? t('security.devices.doneOne', { name: selectedSession.deviceName })
          : t('security.devices.doneOthers'),
      );
    },
  });

  function confirmRevocation(session?: DeviceSession) {
    revocation.reset();
    setSelectedSession(session);
    setIsConfirming(true);
  }

  const renderSessions = (title: string, sessions: DeviceSession[]) => (
    <Section title={title}>
      <ListGroup>
        {sessions.map((session) => (
          <DeviceListItem
            key={session.id}
            session={session}
            onSignOut={() => confirmRevocation(session)}
          />
        ))}
      </ListGroup>
    </Section>
  );

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('security.devices.title')} />}
      footer={
        otherSessions.length > 0 && (
          <Button
            variant="destructive"
            label={t('security.devices.signOutOthers')}
            onPress={confirmRevocation}
          />
        )
      }
    >
      <ConnectivityBanner updatedAtMs={sessionsQuery.dataUpdatedAt} />
      <QueryView query={sessionsQuery} errorTitle={t('security.devices.loadFailed')}>
        {(sessions) => (
          <>
            {renderSessions(
              t('security.devices.current'),
              sessions.filter(({ isCurrent }) => isCurrent),
            )}
            {otherSessions.length > 0 ? (
              <>
                {renderSessions(t('security.devices.others'), otherSessions)}
                <Text variant="caption" color="textMuted">
                  {t('security.devices.hint')}
                </Text>
              </>
            ) : (
              <EmptyView
                icon={ShieldCheckIcon}
                title={t('security.devices.emptyTitle')}
                message={t('security.devices.emptyMessage')}
              />
            )}
          </>
        )}
      </QueryView>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={
          selectedSession
            ? t('security.devices.confirmOne', { name: selectedSession.deviceName })
            : t('security.devices.confirmOthers')
        }
        message={t('security.devices.confirmMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={revocation.mutate}
        isLoading={revocation.isPending}
        error={revocation.error}
      />
    </Screen>
  );
}

function DeviceListItem({ session, onSignOut }: { session: DeviceSession; onSignOut: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const { deviceName, isCurrent, lastActiveAt } = session;
  const lastActivity = { day: formatDay(lastActiveAt), time: formatDate(lastActiveAt, 'time') };
  return (
    <ListItem
      title={deviceName}
      subtitle={
        isCurrent ? t('security.devices.activeNow') : t('security.devices.lastActive', lastActivity)
      }
      leading={<IconBadge icon={SmartphoneIcon} tone={isCurrent ? 'success' : 'primary'} />}
      accessory={
        !isCurrent && (
          <IconButton
            isPlain
            icon={LogOutIcon}
            color="error"
            label={t('security.devices.signOutOne', { name: deviceName })}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
