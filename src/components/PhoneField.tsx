import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { MAX_BAR_FONT_SCALE, size, spacing, useTheme } from '@/theme';

import { CountryPickerSheet } from './CountryPickerSheet';
import { Flag } from './Flag';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & {
  countryCode: string;
  onChangeCountry: (countryCode: string) => void;
};

export function PhoneField({
  countryCode: selectedCountryCode,
  onChangeCountry,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A pasted or autofilled number has its own calling code, which replaces the selected one.
  const text = fieldProps.value ?? '';
  const hasCallingCode = text.includes('+');
  const countryCode = parsePhoneNumberFromString(text)?.country ?? selectedCountryCode;
  return (
    <>
      <TextField
        label={t('common.phoneNumber')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={32}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        leading={
          <Touchable
            aria-label={t('common.callingCode', { country: formatCountry(countryCode) })}
            onPress={() => setIsPickerOpen(true)}
            style={styles.country}
          >
            <Flag countryCode={countryCode} diameter={size.iconLarge} />
            {!hasCallingCode && isSupportedCountry(countryCode) && (
              <Text variant="input" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                +{getCountryCallingCode(countryCode)}
              </Text>
            )}
            <ChevronDownIcon size={size.iconSmall} color={colors.text} />
          </Touchable>
        }
        {...fieldProps}
      />
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={countryCode}
        onSelect={onChangeCountry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
});
