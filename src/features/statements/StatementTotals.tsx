import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { Section } from '@/components/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Schemas } from '@/services/api';

type Props = { currency: CurrencyCode; summary: Schemas['StatementSummary'] };

export function StatementTotals({ currency, summary }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatAmount = (amountMinor: number, sign = '') =>
    (amountMinor > 0 ? sign : '') + formatMoney({ currency, amountMinor });
  const details = [
    { label: t('statements.openingBalance'), value: formatAmount(summary.openingBalanceMinor) },
    { label: t('statements.credits'), value: formatAmount(summary.creditTotalMinor, '+') },
    { label: t('statements.debits'), value: formatAmount(summary.debitTotalMinor, '−') },
    { label: t('statements.closingBalance'), value: formatAmount(summary.closingBalanceMinor) },
  ];
  return (
    <Section title={t('statements.rowCount', { count: summary.rowCount })}>
      <Card>
        <DetailList details={details} />
      </Card>
    </Section>
  );
}
