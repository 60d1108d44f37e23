import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { usePrice } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';

import type { FundingForm } from './useFundingForm';

export function FundingSubmitButton({ form, onPress }: { form: FundingForm; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { direction, amount, total, isOverLimit } = form;
  const isPayable = amount.amountMinor > 0 && !isOverLimit;
  const { shortfallMessage } = usePrice({
    sourceCurrency: form.sourceCurrency,
    targetCurrency: total.currency,
    fixedSide: 'target',
    amountMinor: direction === 'cashout' && isPayable ? total.amountMinor : undefined,
  });

  function getDisabledReason() {
    if (amount.amountMinor === 0) return t('payments.enterAmount');
    return isOverLimit ? t('funding.overLimit') : shortfallMessage;
  }

  const disabledReason = getDisabledReason();
  return (
    <Button
      label={disabledReason ?? t(`funding.${direction}.submit`, { amount: formatMoney(amount) })}
      isDisabled={disabledReason !== undefined}
      onPress={onPress}
    />
  );
}
