import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useFormatter } from '@/hooks/useFormatter';
import { ApiError, callApi } from '@/services/api';
import { navigateBack } from '@/utils/navigation';

import {
  clearPendingPayment,
  type PendingPayment,
  useUnresolvedPaymentStore,
} from './pendingPayment';
import { dismissToTarget, type ReturnTarget } from './returnTarget';
import { showPaymentReceipt } from './showPaymentReceipt';

const RETRY_DELAY_MS = 2000;

function dismissStatusScreen(returnTarget: ReturnTarget): void {
  if (returnTarget === 'tabs') return router.dismissAll();
  router.back();
  dismissToTarget(returnTarget);
}

export function PaymentStatusScreen() {
  // The store is cleared when the payment resolves, while this screen still shows its result.
  const [payment] = useState(useUnresolvedPaymentStore.getState().payment);
  return payment ? <PaymentStatus payment={payment} /> : <Redirect href="/" />;
}

function PaymentStatus({ payment }: { payment: PendingPayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { returnTarget = 'tabs' } = useLocalSearchParams<{ returnTarget?: ReturnTarget }>();
  const { idempotencyKey, title, total } = payment;
  const { data: resolution } = useQuery({
    queryKey: ['paymentResolution', idempotencyKey],
    queryFn: () =>
      callApi((api) =>
        api.POST('/payments/{idempotencyKey}/resolve', { params: { path: { idempotencyKey } } }),
      ),
    retry: true,
    retryDelay: RETRY_DELAY_MS,
    staleTime: 'static',
  });

  useEffect(() => {
    if (!resolution) return;
    void clearPendingPayment();
    if (!resolution.transaction) return;
    dismissStatusScreen(returnTarget);
    showPaymentReceipt(resolution.transaction);
  }, [resolution, returnTarget]);

  const summary = (
    <Card>
      <DetailList details={[{ label: title, value: formatMoney(total) }]} />
    </Card>
  );

  if (resolution && resolution.outcome !== 'accepted') {
    return (
      <Screen
        header={<ScreenHeader />}
        footer={<Button label={t('common.continue')} onPress={navigateBack} />}
      >
        <EmptyView
          icon={XIcon}
          tone="error"
          title={t('payments.failedTitle')}
          message={t('payments.failedMessage')}
        />
        <ErrorBanner error={resolution.problem && ApiError.fromProblem(resolution.problem)} />
        {summary}
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyView
        icon={ClockIcon}
        title={t('payments.checkingTitle')}
        message={t('payments.checkingMessage')}
      >
        <Spinner />
      </EmptyView>
      {summary}
    </Screen>
  );
}
