import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DetailList } from '@/components/DetailList';
import { MessageBubble } from '@/components/MessageBubble';
import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api';

import { useIsInCalendar } from '../calendar/CalendarControls';
import { connectCalendar } from '../calendar/useCalendarConnection';
import { getEventRoute } from '../reminders/presentation';
import {
  factsQuery,
  type ReminderEvent,
  remindersQuery,
  useDeleteFactMutation,
} from '../reminders/queries';
import { bubbleStyles } from './bubbleStyles';
import { EventCard } from './EventCard';

const EXAMPLES = ['reminder', 'fact', 'exchangeRate', 'sendMoney'] as const;

function SavedFact({ event, canUndo }: { event: ReminderEvent; canUndo: boolean }) {
  const { t } = useTranslation();
  const { data: facts } = useQuery(factsQuery);
  const fact = facts?.find(({ id }) => id === event.factId);
  const reminder = useQuery(remindersQuery).data?.find(
    (candidate) => candidate.event.factId === event.factId,
  );
  const isInCalendar = useIsInCalendar(reminder?.id);
  const deletion = useDeleteFactMutation();
  return (
    <>
      <EventCard
        event={reminder?.event ?? event}
        onPress={fact && (() => router.push(getEventRoute(event)))}
      />
      <ErrorBanner error={deletion.error} />
      {isInCalendar && (
        <Text variant="caption" color="success">
          {t('calendar.added')}
        </Text>
      )}
      {fact && reminder && (canUndo || !isInCalendar) && (
        <View style={bubbleStyles.actions}>
          {canUndo && (
            <Button
              isSmall
              variant="secondary"
              label={t('assistant.undo')}
              isLoading={deletion.isPending}
              onPress={() => deletion.mutate(fact.id)}
              style={bubbleStyles.action}
            />
          )}
          {!isInCalendar && (
            <Button
              isSmall
              label={t('calendar.add')}
              onPress={() => void connectCalendar()}
              style={bubbleStyles.action}
            />
          )}
        </View>
      )}
      {facts && !fact && (
        <Text variant="caption" color="textMuted">
          {t('assistant.removed')}
        </Text>
      )}
    </>
  );
}

type Props = {
  answer: Schemas['AssistantAnswer'];
  /** Undo deletes without asking, so only the latest answer offers it. */
  canUndo?: boolean;
  onSelectExample: (text: string) => void;
};

export function AnswerBubble({
  answer: { text, details = [], link, event, hasExamples },
  canUndo = false,
  onSelectExample,
}: Props) {
  const { t } = useTranslation();
  const hasAttachment = details.length > 0 || Boolean(link ?? event ?? hasExamples);
  const examples = hasExamples ? EXAMPLES.map((name) => t(`assistant.examples.${name}`)) : [];
  return (
    <MessageBubble isOwn={false} style={hasAttachment && bubbleStyles.wideBubble}>
      <Text selectable>{text}</Text>
      <DetailList isInset details={details} />
      {event && <SavedFact event={event} canUndo={canUndo} />}
      {link && (
        <Button
          isSmall
          variant="secondary"
          label={link.label}
          onPress={() => router.navigate(link.route)}
        />
      )}
      {examples.map((example) => (
        <Button
          key={example}
          isSmall
          variant="secondary"
          label={example}
          onPress={() => onSelectExample(example.replace(/ ?…$/, ' '))}
        />
      ))}
    </MessageBubble>
  );
}
