import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { createPinOptions, PinConfirmationSheet } from '@/features/security';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { callApi } from '@/services/api';
import { eraseLocalData } from '@/services/session';
import { showToast } from '@/store/toastStore';

import { ClosureBlockerList } from './ClosureBlockerList';

export function CloseAccountScreen() {
  const { t } = useTranslation();
  const [isPinOpen, setIsPinOpen] = useState(false);
  const blockersQuery = useQuery({
    queryKey: ['closureBlockers'],
    queryFn: async () => (await callApi((api) => api.GET('/me/closure'))).items,
    // Refetches each time the user returns from settling a blocker.
    enabled: useIsScreenVisible(),
    staleTime: 0,
    gcTime: 0,
  });
  const blockerCount = blockersQuery.data?.length;

  async function closeAccount(pin: string) {
    await callApi((api) => api.POST('/me/closure'), createPinOptions(pin));
    await eraseLocalData();
    showToast(t('closure.done'));
  }

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('closure.title')} />}
      footer={
        blockerCount !== undefined && (
          <>
            <Button
              variant="destructive"
              label={
                blockerCount > 0
                  ? t('closure.blockedCount', { count: blockerCount })
                  : t('closure.submit')
              }
              isDisabled={blockerCount > 0}
              onPress={() => setIsPinOpen(true)}
            />
            {blockerCount === 0 && (
              <TextButton
                label={t('closure.saveStatement')}
                onPress={() => router.push('/statement')}
              />
            )}
          </>
        )
      }
    >
      <ConnectivityBanner updatedAtMs={blockersQuery.dataUpdatedAt} />
      <QueryView query={blockersQuery} errorTitle={t('closure.loadFailed')}>
        {(blockers) =>
          blockers.length > 0 ? (
            <ClosureBlockerList blockers={blockers} />
          ) : (
            <EmptyView
              icon={UserXIcon}
              tone="error"
              title={t('closure.readyTitle')}
              message={t('closure.readyMessage')}
            />
          )
        }
      </QueryView>
      <PinConfirmationSheet
        title={t('closure.title')}
        message={t('closure.confirmMessage')}
        isOpen={isPinOpen}
        onClose={() => setIsPinOpen(false)}
        submitPin={closeAccount}
      />
    </Screen>
  );
}
