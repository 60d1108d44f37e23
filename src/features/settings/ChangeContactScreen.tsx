import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CodeForm } from '@/components/CodeForm';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ContactField, normalizeContact } from '@/features/onboarding';
import { PinConfirmationSheet } from '@/features/security';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';
import { formatPhoneNumber } from '@/utils/phone';

import { confirmContactChange, type ContactChallenge, requestContactCode } from './contactChange';

export function ChangeContactScreen() {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const profile = useProfile();
  const channel = useLocalSearchParams().channel === 'email' ? 'email' : 'phone';
  const isAvailable = useIsFeatureAvailable(channel === 'phone' ? 'sms' : 'email');
  const [countryCode, setCountryCode] = useState(profile.homeCountry);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPinOpen, setIsPinOpen] = useState(false);
  const [challenge, setChallenge] = useState<ContactChallenge>();
  const destination = normalizeContact(channel, text, countryCode) ?? '';
  const title = t(`settings.contact.${channel}.${profile[channel] ? 'change' : 'add'}`);

  const returnToContact = () => setChallenge(undefined);

  function submitDestination() {
    if (!destination) setErrorMessage(t(`onboarding.welcome.invalid.${channel}`));
    else if (destination === profile[channel])
      setErrorMessage(formatErrorCode('contact_unchanged'));
    else setIsPinOpen(true);
  }

  const sendCode = (pin: string) =>
    requestContactCode({ channel, destination }, pin).then(setChallenge);

  async function verifyCode(challengeId: string, code: string) {
    await confirmContactChange({ challengeId, code });
    showToast(t(`settings.contact.${channel}.done`));
    navigateBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={challenge && returnToContact} />}
      footer={
        !challenge && (
          <Button
            label={isAvailable ? t('common.continue') : formatErrorCode('feature_unavailable')}
            isDisabled={!isAvailable}
            onPress={submitDestination}
          />
        )
      }
    >
      {challenge ? (
        <CodeForm
          destination={channel === 'phone' ? formatPhoneNumber(destination) : destination}
          resendAtMs={challenge.resendAtMs}
          verifyCode={(code) => verifyCode(challenge.id, code)}
          resendCode={() => sendCode(challenge.pin)}
        />
      ) : (
        <ContactField
          autoFocus
          channel={channel}
          hint={t(`settings.contact.${channel}.hint`)}
          countryCode={countryCode}
          onChangeCountry={setCountryCode}
          value={text}
          onChangeText={(value) => {
            setText(value);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={submitDestination}
          errorMessage={errorMessage}
        />
      )}
      <PinConfirmationSheet
        title={title}
        isOpen={isPinOpen}
        onClose={() => setIsPinOpen(false)}
        submitPin={sendCode}
      />
    </Screen>
  );
}
