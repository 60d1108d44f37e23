import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { getDayOffset } from '@/utils/dates';

import { DateListScreen } from '../reminders/DateListScreen';
import { describeEvent, getEventRoute, getEventTitle, KIND_ICONS } from '../reminders/presentation';
import {
  type Fact,
  factsQuery,
  type Reminder,
  type ReminderEvent,
  remindersQuery,
} from '../reminders/queries';

type Entry = { id: string; event: ReminderEvent; recurrence?: Fact['recurrence'] };

const KIND_ORDER = Object.keys(KIND_ICONS);

function listEntries(facts: Fact[], reminders: Reminder[]): Entry[] {
  return [
    ...facts.map((fact) => ({
      ...fact,
      event: { ...fact, factId: fact.id, date: fact.nextDate ?? fact.date },
    })),
    ...reminders.filter(({ event }) => event.kind === 'instalment'),
  ].sort(
    ({ event: first }, { event: second }) =>
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      Date.parse(first.date) - Date.parse(second.date),
  );
}

function EntryListItem({ entry: { event, recurrence = 'none' } }: { entry: Entry }) {
  const { t } = useTranslation();
  const description = describeEvent(event, useFormatter());
  return (
    <ListItem
      hasChevron
      title={getEventTitle(event, t)}
      subtitle={
        recurrence === 'none'
          ? description
          : `${description} · ${t(`facts.recurrences.${recurrence}`)}`
      }
      leading={<IconBadge icon={KIND_ICONS[event.kind]} />}
      badge={getDayOffset(event.date) < 0 ? { tone: 'neutral', label: t('facts.past') } : undefined}
      onPress={() => router.push(getEventRoute(event))}
    />
  );
}

export function PersonalDetailsScreen() {
  const { t } = useTranslation();
  const query = useQuery(factsQuery);
  const { data: reminders = [] } = useQuery(remindersQuery);
  const entries = listEntries(query.data ?? [], reminders);
  return (
    <DateListScreen title={t('facts.title')} errorTitle={t('facts.loadFailed')} query={query}>
      {() =>
        entries.length === 0 ? (
          <EmptyView
            icon={IdCardIcon}
            title={t('facts.emptyTitle')}
            message={t('facts.emptyMessage')}
          />
        ) : (
          <GroupedList
            items={entries}
            getKey={({ id }) => id}
            getSectionTitle={({ event }) => t(`facts.sections.${event.kind}`)}
            renderItem={(entry) => <EntryListItem entry={entry} />}
          />
        )
      }
    </DateListScreen>
  );
}
