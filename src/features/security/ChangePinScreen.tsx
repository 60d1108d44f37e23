import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '@/components/NewPinPad';
import { PinPad } from '@/components/PinPad';
import { PinPrompt } from '@/components/PinPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi } from '@/services/api';
import { runPinChange } from '@/services/session';
import { showToast } from '@/store/toastStore';
import { playErrorHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { invalidateSecurityQueries } from './queries';
import { createPinOptions } from './requests';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const verification = useMutation({
    mutationFn: (pin: string) => callApi((api) => api.POST('/auth/pin/verify', { body: { pin } })),
    onError: playErrorHaptic,
  });

  if (verification.isSuccess) return <NewPinStep currentPin={verification.variables} />;
  return (
    <Screen
      header={<ScreenHeader title={t('security.changePin.title')} />}
      footer={
        <TextButton
          label={t('pinReset.forgot')}
          onPress={() => router.replace('/settings/forgot-pin')}
        />
      }
    >
      <PinPrompt
        title={t('security.changePin.currentTitle')}
        message={t('security.changePin.currentMessage')}
      />
      <PinPad
        onComplete={(pin) => verification.mutate(pin)}
        errorMessage={verification.error ? formatError(verification.error) : undefined}
        isLoading={verification.isPending}
      />
    </Screen>
  );
}

function NewPinStep({ currentPin }: { currentPin: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (newPin: string) =>
      runPinChange(newPin, () =>
        callApi((api) => api.PUT('/me/pin', { body: { newPin } }), createPinOptions(currentPin)),
      ),
    onSuccess: () => {
      void invalidateSecurityQueries();
      showToast(t('security.changePin.done'));
    },
    onError: playErrorHaptic,
  });

  return (
    <Screen header={<ScreenHeader title={t('security.changePin.title')} />}>
      <NewPinPad
        title={t('security.changePin.newTitle')}
        onComplete={(newPin) => mutate(newPin, { onSuccess: navigateBack })}
        errorMessage={error ? formatError(error) : undefined}
        isLoading={isPending}
      />
    </Screen>
  );
}
