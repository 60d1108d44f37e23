import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencyFlag } from '@/components/Flag';
import { Text } from '@/components/Text';
import { useWalletQuery } from '@/features/wallet';
import { size, spacing } from '@/theme';

import { useBalanceHistoryQuery, type Widget } from '../queries';
import { BalanceChart } from './BalanceChart';
import { useVisibleMoney } from './useVisibleMoney';
import { WidgetCard, WidgetMessage } from './WidgetCard';

function BalanceHistory() {
  const { t } = useTranslation();
  const formatMoney = useVisibleMoney();
  const { data: history, isLoading } = useBalanceHistoryQuery();
  if (!isLoading && !history?.totalsMinor.length)
    return <WidgetMessage message={t('home.chartUnavailable')} />;

  const formatTotal = (index: number) =>
    history &&
    formatMoney({ currency: history.currency, amountMinor: history.totalsMinor.at(index) ?? 0 });
  return (
    <BalanceChart
      totalsMinor={history?.totalsMinor}
      label={
        history
          ? t('home.chart', { start: formatTotal(0), end: formatTotal(-1) })
          : t('common.loading')
      }
    />
  );
}

export function BalancesWidget({ widget }: { widget: Widget }) {
  const { t } = useTranslation();
  const formatMoney = useVisibleMoney();
  const query = useWalletQuery();
  return (
    <WidgetCard
      widget={widget}
      query={query}
      route={query.data?.balances.length === 0 ? '/open-currency' : '/wallet'}
    >
      {({ balances }) =>
        balances.length === 0 ? (
          <WidgetMessage
            message={t('home.widgets.balances.empty')}
            actionLabel={t('wallet.openCurrency')}
          />
        ) : (
          <View>
            <View style={styles.balances}>
              {balances.map((balance) => (
                <View key={balance.currency} style={styles.balance}>
                  <CurrencyFlag currency={balance.currency} diameter={size.icon} />
                  <Text isTabular variant="label">
                    {formatMoney(balance)}
                  </Text>
                </View>
              ))}
            </View>
            <BalanceHistory />
          </View>
        )
      }
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  balance: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
