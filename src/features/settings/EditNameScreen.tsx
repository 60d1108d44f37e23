import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { MAX_DISPLAY_NAME_LENGTH } from '@/features/onboarding';
import { useProfile, useUpdateProfileMutation } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigation';

export function EditNameScreen() {
  const { t } = useTranslation();
  const profileUpdate = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: useProfile().displayName },
  });

  useEffect(() => {
    if (profileUpdate.isSuccess) navigateBack();
  }, [profileUpdate.isSuccess]);

  const saveName = () =>
    void handleSubmit(({ displayName }) =>
      profileUpdate.mutate({ displayName: displayName.trim() }),
    )();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile.name')} />}
      footer={
        <Button label={t('common.save')} isLoading={profileUpdate.isPending} onPress={saveName} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.message')}
        validate={(name) => (name.trim() ? undefined : t('onboarding.profile.nameInvalid'))}
        onSubmitEditing={saveName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
      />
      <ErrorBanner error={profileUpdate.error} />
      <UnsavedChangesSheet hasChanges={formState.isDirty && !profileUpdate.isSuccess} />
    </Screen>
  );
}
