import GlobeIcon from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/Flag';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { size } from '@/theme';

const ALL_COUNTRIES = 'all';

type Props = {
  countries: string[];
  value: string | undefined;
  onSelect: (country: string | undefined) => void;
};

export function CountryFilterButton({ countries, value, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatCountry, locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const allOption = {
    value: ALL_COUNTRIES,
    title: t('bills.allCountries'),
    leading: <IconBadge icon={GlobeIcon} />,
  };
  const countryOptions = countries
    .map((code) => ({
      value: code,
      title: formatCountry(code),
      leading: <Flag countryCode={code} />,
    }))
    .sort((first, second) => first.title.localeCompare(second.title, locale));

  return (
    <>
      <IconButton
        icon={GlobeIcon}
        label={t('bills.countryFilter', {
          country: value ? formatCountry(value) : allOption.title,
        })}
        onPress={() => setIsOpen(true)}
      >
        {value && <Flag countryCode={value} diameter={size.iconLarge} />}
      </IconButton>
      <PickerSheet
        title={t('common.country')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[allOption, ...countryOptions]}
        value={value ?? ALL_COUNTRIES}
        onSelect={(selected) => onSelect(selected === ALL_COUNTRIES ? undefined : selected)}
      />
    </>
  );
}
