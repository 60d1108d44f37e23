import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Transaction } from '@/services/api';
import { isClosedUser } from '@/utils/userNames';

/** Reopens an outgoing transfer's form with the same values. Renders nothing for another type. */
export function SendAgainButton({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { type, status, counterparty, currency, amountMinor, conversion, note } = transaction;
  if (type !== 'transfer_out' || !counterparty || isClosedUser(counterparty)) return null;

  const targetCurrency = conversion?.target.currency ?? currency;
  const params = { handle: counterparty.handle, currency, amountMinor, targetCurrency, note };
  return (
    <Button
      label={t(status === 'failed' ? 'common.tryAgain' : 'transfers.sendAgain')}
      onPress={() => router.push({ pathname: '/send', params })}
    />
  );
}
