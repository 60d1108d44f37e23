import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, radius, spacing } from '@/theme';
import { isInCurrentYear } from '@/utils/dates';

import { describeEvent, getEventTitle, KIND_ICONS } from '../reminders/presentation';
import type { ReminderEvent } from '../reminders/queries';

export function EventCard({ event, onPress }: { event: ReminderEvent; onPress?: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const dayText = formatter.formatDate(
    event.date,
    isInCurrentYear(event.date) ? 'weekdayDayMonth' : 'date',
  );
  return (
    <View style={styles.card}>
      <ListItem
        title={getEventTitle(event, t)}
        subtitle={describeEvent(event, formatter, dayText)}
        leading={<IconBadge icon={KIND_ICONS[event.kind]} />}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
}));
