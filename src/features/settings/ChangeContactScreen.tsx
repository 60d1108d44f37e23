import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CodeForm } from '@/components/CodeForm';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ContactField, normalizeContact } from '@/features/onboarding';
import { formatContact, PinConfirmationSheet } from '@/features/security';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { useProfile } from '@/hooks/useProfile';
import { hasErrorCode } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';

import { confirmContactChange, type ContactChallenge, requestContactCode } from './contactChange';

export function ChangeContactScreen() {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const profile = useProfile();
  const channel = useLocalSearchParams().channel === 'email' ? 'email' : 'phone';
  const isAvailable = useIsFeatureAvailable(channel === 'phone' ? 'sms' : 'email');
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phone: '', email: '', countryCode: profile.homeCountry },
  });
  const [destination, setDestination] = useState('');
  const [isPinOpen, setIsPinOpen] = useState(false);
  const [challenge, setChallenge] = useState<ContactChallenge>();
  const title = t(`settings.contact.${channel}.${profile[channel] ? 'change' : 'add'}`);

  const returnToContact = () => setChallenge(undefined);

  const submitDestination = () =>
    void handleSubmit((values) => {
      const contact = normalizeContact(channel, values) ?? '';
      if (contact === profile[channel]) {
        return setError(channel, { message: formatErrorCode('contact_unchanged') });
      }
      setDestination(contact);
      setIsPinOpen(true);
    })();

  const sendCode = (pin: string) =>
    requestContactCode({ channel, destination }, pin).then(setChallenge);

  async function verifyCode(challengeId: string, code: string) {
    try {
      await confirmContactChange({ challengeId, code });
    } catch (error) {
      if (!hasErrorCode(error, 'contact_taken')) throw error;
      setError(channel, { message: formatErrorCode('contact_taken') });
      return returnToContact();
    }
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
          destination={formatContact(channel, destination)}
          resendAtMs={challenge.resendAtMs}
          verifyCode={(code) => verifyCode(challenge.id, code)}
          resendCode={() => sendCode(challenge.pin)}
        />
      ) : (
        <ContactField
          autoFocus
          control={control}
          channel={channel}
          hint={t(`settings.contact.${channel}.hint`)}
          onSubmitEditing={submitDestination}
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
