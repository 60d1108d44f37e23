import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { CurrencyChip } from '@/components/CurrencyChip';
import { EmptyView } from '@/components/EmptyView';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TYPE_ICONS } from '@/features/transactions';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Schemas } from '@/services/api';
import { size, spacing } from '@/theme';

import { getEarlierMonth } from './periods';
import { useSpendingQuery } from './queries';
import { SpendingChart } from './SpendingChart';
import { useReportCurrency } from './useReportCurrency';

const MONTHS_PER_PAGE = 6;

export function SpendingScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currencyChip = useReportCurrency();
  const currency = currencyChip.value;
  const [today] = useState(() => new Date());
  const [monthOffset, setMonthOffset] = useState(0);
  const pageOffset = monthOffset - (monthOffset % MONTHS_PER_PAGE);
  const oldestOffset = pageOffset + MONTHS_PER_PAGE - 1;
  const spendingQuery = useSpendingQuery({
    currency,
    lastMonth: getEarlierMonth(today, pageOffset),
  });

  return (
    <Screen isRefreshable header={<ScreenHeader title={t('statements.spending.title')} />}>
      <View style={styles.currency}>
        <CurrencyChip {...currencyChip} />
      </View>
      <View style={styles.controls}>
        <IconButton
          isPlain
          icon={ChevronLeftIcon}
          label={t('statements.spending.previous')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
        <Text role="heading" variant="label" align="center" style={styles.month}>
          {formatDate(getEarlierMonth(today, monthOffset), 'monthYear')}
        </Text>
        <View style={styles.nextButton}>
          {monthOffset > 0 && (
            <IconButton
              isPlain
              icon={ChevronRightIcon}
              label={t('statements.spending.next')}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
          )}
        </View>
      </View>
      <QueryView query={spendingQuery} errorTitle={t('statements.spending.loadFailed')}>
        {({ months }) => {
          const selectedIndex = oldestOffset - monthOffset;
          const { totalMinor = 0, types = [] } = months[selectedIndex] ?? {};
          return (
            <>
              <ConnectivityBanner updatedAtMs={spendingQuery.dataUpdatedAt} />
              <AmountDisplay money={{ currency, amountMinor: totalMinor }} />
              {months.some((month) => month.totalMinor > 0) && (
                <SpendingChart
                  currency={currency}
                  months={months}
                  selectedIndex={selectedIndex}
                  onSelect={(index) => setMonthOffset(oldestOffset - index)}
                />
              )}
              <TypeTotals currency={currency} types={types} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function TypeTotals({
  currency,
  types,
}: {
  currency: CurrencyCode;
  types: Schemas['TypeSpending'][];
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (types.length === 0) {
    return (
      <EmptyView
        icon={ChartColumnIcon}
        title={t('statements.spending.emptyTitle')}
        message={t('statements.spending.emptyMessage')}
      />
    );
  }
  return (
    <Section title={t('statements.spending.byType')}>
      <ListGroup>
        {types.map(({ type, totalMinor, paymentCount }) => (
          <ListItem
            key={type}
            title={t(`transactions.types.${type}`)}
            subtitle={t('statements.spending.paymentCount', { count: paymentCount })}
            leading={<IconBadge icon={TYPE_ICONS[type]} />}
            trailing={
              <Text isTabular variant="rowTitle">
                {formatMoney({ currency, amountMinor: totalMinor })}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  currency: { alignItems: 'center' },
  month: { flex: 1 },
  nextButton: { width: size.minTouchTarget },
});
