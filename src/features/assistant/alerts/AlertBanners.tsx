import { router } from 'expo-router';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import PackageIcon from 'lucide-react-native/icons/package';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';

import { useAlerts } from './queries';

const ICONS = {
  low_balance: WalletIcon,
  parcel_held: PackageIcon,
  card_expiring: CreditCardIcon,
  request_expiring: HandCoinsIcon,
  own_request_expiring: HandCoinsIcon,
};

function getAlertRoute({ kind, subjectId, amount }: Schemas['Alert']): string {
  switch (kind) {
    case 'low_balance':
      return `/top-up?currency=${amount?.currency}&amountMinor=${amount?.amountMinor}`;
    case 'parcel_held':
      return `/parcels/${subjectId}`;
    case 'card_expiring':
      return '/methods';
    case 'request_expiring':
    case 'own_request_expiring':
      return `/chats/${subjectId}`;
  }
}

/** Shows the `limit` most urgent alerts with their actions. */
export function AlertBanners({ limit = Infinity }: { limit?: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const alerts = useAlerts();
  return (
    <>
      {alerts.slice(0, limit).map((alert, index) => (
        <Banner
          key={index}
          icon={ICONS[alert.kind]}
          message={t(`assistant.alerts.${alert.kind}.message`, {
            title: alert.title || t('reminders.instalment'),
            amount: alert.amount && formatMoney(alert.amount),
            date: alert.date && formatDate(alert.date, 'dayMonth'),
          })}
          action={{
            label: t(`assistant.alerts.${alert.kind}.action`),
            onPress: () => router.push(getAlertRoute(alert)),
          }}
        />
      ))}
    </>
  );
}
