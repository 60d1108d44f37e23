import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { useFormatter } from '@/hooks/useFormatter';
import { enableBiometrics, startSession } from '@/services/session';
import { showToast } from '@/store/toastStore';

import { useOnboardingStore } from './onboardingStore';

export function FingerprintOfferScreen() {
  const { t } = useTranslation();
  const { context, icon: biometricIcon } = useBiometricMethod();
  const { formatError } = useFormatter();
  const activation = useOnboardingStore((state) => state.activation);

  const completion = useMutation({
    mutationFn: async (usesBiometrics: boolean) => {
      if (!activation) return;
      await startSession(activation.token, activation.profile, activation.pin);
      if (usesBiometrics) await enableBiometrics(activation.pin);
    },
    // The session has started by then, so this screen is no longer there to show the error.
    onError: (error) => showToast(formatError(error)),
  });

  if (!activation) return <Redirect href="/welcome" />;
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.fingerprint.enable', { context })}
            isLoading={completion.isPending}
            onPress={() => completion.mutate(true)}
          />
          <TextButton
            label={t('onboarding.fingerprint.skip')}
            isDisabled={completion.isPending}
            onPress={() => completion.mutate(false)}
          />
        </>
      }
    >
      <EmptyView
        icon={biometricIcon}
        title={t('lock.biometricUnlock', { context })}
        message={t('onboarding.fingerprint.message', { context })}
      />
    </Screen>
  );
}
