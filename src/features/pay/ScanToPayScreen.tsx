import { router } from 'expo-router';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QrCodeScanner } from '@/components/QrCodeScanner';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { isRejection } from '@/services/api';
import { parsePersonalLink } from '@/utils/handle';

import { useMerchantLookup } from './checkout';

export function ScanToPayScreen() {
  return <PaymentCodeScanner onScanHandle={(handle) => router.replace(`/send?handle=${handle}`)} />;
}

type Props = { onScanHandle: (handle: string) => void; onBack?: () => void };

/** Opens the checkout of a shop's code, and reports the handle of a personal one. */
export function PaymentCodeScanner({ onScanHandle, onBack }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { lookUpMerchant, latestLookup, error, isPending } = useMerchantLookup();

  function handleScan(text: string) {
    const handle = parsePersonalLink(text);
    if (handle) onScanHandle(handle);
    else lookUpMerchant({ payload: text });
  }

  function renderStatus() {
    if (isPending) return <Spinner />;
    if (error && latestLookup) {
      // The scanner reports a code once, so a lookup that got no response needs its own retry.
      const retry = { label: t('common.tryAgain'), onPress: () => lookUpMerchant(latestLookup) };
      return (
        <Banner
          tone="error"
          message={formatError(error)}
          action={isRejection(error) ? undefined : retry}
        />
      );
    }
    return (
      <Text color="textMuted" align="center">
        {t('pay.hint')}
      </Text>
    );
  }

  return (
    <PaymentScreen
      header={<ScreenHeader title={t('pay.title')} onBack={onBack} />}
      footer={
        <Button
          variant="secondary"
          icon={KeyboardIcon}
          label={t('pay.enterCode')}
          onPress={() => router.push('/pay/code')}
        />
      }
    >
      <QrCodeScanner onScan={handleScan}>{renderStatus()}</QrCodeScanner>
    </PaymentScreen>
  );
}
