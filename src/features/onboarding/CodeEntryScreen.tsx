import { Redirect } from 'expo-router';

import { CodeForm } from '@/components/CodeForm';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatContact } from '@/features/security';

import { CodeHelpButton } from './CodeHelpButton';
import { useOnboardingStore } from './onboardingStore';
import { requestSignInCode, verifySignInCode } from './signIn';

export function CodeEntryScreen() {
  const challenge = useOnboardingStore((state) => state.challenge);
  if (!challenge) return <Redirect href="/welcome" />;

  const { channel, destination } = challenge.request;
  return (
    <Screen header={<ScreenHeader />}>
      <CodeForm
        destination={formatContact(channel, destination)}
        resendAtMs={challenge.resendAtMs}
        verifyCode={(code) => verifySignInCode(challenge.id, code)}
        resendCode={() => requestSignInCode(channel, destination)}
      />
      <CodeHelpButton channel={channel} />
    </Screen>
  );
}
