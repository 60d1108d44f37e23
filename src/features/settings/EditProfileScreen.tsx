import { router } from 'expo-router';
import AtSignIcon from 'lucide-react-native/icons/at-sign';
import MailIcon from 'lucide-react-native/icons/mail';
import PhoneIcon from 'lucide-react-native/icons/phone';
import UserIcon from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { CountryPickerSheet } from '@/components/CountryPickerSheet';
import { Flag } from '@/components/Flag';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { formatContact } from '@/features/security';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile, useUpdateProfileMutation } from '@/hooks/useProfile';
import { formatPhoneNumber } from '@/utils/phone';

import { ProfilePhotoEditor } from './ProfilePhotoEditor';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const { displayName, handle, homeCountry, phone, email } = useProfile();
  const profileUpdate = useUpdateProfileMutation();
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('settings.profile.title')} />}>
      <ProfilePhotoEditor />
      <ErrorBanner error={profileUpdate.error} />
      <ListGroup>
        <ListItem
          hasChevron
          title={displayName}
          subtitle={t('onboarding.profile.name')}
          leading={<IconBadge icon={UserIcon} />}
          onPress={() => router.push('/settings/name')}
        />
        <ListItem
          hasChevron
          title={`@${handle}`}
          subtitle={t('onboarding.profile.handle')}
          leading={<IconBadge icon={AtSignIcon} />}
          onPress={() => router.push('/my-qr-code')}
        />
        <ListItem
          hasChevron
          title={formatCountry(homeCountry)}
          subtitle={t('onboarding.profile.country')}
          leading={<Flag countryCode={homeCountry} />}
          accessory={profileUpdate.isPending && <Spinner />}
          onPress={() => setIsCountryPickerOpen(true)}
        />
      </ListGroup>
      <Section title={t('settings.profile.contacts')}>
        <ListGroup>
          <ListItem
            hasChevron
            title={phone ? formatPhoneNumber(phone) : t('settings.contact.phone.add')}
            subtitle={phone && t('common.phoneNumber')}
            leading={<IconBadge icon={PhoneIcon} />}
            onPress={() => router.push('/settings/contact?channel=phone')}
          />
          <ListItem
            hasChevron
            title={email ? formatContact('email', email) : t('settings.contact.email.add')}
            subtitle={email && t('onboarding.welcome.emailLabel')}
            leading={<IconBadge icon={MailIcon} />}
            onPress={() => router.push('/settings/contact?channel=email')}
          />
        </ListGroup>
      </Section>
      <CountryPickerSheet
        isOpen={isCountryPickerOpen}
        onClose={() => setIsCountryPickerOpen(false)}
        value={homeCountry}
        onSelect={(countryCode) => profileUpdate.mutate({ homeCountry: countryCode })}
      />
    </Screen>
  );
}
