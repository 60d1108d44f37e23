import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { PaymentCodeScanner } from '@/features/pay';
import { PaymentScreen } from '@/features/payments';
import { UserPicker } from '@/features/recipients';
import type { UserSummary } from '@/services/api';

import { CashOutSection } from './CashOutSection';

type Props = {
  initialHandle?: string;
  onSelect: (user: UserSummary) => void;
  onBack?: () => void;
};

/** The scanner is a state of this step and not a route, so that the transfer form stays mounted. */
export function RecipientStep({ initialHandle, onSelect, onBack }: Props) {
  const { t } = useTranslation();
  const [handle, setHandle] = useState(initialHandle);
  const [isScanning, setIsScanning] = useState(false);

  function closeScanner(scannedHandle?: string) {
    setHandle(scannedHandle);
    setIsScanning(false);
  }

  if (isScanning) {
    return <PaymentCodeScanner onScanHandle={closeScanner} onBack={() => closeScanner()} />;
  }
  return (
    <PaymentScreen header={<ScreenHeader title={t('transfers.sendTitle')} onBack={onBack} />}>
      <UserPicker initialHandle={handle} onScan={() => setIsScanning(true)} onSelect={onSelect} />
      <CashOutSection />
    </PaymentScreen>
  );
}
