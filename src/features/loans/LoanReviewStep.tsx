import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { PaymentScreen } from '@/features/payments';
import type { Schemas } from '@/services/api';

import { ApplicationSheet } from './ApplicationSheet';
import { LabelledAmount } from './LabelledAmount';
import { ScheduleSection } from './ScheduleSection';
import { useLoanFormatter } from './useLoanFormatter';

export type ReviewedApplication = { terms: Schemas['LoanTerms']; preview: Schemas['LoanPreview'] };

export function LoanReviewStep({
  terms,
  preview,
  idempotencyKey,
  onBack,
}: ReviewedApplication & { idempotencyKey: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { currency, principalMinor } = terms;
  const { formatMinor, formatPercent } = useLoanFormatter(currency);
  const [isConfirming, setIsConfirming] = useState(false);
  const termDetail = {
    label: t('loans.term'),
    value: t('loans.months', { count: terms.termMonths }),
  };
  const totalDetail = {
    label: t('loans.total'),
    value: formatMinor(principalMinor + preview.interestMinor),
  };

  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('loans.reviewTitle')} onBack={onBack} />}
        footer={<Button label={t('loans.apply')} onPress={() => setIsConfirming(true)} />}
      >
        <LabelledAmount
          label={t('loans.youBorrow')}
          currency={currency}
          amountMinor={principalMinor}
        />
        <Card>
          <DetailList
            details={[
              termDetail,
              { label: t('loans.rate'), value: formatPercent(terms.aprPercent) },
              { label: t('loans.interest'), value: formatMinor(preview.interestMinor) },
              totalDetail,
            ]}
          />
          <Text variant="caption" color="textMuted">
            {t(preview.isApprovedAutomatically ? 'loans.paidOutAtOnce' : 'loans.reviewedByStaff')}{' '}
            {t('loans.noAutomaticDebit')}
          </Text>
        </Card>
        <ScheduleSection currency={currency} instalments={preview.instalments} />
      </PaymentScreen>
      <ApplicationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        terms={terms}
        idempotencyKey={idempotencyKey}
        details={[termDetail, totalDetail]}
      />
    </>
  );
}
