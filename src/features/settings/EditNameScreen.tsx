import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { MAX_DISPLAY_NAME_LENGTH } from '@/features/onboarding';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile, useUpdateProfileMutation } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigation';

export function EditNameScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const profileUpdate = useUpdateProfileMutation();
  const storedName = useProfile().displayName;
  const [name, setName] = useState(storedName);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (profileUpdate.isSuccess) navigateBack();
  }, [profileUpdate.isSuccess]);

  function saveName() {
    const displayName = name.trim();
    if (!displayName) return setErrorMessage(t('onboarding.profile.nameInvalid'));
    profileUpdate.mutate(
      { displayName },
      { onError: (error) => setErrorMessage(formatError(error)) },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile.name')} />}
      footer={
        <Button label={t('common.save')} isLoading={profileUpdate.isPending} onPress={saveName} />
      }
    >
      <TextField
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.message')}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={saveName}
        errorMessage={errorMessage}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
      />
      <UnsavedChangesSheet hasChanges={name !== storedName && !profileUpdate.isSuccess} />
    </Screen>
  );
}
