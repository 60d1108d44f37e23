import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Section } from '@/components/Section';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlertBanners } from '../alerts/AlertBanners';
import { useAlerts } from '../alerts/queries';
import { CalendarBanner } from '../calendar/CalendarControls';
import { useCalendarConnection } from '../calendar/useCalendarConnection';
import { useUpcomingRemindersQuery } from '../reminders/queries';
import { ReminderListItem } from '../reminders/ReminderListItem';

/** The next reminders and one banner, above the chat. It is hidden while the keyboard is open. */
export function UpcomingPanel() {
  const { t } = useTranslation();
  const { data: reminders, isLoading, refetch } = useUpcomingRemindersQuery();
  const hasCalendarProblem = useCalendarConnection().problem !== undefined;
  const alertCount = useAlerts().length;
  const noticeCount = alertCount + Number(hasCalendarProblem);
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  // A small phone fits one row or one banner.
  const rowCount = isCompact ? Number(noticeCount === 0) : 2;
  if (useKeyboardState((state) => state.isVisible)) return null;

  // Large text, or the offline banner on a small phone, would leave no room for the chat.
  if (isLargeText || (isCompact && !isOnline)) {
    return (
      <Button
        isSmall
        variant="surface"
        icon={BellIcon}
        label={
          noticeCount > 0
            ? t('reminders.titleWithNotices', { count: noticeCount })
            : t('reminders.title')
        }
        onPress={() => router.push('/reminders')}
      />
    );
  }

  function renderReminders() {
    if (isLoading) return <ListSkeleton rowCount={rowCount} />;
    if (!reminders) {
      return (
        <Banner
          tone="error"
          message={t('reminders.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      );
    }
    const activeReminders = reminders.filter(({ status }) => status !== 'dismissed');
    return (
      <ListGroup>
        {activeReminders.slice(0, rowCount).map((reminder) => (
          <ReminderListItem key={reminder.id} reminder={reminder} />
        ))}
        {activeReminders.length === 0 && (
          <ListItem
            hasChevron
            title={t('reminders.emptyTitle')}
            subtitle={t('reminders.emptyMessage')}
            leading={<IconBadge icon={BellIcon} />}
            onPress={() => router.push('/personal-details/new')}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <>
      <Section
        title={t('reminders.upcoming')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/reminders') }}
      >
        {rowCount > 0 && renderReminders()}
      </Section>
      {alertCount > 0 ? <AlertBanners limit={1} /> : <CalendarBanner />}
    </>
  );
}
