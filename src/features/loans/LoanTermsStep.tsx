import { useTranslation } from 'react-i18next';

import { AmountEntryCard } from '@/components/AmountEntryCard';
import { AmountKeypad } from '@/components/AmountKeypad';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { DetailList } from '@/components/DetailList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';

import { invalidateLoans } from './queries';
import { listTermOptions } from './rules';
import type { ApplicationForm } from './useApplicationForm';
import { useLoanFormatter } from './useLoanFormatter';

type Props = { form: ApplicationForm; onReview: (preview: Schemas['LoanPreview']) => void };

export function LoanTermsStep({ form, onReview }: Props) {
  const { offer, amountInput, terms, disabledReason, previewQuery } = form;
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { formatMinor, formatPercent } = useLoanFormatter(offer.currency);
  const { data: preview, error } = previewQuery;
  const formatEstimate = (amountMinor: number | undefined) =>
    amountMinor === undefined ? '–' : formatMinor(amountMinor);

  function retryPreview() {
    void invalidateLoans();
    void previewQuery.refetch();
  }

  return (
    <PaymentScreen
      header={<ScreenHeader title={t('loans.borrow')} />}
      footer={
        <>
          <AmountKeypad input={amountInput} />
          <Button
            label={disabledReason ?? t(error ? 'common.tryAgain' : 'payments.review')}
            isDisabled={disabledReason !== undefined}
            isLoading={previewQuery.isFetching}
            onPress={preview ? () => onReview(preview) : retryPreview}
          />
        </>
      }
    >
      <AmountEntryCard
        label={t('loans.amountRange', {
          minimum: formatMinor(offer.minMinor),
          maximum: formatMinor(offer.availableMinor),
        })}
        input={amountInput}
        errorMessage={error ? formatError(error) : undefined}
      />
      <ChipRow>
        {listTermOptions(offer).map((months) => (
          <Chip
            key={months}
            label={t('loans.months', { count: months })}
            isSelected={months === terms.termMonths}
            onPress={() => form.setTermMonths(months)}
          />
        ))}
      </ChipRow>
      <Card>
        <DetailList
          details={[
            {
              label: t('loans.monthly'),
              value: formatEstimate(preview?.instalments[0]?.amountMinor),
            },
            {
              label: t('loans.interestAtRate', { rate: formatPercent(offer.aprPercent) }),
              value: formatEstimate(preview?.interestMinor),
            },
          ]}
        />
      </Card>
    </PaymentScreen>
  );
}
