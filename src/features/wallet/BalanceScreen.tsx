import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import SendIcon from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { CurrencyFlag } from '@/components/Flag';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { parseCurrencyCode } from '@/config/currencies';
import { RecentTransactions } from '@/features/transactions';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Schemas } from '@/services/api';
import { usePreferencesStore } from '@/store/preferencesStore';
import { size, spacing } from '@/theme';

import { ActionBar } from './ActionBar';
import { useWalletQuery } from './queries';

export function BalanceScreen() {
  const { t } = useTranslation();
  const query = useWalletQuery();
  const currency = parseCurrencyCode(useLocalSearchParams<{ currency: string }>().currency);
  if (!currency) return <Redirect href="/wallet" />;

  return (
    <Screen
      isRefreshable
      header={
        <ScreenHeader title={t(`currencies.${currency}`)}>
          <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
        </ScreenHeader>
      }
    >
      <QueryView query={query} errorTitle={t('wallet.loadFailed')}>
        {(wallet) => (
          <>
            <BalanceSummary wallet={wallet} currency={currency} />
            <ActionBar
              actions={[
                {
                  icon: SendIcon,
                  label: t('wallet.actions.send'),
                  href: `/send?currency=${currency}`,
                },
                {
                  icon: ArrowLeftRightIcon,
                  label: t('wallet.actions.exchange'),
                  href: `/exchange?source=${currency}`,
                },
                {
                  icon: PlusIcon,
                  label: t('wallet.actions.topUp'),
                  href: `/top-up?currency=${currency}`,
                },
              ]}
            />
            <RecentTransactions currency={currency} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function BalanceSummary({
  wallet,
  currency,
}: {
  wallet: Schemas['Wallet'];
  currency: CurrencyCode;
}) {
  const { formatMoney } = useFormatter();
  const isHidden = usePreferencesStore((state) => state.areBalancesHidden);
  const balance = wallet.balances.find((candidate) => candidate.currency === currency);
  const displayAmountMinor =
    currency === wallet.displayCurrency || isHidden ? undefined : balance?.displayAmountMinor;
  return (
    <View style={styles.summary}>
      <CurrencyFlag currency={currency} diameter={size.button} />
      <AmountDisplay isHidden={isHidden} money={balance ?? { currency, amountMinor: 0 }} />
      {displayAmountMinor !== undefined && (
        <Text color="textMuted">
          ≈ {formatMoney({ currency: wallet.displayCurrency, amountMinor: displayAmountMinor })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
