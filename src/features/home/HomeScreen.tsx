import { Screen } from '@/components/Screen';
import { SecurityBanners } from '@/features/security';
import { RecentTransactions } from '@/features/transactions';
import { MainActionBar, TotalBalance } from '@/features/wallet';

import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  return (
    <Screen isTab isRefreshable header={<HomeHeader />}>
      <SecurityBanners />
      <TotalBalance />
      <MainActionBar />
      <RecentTransactions />
    </Screen>
  );
}
