import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PinPad } from '@/components/PinPad';
import { unlockDeviceKey } from '@/services/session';
import { useBiometricStatus } from '@/store/sessionStore';

import type { PaymentProof } from './authorization';

type Props = {
  onAuthorize: (proof: PaymentProof) => void;
  errorMessage?: string;
  isLoading: boolean;
  isDisabled?: boolean;
};

/** Collects the PIN or a fingerprint. */
export function AuthorizationPad({ onAuthorize, isDisabled = false, ...padProps }: Props) {
  const { t } = useTranslation();
  const biometricStatus = useBiometricStatus();
  const scan = useMutation({ mutationFn: () => unlockDeviceKey(t('common.useFingerprint')) });

  function scanFingerprint() {
    scan.mutate(undefined, {
      onSuccess: (secretKey) => {
        if (secretKey) onAuthorize({ secretKey });
      },
    });
  }

  return (
    <PinPad
      {...padProps}
      title={t('common.enterPin')}
      isDisabled={isDisabled || scan.isPending}
      onComplete={(pin) => onAuthorize({ pin })}
      onUseBiometrics={biometricStatus === 'enabled' ? scanFingerprint : undefined}
    />
  );
}
