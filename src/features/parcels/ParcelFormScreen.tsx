import { useQuery } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { hasErrorCode } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { formatTrackingNumber } from './presentation';
import { createParcelQuery, useSaveParcelMutation } from './queries';
import type { Parcel } from './types';

const MAX_TEXT_LENGTH = 80;
const MAX_TRACKING_TEXT_LENGTH = 500;

function isTrackingNumberError(error: unknown): boolean {
  return hasErrorCode(error, 'tracking_number_invalid', 'parcel_already_added');
}

export function AddParcelScreen() {
  return <ParcelForm />;
}

export function EditParcelScreen() {
  const { parcelId } = useLocalSearchParams<{ parcelId: string }>();
  const { data: parcel } = useQuery(createParcelQuery(parcelId));
  return parcel ? <ParcelForm parcel={parcel} /> : <Redirect href={`/parcels/${parcelId}`} />;
}

function ParcelForm({ parcel }: { parcel?: Parcel }) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const submission = useSaveParcelMutation(parcel?.id);
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    defaultValues: {
      trackingNumber: parcel ? formatTrackingNumber(parcel.trackingNumber) : '',
      store: parcel?.store ?? '',
      description: parcel?.description ?? '',
    },
  });

  const savedParcelId = submission.data?.id;
  useEffect(() => {
    // This returns to the detail screen after an edit, and replaces the form after an addition.
    if (savedParcelId) router.dismissTo(`/parcels/${savedParcelId}`);
  }, [savedParcelId]);

  function showTrackingNumberError(error: unknown) {
    if (!isTrackingNumberError(error)) return;
    setError('trackingNumber', { message: formatError(error) }, { shouldFocus: true });
  }

  const submitParcel = handleSubmit((details) => {
    if (submission.isPending) return;
    submission.mutate(details, { onSuccess: playSuccessHaptic, onError: showTrackingNumberError });
  });

  async function pasteTrackingNumber() {
    const clipboardText = await Clipboard.getStringAsync().catch(() => '');
    const text = clipboardText.trim().slice(0, MAX_TRACKING_TEXT_LENGTH);
    if (text) setValue('trackingNumber', text, { shouldDirty: true, shouldValidate: true });
    else showToast(t('parcels.form.nothingToPaste'));
  }

  return (
    <Screen
      header={<ScreenHeader title={t(parcel ? 'parcels.edit' : 'parcels.add')} />}
      footer={
        <>
          <ErrorBanner error={!isTrackingNumberError(submission.error) && submission.error} />
          <Button
            label={t(parcel ? 'common.save' : 'parcels.form.submit')}
            isLoading={submission.isPending}
            onPress={() => void submitParcel()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="trackingNumber"
        label={t('parcels.form.trackingNumber')}
        hint={t('parcels.form.trackingHint')}
        validate={(text) => (text.trim() ? undefined : t('parcels.form.trackingRequired'))}
        returnKeyType="next"
        submitBehavior="submit"
        maxLength={MAX_TRACKING_TEXT_LENGTH}
        autoFocus={!parcel}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('store')}
        trailing={
          <IconButton
            isPlain
            color="primary"
            icon={ClipboardPasteIcon}
            label={t('parcels.form.paste')}
            onPress={() => void pasteTrackingNumber()}
          />
        }
      />
      <FormTextField
        control={control}
        name="store"
        maxLength={MAX_TEXT_LENGTH}
        label={t('parcels.form.store')}
        validate={(text) => (text.trim() ? undefined : t('parcels.form.storeRequired'))}
        returnKeyType="next"
        submitBehavior="submit"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        maxLength={MAX_TEXT_LENGTH}
        label={t('parcels.form.description')}
        returnKeyType="done"
        onSubmitEditing={() => void submitParcel()}
      />
      <UnsavedChangesSheet hasChanges={formState.isDirty && !savedParcelId} />
    </Screen>
  );
}
