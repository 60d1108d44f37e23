import { useTranslation } from 'react-i18next';

import { AmountKeypad } from '@/components/AmountKeypad';
import { Button } from '@/components/Button';

import type { ConversionForm } from './useConversionForm';

export function ConversionFooter({ form }: { form: ConversionForm }) {
  const { t } = useTranslation();

  function getDisabledReason(): string | undefined {
    if (form.amountInput.errorMessage || form.isAmountOutOfRange) return t('payments.changeAmount');
    return form.amountInput.amountMinor ? form.shortfallMessage : t('payments.enterAmount');
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <AmountKeypad input={form.amountInput} />
      {form.quoteErrorMessage && !disabledReason ? (
        <Button
          label={t('common.tryAgain')}
          isLoading={form.isPricing}
          onPress={form.refreshQuote}
        />
      ) : (
        <Button
          label={disabledReason ?? t('payments.review')}
          isDisabled={disabledReason !== undefined}
          isLoading={form.isPricing}
          onPress={form.openReview}
        />
      )}
    </>
  );
}
