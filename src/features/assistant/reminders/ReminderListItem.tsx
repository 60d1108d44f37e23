import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { CalendarIconButton } from '../calendar/CalendarControls';
import { describeReminder, getEventRoute, getEventTitle, KIND_ICONS } from './presentation';
import type { Reminder } from './queries';

export function ReminderListItem({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { event } = reminder;
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ListItem
          title={getEventTitle(event, t)}
          subtitle={describeReminder(reminder, t, formatter)}
          leading={<IconBadge icon={KIND_ICONS[event.kind]} />}
          onPress={() => router.push(getEventRoute(event))}
        />
      </View>
      <CalendarIconButton reminderId={reminder.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  item: { flex: 1 },
});
