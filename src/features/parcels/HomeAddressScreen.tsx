import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';

import { isPostalCodeRequired } from './addresses';
import { DestinationField } from './DestinationField';
import { ForwardingAuthorizationSheet } from './ForwardingAuthorizationSheet';
import { shippingAddressQuery, tariffsQuery } from './queries';
import type { HomeAddress, ParcelTariff } from './types';

const MAX_LINE_LENGTH = 80;

const TEXT_FIELDS = [
  { name: 'recipientName', autoComplete: 'name' },
  { name: 'street', autoComplete: 'address-line1' },
  { name: 'apartment', autoComplete: 'address-line2' },
  { name: 'postalCode', autoComplete: 'postal-code', autoCapitalize: 'characters', maxLength: 16 },
  { name: 'city', autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  { name: 'region', autoComplete: 'postal-address-region', textContentType: 'addressState' },
] as const;

export function HomeAddressScreen() {
  const { t } = useTranslation();
  const address = useQuery(shippingAddressQuery);
  const tariffs = useQuery(tariffsQuery);
  const titles = {
    title: t('parcels.homeAddress.title'),
    errorTitle: t('parcels.usAddress.loadFailed'),
  };
  return (
    <QueryScreen query={address} {...titles}>
      {({ homeAddress }) => (
        <QueryScreen query={tariffs} {...titles}>
          {(items) => <HomeAddressForm savedAddress={homeAddress} tariffs={items} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

type FormProps = { savedAddress: HomeAddress | undefined; tariffs: ParcelTariff[] };

function HomeAddressForm({ savedAddress, tariffs }: FormProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm<Required<HomeAddress>>({
    defaultValues: {
      country: profile.homeCountry,
      recipientName: profile.displayName,
      street: '',
      apartment: '',
      postalCode: '',
      city: '',
      region: '',
      ...savedAddress,
    },
  });
  const country = useController({
    control,
    name: 'country',
    rules: {
      validate: (countryCode) =>
        tariffs.some((tariff) => tariff.country === countryCode) ||
        t('parcels.homeAddress.countryRequired'),
    },
  });
  const openReview = () => void handleSubmit(() => setIsReviewOpen(true))();

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function isRequired(name: keyof HomeAddress) {
    if (name === 'postalCode') return isPostalCodeRequired(country.field.value);
    return name !== 'apartment' && name !== 'region';
  }

  return (
    <Screen
      header={<ScreenHeader title={t('parcels.homeAddress.title')} />}
      footer={<Button label={t('common.continue')} onPress={openReview} />}
    >
      <DestinationField
        label={t('common.country')}
        tariffs={tariffs}
        countryCode={country.field.value}
        onChange={country.field.onChange}
        errorMessage={country.fieldState.error?.message}
      />
      {TEXT_FIELDS.map((field, index) => {
        const nextName = TEXT_FIELDS[index + 1]?.name;
        return (
          <FormTextField
            key={field.name}
            control={control}
            label={t(`parcels.homeAddress.${field.name}`)}
            validate={(text) =>
              isRequired(field.name) && !text.trim() ? t('parcels.homeAddress.required') : undefined
            }
            maxLength={MAX_LINE_LENGTH}
            submitBehavior="submit"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={nextName ? 'next' : 'done'}
            onSubmitEditing={nextName ? () => setFocus(nextName) : openReview}
            {...field}
          />
        );
      })}
      <ForwardingAuthorizationSheet
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
        homeAddress={getValues()}
        onAuthorized={() => {
          showToast(t('parcels.homeAddress.saved'));
          setIsSaved(true);
        }}
      />
      <UnsavedChangesSheet hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
