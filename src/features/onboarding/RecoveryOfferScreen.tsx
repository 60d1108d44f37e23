import { Redirect } from 'expo-router';

import { RecoveryCodeOffer } from '@/features/security';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';

import { useOnboardingStore } from './onboardingStore';
import { completeSignIn } from './signIn';

export function RecoveryOfferScreen() {
  const { formatError } = useFormatter();
  const activation = useOnboardingStore((state) => state.activation);
  if (!activation) return <Redirect href="/welcome" />;

  return (
    <RecoveryCodeOffer
      pin={activation.pin}
      accessToken={activation.token}
      onDone={() =>
        void completeSignIn(activation).catch((error: unknown) => showToast(formatError(error)))
      }
    />
  );
}
