import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { callApi, type Schemas } from '@/services/api';

import { PinConfirmationSheet } from './PinConfirmationSheet';
import { invalidateSecurityQueries, useSecurityStatusQuery } from './queries';
import { createPinOptions } from './requests';
import { SupportContact } from './SupportContact';

const STATE_TONES = { none: 'primary', user: 'warning', staff: 'error' } as const;

function getFreezeState({
  isFrozenByStaff,
  isFrozenByUser,
}: Schemas['SecurityStatus']): keyof typeof STATE_TONES {
  if (isFrozenByStaff) return 'staff';
  return isFrozenByUser ? 'user' : 'none';
}

async function unfreezeAccount(pin: string): Promise<void> {
  await callApi((api) => api.DELETE('/me/freeze'), createPinOptions(pin));
  await invalidateSecurityQueries();
}

export function FreezeScreen() {
  const { t } = useTranslation();
  const statusQuery = useSecurityStatusQuery();
  const state = statusQuery.data && getFreezeState(statusQuery.data);
  const [isPinOpen, setIsPinOpen] = useState(false);
  const freeze = useMutation({
    mutationFn: () => callApi((api) => api.PUT('/me/freeze')),
    onSuccess: invalidateSecurityQueries,
  });

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('security.freeze.title')} />}
      footer={
        <>
          {state === 'none' && (
            <Button
              icon={SnowflakeIcon}
              label={t('security.freeze.submit')}
              isLoading={freeze.isPending}
              onPress={freeze.mutate}
            />
          )}
          {state === 'user' && (
            <Button label={t('security.freeze.unfreeze')} onPress={() => setIsPinOpen(true)} />
          )}
          <TextButton
            label={t('security.freeze.checkDevices')}
            onPress={() => router.push('/settings/devices')}
          />
        </>
      }
    >
      <ConnectivityBanner updatedAtMs={statusQuery.dataUpdatedAt} />
      <QueryView query={{ ...statusQuery, data: state }} errorTitle={t('security.loadFailed')}>
        {(loadedState) => (
          <EmptyView
            icon={SnowflakeIcon}
            tone={STATE_TONES[loadedState]}
            title={t(`security.freeze.${loadedState}Title`)}
            message={t(`security.freeze.${loadedState}Message`)}
          />
        )}
      </QueryView>
      {state === 'staff' && <SupportContact contact={statusQuery.data?.supportContact} />}
      <ErrorBanner error={freeze.error} />
      <PinConfirmationSheet
        title={t('security.freeze.unfreeze')}
        isOpen={isPinOpen}
        onClose={() => setIsPinOpen(false)}
        submitPin={unfreezeAccount}
      />
    </Screen>
  );
}
