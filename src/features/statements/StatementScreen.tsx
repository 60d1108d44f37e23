import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { CurrencyChip } from '@/components/CurrencyChip';
import { DateField } from '@/components/DateField';
import { DetailList } from '@/components/DetailList';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatIsoDate } from '@/utils/isoDates';

import { getPresetPeriod, type Period, PERIOD_PRESETS, type PeriodPreset } from './periods';
import { shareStatement, type StatementRequest, useStatementSummaryQuery } from './queries';
import { useReportCurrency } from './useReportCurrency';

export function StatementScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currencyChip = useReportCurrency();
  const [today] = useState(() => new Date());
  const [selection, setSelection] = useState<PeriodPreset | Period>('thisMonth');
  const period = typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;
  const request = { ...period, currency: currencyChip.value };
  const sharing = useMutation({ mutationFn: () => shareStatement(request) });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('statements.title')}
          actions={
            <IconButton
              icon={ChartColumnIcon}
              label={t('statements.spending.title')}
              onPress={() => router.push(`/spending?currency=${request.currency}`)}
            />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={sharing.error} />
          <Button
            icon={ShareIcon}
            label={t(isOnline ? 'statements.share' : 'common.offlineTitle')}
            isDisabled={!isOnline}
            isLoading={sharing.isPending}
            onPress={sharing.mutate}
          />
        </>
      }
    >
      <ChipRow>
        <CurrencyChip {...currencyChip} />
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`statements.presets.${preset}`)}
            isSelected={preset === selection}
            onPress={() => setSelection(preset)}
          />
        ))}
      </ChipRow>
      <DateField
        label={t('statements.firstDate')}
        value={period.firstDate}
        maximumDate={period.lastDate}
        onChange={(firstDate) => setSelection({ ...period, firstDate })}
      />
      <DateField
        label={t('statements.lastDate')}
        value={period.lastDate}
        minimumDate={period.firstDate}
        maximumDate={formatIsoDate(today)}
        onChange={(lastDate) => setSelection({ ...period, lastDate })}
      />
      <StatementTotals request={request} />
    </Screen>
  );
}

function StatementTotals({ request }: { request: StatementRequest }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const summaryQuery = useStatementSummaryQuery(request);
  const formatAmount = (amountMinor: number) =>
    formatMoney({ currency: request.currency, amountMinor });
  return (
    <QueryView
      query={summaryQuery}
      errorTitle={t('statements.loadFailed')}
      skeleton={<ListSkeleton rowCount={3} />}
    >
      {(summary) => (
        <>
          <ConnectivityBanner updatedAtMs={summaryQuery.dataUpdatedAt} />
          <Section title={t('statements.rowCount', { count: summary.rowCount })}>
            <Card>
              <DetailList
                details={[
                  {
                    label: t('statements.openingBalance'),
                    value: formatAmount(summary.openingBalanceMinor),
                  },
                  {
                    label: t('statements.credits'),
                    value: `+${formatAmount(summary.creditTotalMinor)}`,
                  },
                  {
                    label: t('statements.debits'),
                    value: `−${formatAmount(summary.debitTotalMinor)}`,
                  },
                  {
                    label: t('statements.closingBalance'),
                    value: formatAmount(summary.closingBalanceMinor),
                  },
                ]}
              />
            </Card>
          </Section>
          <Text variant="caption" color="textMuted">
            {t('statements.hint')}
          </Text>
        </>
      )}
    </QueryView>
  );
}
