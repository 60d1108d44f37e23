import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { CurrencyChip } from '@/components/CurrencyChip';
import { DateField } from '@/components/DateField';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatIsoDate } from '@/utils/isoDates';

import { getPresetPeriod, type Period, PERIOD_PRESETS, type PeriodPreset } from './periods';
import { shareStatement, useStatementSummaryQuery } from './queries';
import { StatementTotals } from './StatementTotals';
import { useReportCurrency } from './useReportCurrency';

export function StatementScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currencyChip = useReportCurrency();
  const [today] = useState(() => new Date());
  const [selection, setSelection] = useState<PeriodPreset | Period>('thisMonth');
  const period = typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;
  const request = { ...period, currency: currencyChip.value };
  const summaryQuery = useStatementSummaryQuery(request);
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
        (summaryQuery.data !== undefined || summaryQuery.isLoading) && (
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
        )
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
      <QueryView
        query={summaryQuery}
        errorTitle={t('statements.loadFailed')}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {(summary) => (
          <>
            <ConnectivityBanner updatedAtMs={summaryQuery.dataUpdatedAt} />
            <StatementTotals currency={request.currency} summary={summary} />
            <Text variant="caption" color="textMuted" align="center">
              {t('statements.hint')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
