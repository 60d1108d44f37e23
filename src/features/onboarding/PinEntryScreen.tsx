import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '@/components/NewPinPad';
import { PinPad } from '@/components/PinPad';
import { PinPrompt } from '@/components/PinPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';
import { playErrorHaptic } from '@/utils/haptics';

import { useOnboardingStore } from './onboardingStore';
import { submitSignInPin } from './signIn';

/** Sets the PIN of a new account, or asks for it on a new device. */
export function PinEntryScreen() {
  const session = useOnboardingStore((state) => state.session);
  return session ? <PinEntry session={session} /> : <Redirect href="/welcome" />;
}

function PinEntry({ session }: { session: Schemas['PendingSession'] }) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (pin: string) => submitSignInPin(session, pin),
    onError: playErrorHaptic,
  });
  const padProps = {
    onComplete: (pin: string) => mutate(pin),
    errorMessage: error ? formatError(error) : undefined,
    isLoading: isPending,
  };

  const isNewAccount = session.nextStep === 'register';
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        !isNewAccount && (
          <TextButton label={t('pinReset.forgot')} onPress={() => router.push('/reset-pin')} />
        )
      }
    >
      {isNewAccount ? (
        <NewPinPad {...padProps} title={t('onboarding.pin.createTitle')} />
      ) : (
        <>
          <PinPrompt title={t('common.enterPin')} message={t('onboarding.pin.verifyMessage')} />
          <PinPad {...padProps} />
        </>
      )}
    </Screen>
  );
}
