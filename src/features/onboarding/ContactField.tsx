import MailIcon from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/PhoneField';
import { TextField } from '@/components/TextField';
import type { Schemas } from '@/services/api';

import { type ContactFormValues, normalizeContact } from './contacts';

const MAX_EMAIL_LENGTH = 254;

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & {
  control: Control<ContactFormValues>;
  /** A change of channel needs a new `key`. */
  channel: Schemas['ContactChannel'];
};

export function ContactField({ control, channel, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { field: countryField } = useController({ control, name: 'countryCode' });
  const { field, fieldState } = useController({
    control,
    name: channel,
    rules: {
      validate: (_text, values) =>
        normalizeContact(channel, values) ? undefined : t(`onboarding.welcome.invalid.${channel}`),
    },
  });
  const fieldProps = {
    ...inputProps,
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };

  if (channel === 'phone') {
    return (
      <PhoneField
        {...fieldProps}
        countryCode={countryField.value}
        onChangeCountry={countryField.onChange}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      label={t('onboarding.welcome.emailLabel')}
      icon={MailIcon}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
    />
  );
}
