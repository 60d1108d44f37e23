import { OpenRequestsSection } from '@/features/moneyRequests';
import { UnresolvedPaymentBanner } from '@/features/payments';
import { WalletScreen } from '@/features/wallet';

/** Composed here, because payments and requests depend on the wallet feature. */
export function WalletTabScreen() {
  return (
    <WalletScreen
      pendingItems={
        <>
          <UnresolvedPaymentBanner />
          <OpenRequestsSection />
        </>
      }
    />
  );
}
