import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { SwitchListItem } from '@/components/SwitchListItem';
import { PinConfirmationSheet } from '@/features/security';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import { disableBiometrics, enableBiometrics } from '@/services/session';
import { useBiometricStatus } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';

export function FingerprintSetting() {
  const { t } = useTranslation();
  const { context, icon: biometricIcon } = useBiometricMethod();
  const { formatError } = useFormatter();
  const isEnabled = useBiometricStatus() === 'enabled';
  const [isPinOpen, setIsPinOpen] = useState(false);
  const { data: isAvailable = true } = useQuery({
    queryKey: ['biometricAvailability'],
    queryFn: () => getAdapters().biometrics.isAvailable(),
    networkMode: 'always',
    staleTime: 0,
  });
  const deactivation = useMutation({
    mutationFn: disableBiometrics,
    onError: (error) => showToast(formatError(error)),
  });

  return (
    <>
      <SwitchListItem
        title={t('settings.fingerprint', { context })}
        subtitle={isAvailable ? undefined : t('settings.fingerprintUnavailable')}
        leading={<IconBadge icon={biometricIcon} />}
        value={isEnabled}
        isDisabled={deactivation.isPending || (!isAvailable && !isEnabled)}
        onValueChange={(shouldEnable) =>
          shouldEnable ? setIsPinOpen(true) : deactivation.mutate()
        }
      />
      <PinConfirmationSheet
        title={t('settings.fingerprint', { context })}
        isOpen={isPinOpen}
        onClose={() => setIsPinOpen(false)}
        submitPin={(pin) => enableBiometrics(pin)}
      />
    </>
  );
}
