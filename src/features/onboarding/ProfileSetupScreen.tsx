import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import AtSignIcon from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CountryPickerSheet } from '@/components/CountryPickerSheet';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SelectField } from '@/components/SelectField';
import { StepHeading } from '@/components/StepHeading';
import { useFormatter } from '@/hooks/useFormatter';
import { normalizeHandle } from '@/utils/handle';

import { useOnboardingStore } from './onboardingStore';
import { suggestHandle, suggestHomeCountry } from './profileSuggestions';
import { checkHandleAvailability } from './signIn';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { formatCountry, formatErrorCode } = useFormatter();
  const { challenge, session, profileForm } = useOnboardingStore();
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  const { control, formState, getValues, handleSubmit, setError, setFocus, setValue } = useForm({
    defaultValues: profileForm ?? {
      displayName: '',
      handle: '',
      homeCountry: suggestHomeCountry(challenge?.request),
    },
  });

  const submission = useMutation({
    mutationFn: async (values: NonNullable<typeof profileForm>) => {
      const handle = normalizeHandle(values.handle);
      if (!handle || !session) return;
      if (!(await checkHandleAvailability(handle, session.token))) {
        return setError('handle', { message: formatErrorCode('handle_taken') });
      }
      useOnboardingStore.setState({
        profileForm: { ...values, displayName: values.displayName.trim(), handle },
      });
      router.push('/enter-pin');
    },
  });
  const submitProfile = () => void handleSubmit((values) => submission.mutate(values))();

  const changeOptions = { shouldValidate: formState.isSubmitted };
  function changeDisplayName(displayName: string) {
    const isHandleEdited = getValues('handle') !== suggestHandle(getValues('displayName'));
    setValue('displayName', displayName, changeOptions);
    if (!isHandleEdited) setValue('handle', suggestHandle(displayName), changeOptions);
  }

  if (!session) return <Redirect href="/welcome" />;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={submission.isPending}
          onPress={submitProfile}
        />
      }
    >
      <StepHeading
        title={t('onboarding.profile.title')}
        message={t('onboarding.profile.message')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.name')}
        validate={(name) => (name.trim() ? undefined : t('onboarding.profile.nameInvalid'))}
        onChangeText={changeDisplayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label={t('onboarding.profile.handle')}
        icon={AtSignIcon}
        hint={t('onboarding.profile.handleHint')}
        validate={(handle) =>
          normalizeHandle(handle) ? undefined : t('onboarding.profile.handleInvalid')
        }
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitProfile}
      />
      <Controller
        control={control}
        name="homeCountry"
        render={({ field }) => (
          <>
            <SelectField
              label={t('onboarding.profile.country')}
              valueText={formatCountry(field.value)}
              onPress={() => setIsCountryPickerOpen(true)}
            />
            <CountryPickerSheet
              isOpen={isCountryPickerOpen}
              onClose={() => setIsCountryPickerOpen(false)}
              value={field.value}
              onSelect={field.onChange}
            />
          </>
        )}
      />
      <ErrorBanner error={submission.error} />
    </Screen>
  );
}
