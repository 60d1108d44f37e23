import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import SearchIcon from 'lucide-react-native/icons/search';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { RecentTransactions } from '@/features/transactions';

import { MainActionBar } from './ActionBar';
import { BalanceList } from './BalanceList';
import { ServiceShortcuts } from './ServiceShortcuts';
import { TotalBalance } from './TotalBalance';
import { useWalletQuery } from './queries';

export function WalletScreen({ pendingItems }: { pendingItems: ReactNode }) {
  const { t } = useTranslation();
  const query = useWalletQuery();
  const openCurrencyAction = {
    label: t('wallet.openCurrency'),
    onPress: () => router.push('/open-currency'),
  };

  return (
    <Screen
      isTab
      isRefreshable
      header={
        <TabHeader
          title={t('wallet.title')}
          actions={
            <>
              <IconButton
                icon={SearchIcon}
                label={t('wallet.searchTransactions')}
                onPress={() => router.push('/transactions?focus=search')}
              />
              <IconButton
                icon={QrCodeIcon}
                label={t('transfers.qrTitle')}
                onPress={() => router.push('/my-qr-code')}
              />
            </>
          }
        >
          <ConnectivityBanner />
        </TabHeader>
      }
    >
      <TotalBalance />
      <MainActionBar />
      <ServiceShortcuts />
      {pendingItems}
      <QueryView query={query} errorTitle={t('wallet.loadFailed')}>
        {(wallet) =>
          wallet.balances.length === 0 ? (
            <EmptyView
              icon={WalletIcon}
              title={t('wallet.emptyTitle')}
              message={t('wallet.emptyMessage')}
              action={openCurrencyAction}
            />
          ) : (
            <>
              <Section title={t('wallet.balances')} action={openCurrencyAction}>
                <BalanceList wallet={wallet} />
              </Section>
              <RecentTransactions />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
