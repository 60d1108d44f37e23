import MailIcon from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/PhoneField';
import { TextField } from '@/components/TextField';
import type { Schemas } from '@/services/api';
import { normalizeEmailAddress } from '@/utils/email';
import { normalizePhoneNumber } from '@/utils/phone';

const MAX_EMAIL_LENGTH = 254;

type Channel = Schemas['ContactChannel'];
type Props = ComponentProps<typeof PhoneField> & { channel: Channel };

/** Returns the stored form of a `ContactField`'s text, or null if it is invalid. */
export function normalizeContact(
  channel: Channel,
  text: string,
  countryCode: string,
): string | null {
  return channel === 'phone'
    ? normalizePhoneNumber(text, countryCode)
    : normalizeEmailAddress(text);
}

export function ContactField({ channel, countryCode, onChangeCountry, ...fieldProps }: Props) {
  const { t } = useTranslation();
  if (channel === 'phone') {
    return (
      <PhoneField {...fieldProps} countryCode={countryCode} onChangeCountry={onChangeCountry} />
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
