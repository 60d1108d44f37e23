import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SheetPinPad } from '@/components/SheetPinPad';
import { unlockDeviceKey } from '@/services/session';
import { useBiometricStatus } from '@/store/sessionStore';

import type { PaymentProof } from './authorization';

type Props = {
  onAuthorize: (proof: PaymentProof) => void;
  /** The title of the system's fingerprint prompt, which can cover the pad's screen. */
  scanPrompt?: string;
  errorMessage?: string;
  isLoading: boolean;
  isDisabled?: boolean;
};

/**
 * Collects the PIN or a fingerprint. A scan starts only on a tap: face recognition or a finger that
 * rests on the sensor would otherwise authorize a request that the user has not read.
 */
export function AuthorizationPad({
  onAuthorize,
  scanPrompt,
  isDisabled = false,
  ...padProps
}: Props) {
  const { t } = useTranslation();
  const biometricStatus = useBiometricStatus();
  const scan = useMutation({
    mutationFn: () => unlockDeviceKey(scanPrompt ?? t('common.useFingerprint')),
  });

  function scanFingerprint() {
    scan.mutate(undefined, {
      onSuccess: (secretKey) => {
        if (secretKey) onAuthorize({ secretKey });
      },
    });
  }

  return (
    <SheetPinPad
      {...padProps}
      title={t('common.enterPin')}
      isDisabled={isDisabled || scan.isPending}
      onComplete={(pin) => onAuthorize({ pin })}
      onUseBiometrics={biometricStatus === 'enabled' ? scanFingerprint : undefined}
    />
  );
}
