import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Transaction } from '@/services/api';

/** Reopens an outgoing transfer's form with the same values. Renders nothing for another type. */
export function SendAgainButton({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { type, status, counterparty, currency, amountMinor, note } = transaction;
  if (type !== 'transfer_out' || !counterparty) return null;

  const params = { handle: counterparty.handle, currency, amountMinor, note };
  return (
    <Button
      label={t(status === 'failed' ? 'common.tryAgain' : 'transfers.sendAgain')}
      onPress={() => router.push({ pathname: '/send', params })}
    />
  );
}
