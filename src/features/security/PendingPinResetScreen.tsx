import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi, type Schemas } from '@/services/api';

import { invalidateSecurityQueries, useSecurityStatusQuery } from './queries';
import { SecurityStatusView } from './SecurityStatusView';

export function PendingPinResetScreen() {
  const { t } = useTranslation();
  const statusQuery = useSecurityStatusQuery();
  const cancellation = useMutation({
    mutationFn: () => callApi((api) => api.DELETE('/pin-reset/requests')),
    onSuccess: invalidateSecurityQueries,
  });

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('pinReset.pending.header')} />}
      footer={
        statusQuery.data?.pinReset && (
          <Button
            label={t('pinReset.pending.cancel')}
            isLoading={cancellation.isPending}
            onPress={cancellation.mutate}
          />
        )
      }
    >
      <ErrorBanner error={cancellation.error} />
      <SecurityStatusView query={statusQuery}>
        {({ pinReset }) =>
          pinReset ? (
            <PinResetDetails pinReset={pinReset} />
          ) : (
            <EmptyView
              icon={ShieldCheckIcon}
              tone="success"
              title={t('pinReset.pending.noneTitle')}
              message={t('pinReset.pending.noneMessage')}
              action={{
                label: t('pinReset.pending.checkContacts'),
                onPress: () => router.replace('/settings/profile'),
              }}
            />
          )
        }
      </SecurityStatusView>
    </Screen>
  );
}

function PinResetDetails({ pinReset }: { pinReset: Schemas['PendingPinReset'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { deviceName, createdAt, effectiveAt } = pinReset;
  return (
    <>
      <EmptyView
        icon={ShieldAlertIcon}
        tone="error"
        title={t('pinReset.pending.title')}
        message={t('pinReset.pending.message')}
      />
      <Card>
        <DetailList
          details={[
            { label: t('pinReset.pending.device'), value: deviceName },
            { label: t('pinReset.pending.requested'), value: formatDate(createdAt, 'dateTime') },
            {
              label: t('pinReset.pending.effective'),
              value: effectiveAt
                ? formatDate(effectiveAt, 'dateTime')
                : t('pinReset.pending.notApproved'),
            },
          ]}
        />
      </Card>
    </>
  );
}
