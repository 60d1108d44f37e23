import { router } from 'expo-router';
import BanIcon from 'lucide-react-native/icons/ban';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CoinsIcon from 'lucide-react-native/icons/coins';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyFlag } from '@/components/Flag';
import { ListGroup } from '@/components/ListGroup';
import { PickerSheet } from '@/components/PickerSheet';
import { Section } from '@/components/Section';
import { CURRENCY_CODES } from '@/config/currencies';
import { useCalendarName } from '@/features/assistant';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile, useUpdateProfileMutation } from '@/hooks/useProfile';
import { usePreferencesStore } from '@/store/preferencesStore';
import { showToast } from '@/store/toastStore';

import { SettingListItem } from './SettingListItem';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', 'en', 'de'] as const;

type PickerName = 'appearance' | 'language' | 'displayCurrency';

export function PreferenceSection() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { appearance, language } = usePreferencesStore();
  const { displayCurrency } = useProfile();
  const calendarName = useCalendarName();
  const profileUpdate = useUpdateProfileMutation();
  const [openPickerName, setOpenPickerName] = useState<PickerName>();
  const getPickerProps = (name: PickerName) => ({
    title: t(`settings.${name}`),
    isOpen: openPickerName === name,
    onClose: () => setOpenPickerName(undefined),
  });

  return (
    <Section title={t('settings.preferences')}>
      <ListGroup>
        <SettingListItem
          icon={BellIcon}
          title={t('settings.notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <SettingListItem
          icon={CalendarIcon}
          title={t('settings.calendar')}
          value={calendarName ?? t('settings.calendarOff')}
          onPress={() => router.push('/settings/calendar')}
        />
        <SettingListItem
          icon={SunMoonIcon}
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenPickerName('appearance')}
        />
        <SettingListItem
          icon={LanguagesIcon}
          title={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          onPress={() => setOpenPickerName('language')}
        />
        <SettingListItem
          icon={CoinsIcon}
          title={t('settings.displayCurrency')}
          value={displayCurrency}
          onPress={() => setOpenPickerName('displayCurrency')}
        />
        <SettingListItem
          icon={BanIcon}
          title={t('blocks.title')}
          onPress={() => router.push('/blocked-users')}
        />
      </ListGroup>
      <PickerSheet
        {...getPickerProps('appearance')}
        options={APPEARANCES.map((value) => ({ value, title: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onSelect={(value) => usePreferencesStore.setState({ appearance: value })}
      />
      <PickerSheet
        {...getPickerProps('language')}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          title: t(`settings.languages.${value}`),
        }))}
        value={language}
        onSelect={(value) => usePreferencesStore.setState({ language: value })}
      />
      <PickerSheet
        {...getPickerProps('displayCurrency')}
        options={CURRENCY_CODES.map((currency) => ({
          value: currency,
          title: t(`currencies.${currency}`),
          subtitle: currency,
          leading: <CurrencyFlag currency={currency} />,
        }))}
        value={displayCurrency}
        onSelect={(currency) =>
          profileUpdate.mutate(
            { displayCurrency: currency },
            { onError: (error) => showToast(formatError(error)) },
          )
        }
      />
    </Section>
  );
}
