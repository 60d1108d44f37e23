import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { QrCodeScanner } from '@/components/QrCodeScanner';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { PaymentScreen } from '@/features/payments';
import { parsePersonalLink } from '@/utils/handle';

export function ScanToPayScreen() {
  const { t } = useTranslation();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan(text: string) {
    const handle = parsePersonalLink(text);
    setIsCodeUnknown(!handle);
    if (handle) router.dismissTo(`/send?handle=${handle}`);
  }

  return (
    <PaymentScreen header={<ScreenHeader title={t('pay.title')} />}>
      <QrCodeScanner onScan={handleScan} />
      {isCodeUnknown ? (
        <Banner tone="error" message={t('pay.unknownCode')} />
      ) : (
        <Text color="textMuted" align="center">
          {t('pay.hint')}
        </Text>
      )}
    </PaymentScreen>
  );
}
