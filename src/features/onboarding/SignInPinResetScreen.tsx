import { Redirect, router } from 'expo-router';

import { PinResetFlow, type PinResetResult } from '@/features/security';

import { useOnboardingStore } from './onboardingStore';
import { offerRecoveryCode, restartExpiredSignIn } from './signIn';

/** Resets the PIN on a new device, whose sign-in code is the reset's one-time code. */
export function SignInPinResetScreen() {
  const token = useOnboardingStore((state) => state.session?.token);
  if (!token) return <Redirect href="/welcome" />;

  const finishReset = ({ profile, pin }: PinResetResult) =>
    offerRecoveryCode({ token, profile, pin });
  return (
    <PinResetFlow
      accessToken={token}
      onReset={finishReset}
      onCodeExpired={restartExpiredSignIn}
      onExit={() => router.back()}
    />
  );
}
