import { useMutation } from '@tanstack/react-query';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CodeForm } from '@/components/CodeForm';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StepHeading } from '@/components/StepHeading';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { callApi } from '@/services/api';
import { type CodeChallenge, requestCodeChallenge } from '@/services/api/codeChallenge';
import { showToast } from '@/store/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/phone';

import { storePhoneLink } from './queries';

type Challenge = CodeChallenge & { phoneNumber: string };

async function requestCode(phoneNumber: string): Promise<Challenge> {
  const challenge = await requestCodeChallenge((api) =>
    api.POST('/phone/link', { body: { phoneNumber } }),
  );
  return { ...challenge, phoneNumber };
}

/** Asks for a number, then for its code. It suggests the sign-in number unless that is linked. */
export function PhoneLinkForm({ linkedNumber }: { linkedNumber: string | undefined }) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { phone, homeCountry } = useProfile();
  const suggestion =
    phone && phone !== linkedNumber ? parsePhoneNumberFromString(phone) : undefined;
  const [countryCode, setCountryCode] = useState<string>(suggestion?.country ?? homeCountry);
  const [challenge, setChallenge] = useState<Challenge>();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { text: suggestion?.formatInternational().replace(/^\+\d+ /, '') ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: setChallenge,
    onError: (error) => setError('text', { message: formatError(error) }),
  });
  if (challenge) return <CodeStep challenge={challenge} onChallengeChange={setChallenge} />;

  const submitNumber = handleSubmit(({ text }) => {
    const phoneNumber = normalizePhoneNumber(text, countryCode);
    if (!phoneNumber) setError('text', { message: t('onboarding.welcome.invalid.phone') });
    else if (!codeRequest.isPending) codeRequest.mutate(phoneNumber);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('calls.link.title')} />}
      footer={
        <Button
          label={t('calls.link.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={() => void submitNumber()}
        />
      }
    >
      <StepHeading title={t('calls.link.callerId')} message={t('calls.link.explanation')} />
      <PhoneField
        countryCode={countryCode}
        onChangeCountry={setCountryCode}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitNumber()}
        errorMessage={fieldState.error?.message}
      />
    </Screen>
  );
}

type CodeStepProps = {
  challenge: Challenge;
  onChallengeChange: (challenge: Challenge | undefined) => void;
};

function CodeStep({ challenge, onChallengeChange }: CodeStepProps) {
  const { t } = useTranslation();
  const returnToNumber = () => onChallengeChange(undefined);

  async function verifyCode(code: string) {
    const body = { challengeId: challenge.id, code };
    storePhoneLink(await callApi((api) => api.POST('/phone/verify', { body })));
    playSuccessHaptic();
    showToast(t('calls.link.linked'));
    navigateBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('calls.link.title')} onBack={returnToNumber} />}>
      <CodeForm
        destination={formatPhoneNumber(challenge.phoneNumber)}
        resendAtMs={challenge.resendAtMs}
        verifyCode={verifyCode}
        resendCode={() => requestCode(challenge.phoneNumber).then(onChallengeChange)}
      />
    </Screen>
  );
}
