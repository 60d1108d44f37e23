import { router } from 'expo-router';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

export function NoTransactionsView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={ReceiptTextIcon}
      title={t('transactions.emptyTitle')}
      message={t('transactions.emptyMessage')}
      action={{ label: t('transfers.qrTitle'), onPress: () => router.push('/my-qr-code') }}
    />
  );
}
