import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { AlertBanners } from '../alerts/AlertBanners';
import { CalendarBanner } from '../calendar/CalendarControls';
import { DateListScreen } from './DateListScreen';
import { useUpcomingRemindersQuery } from './queries';
import { ReminderListItem } from './ReminderListItem';

export function ReminderListScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = useUpcomingRemindersQuery();
  return (
    <DateListScreen
      title={t('reminders.title')}
      errorTitle={t('reminders.loadFailed')}
      query={query}
    >
      {(reminders) => (
        <GroupedList
          items={reminders}
          getKey={({ id }) => id}
          getSectionTitle={({ event }) => formatDate(event.date, 'monthYear')}
          renderItem={(reminder) => <ReminderListItem reminder={reminder} />}
          header={
            <View style={styles.banners}>
              <CalendarBanner />
              <AlertBanners />
            </View>
          }
          emptyView={
            <EmptyView
              icon={BellIcon}
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
            />
          }
        />
      )}
    </DateListScreen>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm } });
