import { useTranslation } from 'react-i18next';

import type { Detail } from '@/components/DetailList';
import type { SheetState } from '@/components/SheetModal';
import { AmountDueSheet, PaymentSheet } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';

import { formatAccountNumber } from './bankAccount';
import { describeOption } from './fundingOptions';
import type { FundingForm } from './useFundingForm';

type Props = SheetState & { form: FundingForm; beneficiary?: Schemas['Beneficiary'] };

export function FundingReviewSheet({ form, beneficiary, ...sheetState }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { direction, option, amount, fee, total } = form;
  if (!option) return null;

  const body: Schemas['FundingRequest'] = {
    ...amount,
    feeMinor: fee.amountMinor,
    country: form.rule.country,
    channel: option.channel,
    methodId: option.method?.id,
    beneficiary,
  };
  const name = beneficiary?.name ?? describeOption(option, direction, t).title;
  const title = t(`funding.${direction}.reviewTitle`, { name });
  const details: Detail[] = [
    { label: t(`funding.${direction}.arrives`), value: formatMoney(amount) },
    {
      label: t('payments.feeIncluded'),
      value: fee.amountMinor > 0 ? formatMoney(fee) : t('payments.free'),
    },
  ];
  if (beneficiary?.accountNumber)
    details.unshift({
      label: t('funding.account'),
      value: formatAccountNumber(beneficiary.accountNumber),
    });

  return direction === 'topup' ? (
    <PaymentSheet
      {...sheetState}
      title={title}
      total={total}
      returnTarget={form.isForShortfall ? 'previousScreen' : 'tabs'}
      details={details}
      sendRequest={(api, header) => api.POST('/top-ups', { params: { header }, body })}
    />
  ) : (
    <AmountDueSheet
      {...sheetState}
      title={title}
      amountDue={total}
      details={details}
      createRequest={(quoteId) => (api, header) =>
        api.POST('/cash-outs', { params: { header }, body: { ...body, quoteId } })
      }
    />
  );
}
