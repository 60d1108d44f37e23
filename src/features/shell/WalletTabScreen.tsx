import { OpenRequestsSection } from '@/features/moneyRequests';
import { WalletScreen } from '@/features/wallet';

/** Composed here, because paying a request depends on the wallet feature. */
export function WalletTabScreen() {
  return <WalletScreen openRequests={<OpenRequestsSection />} />;
}
