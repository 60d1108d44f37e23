import { useTranslation } from 'react-i18next';

import { formatShortDay, getEventTitle, useUpcomingRemindersQuery } from '@/features/assistant';
import { useFormatter } from '@/hooks/useFormatter';

import type { Widget } from '../queries';
import { WidgetCard, WidgetLine, WidgetMessage } from './WidgetCard';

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
          reminders
            .slice(0, EVENT_COUNT)
            .map(({ id, event }) => (
              <WidgetLine
                key={id}
                title={getEventTitle(event, t)}
                subtitle={formatShortDay(event.date, formatter)}
              />
            ))
        )
      }
    </WidgetCard>
  );
}
