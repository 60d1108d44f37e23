import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { callApi, type Schemas } from '@/services/api';

import { PinConfirmationSheet } from './PinConfirmationSheet';
import { invalidateSecurityQueries, useSecurityStatusQuery } from './queries';
import { createPinOptions } from './requests';
import { SecurityStatusView } from './SecurityStatusView';
import { SupportContact } from './SupportContact';

const STATE_TONES = { none: 'primary', user: 'warning', staff: 'error' } as const;

type FreezeState = keyof typeof STATE_TONES;

function getFreezeState({
  isFrozenByStaff,
  isFrozenByUser,
}: Schemas['SecurityStatus']): FreezeState {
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
      <SecurityStatusView query={statusQuery}>
        {(status) => <FreezeExplanation state={getFreezeState(status)} />}
      </SecurityStatusView>
      {state === 'staff' && <SupportContact />}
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

function FreezeExplanation({ state }: { state: FreezeState }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={SnowflakeIcon}
      tone={STATE_TONES[state]}
      title={t(`security.freeze.${state}Title`)}
      message={t(`security.freeze.${state}Message`)}
    />
  );
}
