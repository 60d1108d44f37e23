import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';
import { COUNTRY_CODES } from '@/utils/countries';

import { Flag } from './Flag';
import { type PickerProps, PickerSheet } from './PickerSheet';

type Props = PickerProps<string> & { countryCodes?: readonly string[] };

export function CountryPickerSheet({ countryCodes = COUNTRY_CODES, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const { formatCountry, locale } = useFormatter();
  const options = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return countryCodes
      .map((code) => ({
        value: code,
        title: formatCountry(code),
        leading: <Flag countryCode={code} diameter={spacing.xxxl} />,
      }))
      .sort((first, second) => collator.compare(first.title, second.title));
  }, [countryCodes, formatCountry, locale]);

  return <PickerSheet title={t('common.country')} options={options} {...pickerProps} />;
}
