import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { type Detail, DetailList } from '@/components/DetailList';
import { useFormatter } from '@/hooks/useFormatter';
import type { Transaction } from '@/services/api';

import { formatAccountNumber } from './bankAccount';
import type { ExternalPayment } from './queries';

type Props = { transaction: Transaction; payment: ExternalPayment };

export function FundingReceiptDetails({ transaction, payment }: Props) {
  const { t } = useTranslation();
  const { formatCountry, formatMoney } = useFormatter();
  const { channel, amount, beneficiaryName, accountNumber } = payment;
  const direction = transaction.type === 'cashout' ? 'cashout' : 'topup';
  if (channel === 'biller') return null;

  const details: Detail[] = [
    { label: t('funding.method'), value: t(`funding.${direction}.channels.${channel}`) },
    { label: t('common.country'), value: formatCountry(payment.country) },
  ];
  if (channel === 'cash' && beneficiaryName)
    details.push({ label: t('funding.collector'), value: beneficiaryName });
  if (accountNumber)
    details.push({ label: t('funding.account'), value: formatAccountNumber(accountNumber) });
  // After a conversion, the receipt's own fee is that of the conversion.
  if (transaction.conversion) {
    details.push({
      label: t('funding.cashOutFee'),
      value: formatMoney({ ...amount, amountMinor: payment.feeMinor }),
    });
  }
  return (
    <Card>
      <DetailList details={details} />
    </Card>
  );
}
