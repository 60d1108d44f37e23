import MicOffIcon from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';

import { formatCallDuration } from '../presentation';
import { type ActiveCall, dismissCall, isFinalStatus } from '../session/callStore';

const DISMISS_DELAY_MS = 1500;

/** Shows the error or the cost of an ended call. A completed app call is dismissed after a delay. */
export function CallOutcomeDetails({
  call: { id, target, outcome, error, record },
}: {
  call: ActiveCall;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const shouldDismiss = outcome === 'completed' && target.kind === 'app';
  useEffect(() => {
    if (!shouldDismiss) return;
    const timer = setTimeout(() => dismissCall(id), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, shouldDismiss]);

  if (outcome === 'microphone_denied') return <MicrophoneDeniedBanner />;
  if (error) return <ErrorBanner error={error} />;
  if (!record?.minutePrice || !isFinalStatus(record.status)) return null;
  if (record.costMinor === 0) {
    return (
      <Text variant="detail" color="textMuted" align="center">
        {t('calls.notCharged')}
      </Text>
    );
  }
  return (
    <Card>
      <DetailList
        details={[
          { label: t('calls.duration'), value: formatCallDuration(record.durationSeconds, t) },
          { label: t('calls.rates.billingUnit'), value: formatMoney(record.minutePrice) },
          {
            label: t('calls.cost'),
            value: formatMoney({ ...record.minutePrice, amountMinor: record.costMinor }),
          },
        ]}
      />
    </Card>
  );
}

export function MicrophoneDeniedBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={MicOffIcon}
      message={t('calls.microphoneDenied')}
      action={{
        label: t('settings.title'),
        onPress: () => void getAdapters().systemUi.openAppSettings(),
      }}
    />
  );
}
