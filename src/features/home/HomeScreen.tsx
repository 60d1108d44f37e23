import { Screen } from '@/components/Screen';
import { RecentTransactions } from '@/features/transactions';
import { MainActionBar, TotalBalance } from '@/features/wallet';

import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  return (
    <Screen isTab isRefreshable header={<HomeHeader />}>
      <TotalBalance />
      <MainActionBar />
      <RecentTransactions />
    </Screen>
  );
}
