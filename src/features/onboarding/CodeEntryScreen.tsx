import { Redirect } from 'expo-router';

import { CodeForm } from '@/components/CodeForm';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatPhoneNumber } from '@/utils/phone';

import { useOnboardingStore } from './onboardingStore';
import { requestSignInCode, verifySignInCode } from './signIn';

export function CodeEntryScreen() {
  const challenge = useOnboardingStore((state) => state.challenge);
  if (!challenge) return <Redirect href="/welcome" />;

  const { channel, destination } = challenge.request;
  return (
    <Screen header={<ScreenHeader />}>
      <CodeForm
        destination={channel === 'phone' ? formatPhoneNumber(destination) : destination}
        resendAtMs={challenge.resendAtMs}
        verifyCode={(code) => verifySignInCode(challenge.id, code)}
        resendCode={() => requestSignInCode(channel, destination)}
      />
    </Screen>
  );
}
