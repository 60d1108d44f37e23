import { useTranslation } from 'react-i18next';

import { AmountKeypad } from '@/components/AmountKeypad';
import { Button } from '@/components/Button';

import type { ConversionForm } from './useConversionForm';

export function ConversionFooter({ form }: { form: ConversionForm }) {
  const { t } = useTranslation();
  const disabledReason = form.amountInput.amountMinor
    ? form.shortfallMessage
    : t('payments.enterAmount');
  return (
    <>
      <AmountKeypad input={form.amountInput} />
      {form.quoteErrorMessage ? (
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
