import { useTranslation } from 'react-i18next';

import { PaymentSheet, type PaymentSheetProps, type Price } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';

import type { ConversionForm } from './useConversionForm';

type Props = Pick<PaymentSheetProps, 'title' | 'returnTarget'> & {
  form: ConversionForm;
  targetLabel: string;
  createRequest: (price: Price) => PaymentSheetProps['sendRequest'];
};

export function ConversionReviewSheet({ form, targetLabel, createRequest, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatter();
  if (!form.price) return null;

  const { source, target, fee, total, quote } = form.price;
  const costDetails = quote
    ? [
        {
          label: t('payments.rate'),
          value: formatRate(source.currency, target.currency, quote.rate),
        },
        { label: t('payments.feeIncluded'), value: formatMoney(fee) },
      ]
    : [{ label: t('payments.fee'), value: t('payments.free') }];

  return (
    <PaymentSheet
      {...sheetProps}
      isOpen={form.isReviewOpen}
      onClose={form.closeReview}
      total={total}
      details={[{ label: targetLabel, value: formatMoney(target) }, ...costDetails]}
      sendRequest={createRequest(form.price)}
      isPricing={form.isPricing}
      blockedReason={form.quoteErrorMessage ?? form.shortfallMessage}
      onRejected={form.handleRejection}
    />
  );
}
