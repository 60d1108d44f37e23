import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { openPaymentStatus, useUnresolvedPaymentStore } from './pendingPayment';

/** Leads to a payment whose result is unknown. Renders nothing otherwise. */
export function UnresolvedPaymentBanner({ onOpen }: { onOpen?: () => void }) {
  const { t } = useTranslation();
  const payment = useUnresolvedPaymentStore((state) => state.payment);
  if (!payment) return null;

  const openStatus = () => {
    onOpen?.();
    openPaymentStatus();
  };
  return (
    <Banner
      icon={ClockIcon}
      message={t('payments.unresolved')}
      action={{ label: t('payments.checkStatus'), onPress: openStatus }}
    />
  );
}
