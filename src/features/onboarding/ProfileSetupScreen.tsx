import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import AtSignIcon from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CountryPickerSheet } from '@/components/CountryPickerSheet';
import { Flag } from '@/components/Flag';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { DEFAULT_COUNTRY_CODE } from '@/config/device';
import { useFormatter } from '@/hooks/useFormatter';
import { normalizeHandle } from '@/utils/handle';

import { useOnboardingStore } from './onboardingStore';
import { checkHandleAvailability } from './signIn';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { formatCountry, formatErrorCode } = useFormatter();
  const { session, profileForm } = useOnboardingStore();
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: profileForm ?? {
      displayName: '',
      handle: '',
      homeCountry: DEFAULT_COUNTRY_CODE,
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
      <Text role="heading" variant="screenTitle">
        {t('onboarding.profile.title')}
      </Text>
      <Text color="textMuted">{t('onboarding.profile.message')}</Text>
      <Controller
        control={control}
        name="displayName"
        rules={{ validate: (name) => name.trim() !== '' || t('onboarding.profile.nameInvalid') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('onboarding.profile.name')}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('handle')}
          />
        )}
      />
      <Controller
        control={control}
        name="handle"
        rules={{
          validate: (handle) =>
            normalizeHandle(handle) !== null || t('onboarding.profile.handleInvalid'),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('onboarding.profile.handle')}
            icon={AtSignIcon}
            hint={t('onboarding.profile.handleHint')}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitProfile}
          />
        )}
      />
      <Controller
        control={control}
        name="homeCountry"
        render={({ field }) => (
          <>
            <ListGroup>
              <ListItem
                hasChevron
                title={formatCountry(field.value)}
                subtitle={t('onboarding.profile.country')}
                leading={<Flag countryCode={field.value} />}
                onPress={() => setIsCountryPickerOpen(true)}
              />
            </ListGroup>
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
