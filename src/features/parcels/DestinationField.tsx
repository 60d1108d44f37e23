import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPickerSheet } from '@/components/CountryPickerSheet';
import { SelectField } from '@/components/SelectField';
import { useFormatter } from '@/hooks/useFormatter';

import type { ParcelTariff } from './types';

type Props = {
  label: string;
  tariffs: ParcelTariff[];
  countryCode: string;
  onChange: (countryCode: string) => void;
  errorMessage?: string;
};

/** Picks one of the countries that have a tariff. */
export function DestinationField({ tariffs, countryCode, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countryCodes = useMemo(() => tariffs.map(({ country }) => country), [tariffs]);
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={countryCodes.includes(countryCode) ? formatCountry(countryCode) : undefined}
        placeholder={t('parcels.homeAddress.chooseCountry')}
        onPress={() => setIsPickerOpen(true)}
      />
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        countryCodes={countryCodes}
        value={countryCode}
        onSelect={onChange}
      />
    </>
  );
}
