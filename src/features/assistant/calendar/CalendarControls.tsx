import { router } from 'expo-router';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { getAdapters } from '@/services/adapters';

import { useCalendarStore } from './calendarStore';
import { connectCalendar, useCalendarConnection } from './useCalendarConnection';

export function useIsInCalendar(reminderId: string | undefined): boolean {
  return useCalendarStore(
    ({ events }) => reminderId !== undefined && events[reminderId] !== undefined,
  );
}

export function CalendarIconButton({ reminderId }: { reminderId: string }) {
  const { t } = useTranslation();
  return useIsInCalendar(reminderId) ? (
    <IconButton
      isPlain
      icon={CalendarCheckIcon}
      color="success"
      label={t('calendar.added')}
      onPress={() => router.push('/settings/calendar')}
    />
  ) : (
    <IconButton
      isPlain
      icon={CalendarPlusIcon}
      color="primary"
      label={t('calendar.add')}
      onPress={() => void connectCalendar()}
    />
  );
}

/** Says why reminders do not reach the calendar although the user asked for it. */
export function CalendarBanner() {
  const { t } = useTranslation();
  const { problem } = useCalendarConnection();
  if (!problem) return null;
  const action =
    problem === 'denied'
      ? { label: t('calendar.allow'), onPress: () => void getAdapters().systemUi.openAppSettings() }
      : { label: t('common.tryAgain'), onPress: () => void connectCalendar() };
  return (
    <Banner icon={CalendarOffIcon} message={t(`calendar.problems.${problem}`)} action={action} />
  );
}
