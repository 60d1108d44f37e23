import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/CodeForm';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { formatPhoneNumber } from '@/utils/phone';

import { useOnboardingStore } from './onboardingStore';
import { requestSignInCode, verifySignInCode } from './signIn';

export function CodeEntryScreen() {
  const { t } = useTranslation();
  const challenge = useOnboardingStore((state) => state.challenge);
  if (!challenge) return <Redirect href="/welcome" />;

  const { channel, destination } = challenge.request;
  return (
    <Screen header={<ScreenHeader />}>
      <Text role="heading" variant="screenTitle">
        {t('onboarding.code.title')}
      </Text>
      <CodeForm
        destination={channel === 'phone' ? formatPhoneNumber(destination) : destination}
        resendAtMs={challenge.resendAtMs}
        verifyCode={(code) => verifySignInCode(challenge.id, code)}
        resendCode={() => requestSignInCode(channel, destination)}
      />
    </Screen>
  );
}
