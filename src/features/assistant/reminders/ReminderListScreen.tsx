import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { AlertBanners } from '../alerts/AlertBanners';
import { CalendarBanner } from '../calendar/CalendarControls';
import { useUpcomingRemindersQuery } from './queries';
import { ReminderListItem } from './ReminderListItem';

export function ReminderListScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = useUpcomingRemindersQuery();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('reminders.title')}>
          <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
        </ScreenHeader>
      }
      footer={
        <Button label={t('facts.add')} onPress={() => router.push('/personal-details/new')} />
      }
    >
      <QueryView
        query={query}
        errorTitle={t('reminders.loadFailed')}
        skeleton={<ListSkeleton hasScreenInset />}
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
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm } });
