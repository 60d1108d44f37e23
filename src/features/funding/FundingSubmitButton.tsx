import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useFormatter } from '@/hooks/useFormatter';

import { useCashOutPrice } from './useCashOutPrice';
import type { FundingForm } from './useFundingForm';

export function FundingSubmitButton({ form, onPress }: { form: FundingForm; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { direction, amount, isOverLimit } = form;
  const { shortfallMessage } = useCashOutPrice(form);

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
