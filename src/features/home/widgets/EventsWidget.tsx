import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatShortDay, getEventTitle, useUpcomingRemindersQuery } from '@/features/assistant';
import { useFormatter } from '@/hooks/useFormatter';

import type { Widget } from '../queries';
import { WidgetCard, WidgetMessage } from './WidgetCard';

const EVENT_COUNT = 2;

export function EventsWidget({ widget }: { widget: Widget }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useUpcomingRemindersQuery();
  return (
    <WidgetCard
      widget={widget}
      query={query}
      route={query.data?.length === 0 ? '/personal-details/new' : '/reminders'}
    >
      {(reminders) =>
        reminders.length === 0 ? (
          <WidgetMessage message={t('home.widgets.events.empty')} actionLabel={t('facts.add')} />
        ) : (
          reminders.slice(0, EVENT_COUNT).map(({ id, event }) => (
            <View key={id}>
              <Text variant="rowTitle" numberOfLines={2}>
                {getEventTitle(event, t)}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatShortDay(event.date, formatter)}
              </Text>
            </View>
          ))
        )
      }
    </WidgetCard>
  );
}
