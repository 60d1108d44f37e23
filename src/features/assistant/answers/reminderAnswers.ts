import { parseISO } from 'date-fns/parseISO';

import { callApi } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { getDayOffset } from '@/utils/dates';

import { MAX_TITLE_LENGTH } from '../facts/factForm';
import { DEFAULT_REMINDER_TIME } from '../intents/extractSchedule';
import type { CreationIntent, IntentOf } from '../intents/Intent';
import { describeEvent, getEventTitle } from '../reminders/presentation';
import { type Fact, remindersQuery, saveFact, selectUpcoming } from '../reminders/queries';
import { findBestMatches } from './findBestMatches';
import { type Answer, type AnswerContext, MAX_DETAIL_COUNT, type Reply } from './Reply';

async function describeSavedFact(
  { id, kind, date, nextDate = date, recurrence }: Fact,
  { t, formatter: { formatDate } }: AnswerContext,
): Promise<string> {
  const reminders = await queryClient.fetchQuery({ ...remindersQuery, networkMode: 'always' });
  const reminder = reminders.find(({ event }) => event.factId === id);
  // The month is spelled out, so that the user notices a misread "5/1".
  const sentences = [
    t(kind === 'custom' ? 'assistant.answers.reminderSet' : 'assistant.answers.saved', {
      date: formatDate(nextDate, 'longDate'),
    }),
  ];
  if (kind !== 'custom' && reminder?.status === 'scheduled')
    sentences.push(t(`assistant.answers.leadTimes.${kind}`));
  if (recurrence !== 'none') sentences.push(t(`assistant.answers.repeats.${recurrence}`));
  return sentences.join(' ');
}

export async function answerCreation(
  intent: CreationIntent,
  context: AnswerContext,
): Promise<Reply> {
  const { t, factId } = context;
  const { title, date, recurrence } = intent;
  if (!title)
    return { answer: { text: t('assistant.answers.askTitle') }, incompleteIntent: intent };
  if (!date)
    return {
      answer: { text: t('assistant.answers.askDate', { title }) },
      incompleteIntent: intent,
    };

  const { kind = 'custom', currency, amountMinor } = intent.type === 'create_fact' ? intent : {};
  const time = kind === 'custom' ? (intent.time ?? DEFAULT_REMINDER_TIME) : undefined;
  const hasPassed = time ? parseISO(`${date}T${time}`) < new Date() : getDayOffset(date) < 0;
  if (hasPassed && recurrence === 'none') {
    const isTimeMissing = !intent.time && getDayOffset(date) === 0;
    return {
      answer: {
        text: t(isTimeMissing ? 'assistant.answers.askTime' : 'assistant.answers.datePassed'),
      },
      incompleteIntent: { ...intent, date: undefined },
    };
  }

  const fact = await saveFact(factId, {
    kind,
    title: Array.from(title).slice(0, MAX_TITLE_LENGTH).join(''),
    date,
    recurrence,
    time,
    amount: currency && amountMinor ? { currency, amountMinor } : undefined,
  });
  return {
    answer: {
      text: await describeSavedFact(fact, context),
      event: {
        kind,
        title: fact.title,
        date: fact.nextDate ?? date,
        time,
        amount: fact.amount,
        factId,
      },
    },
  };
}

export async function answerReminderList(
  { kind, search, period }: IntentOf<'list_reminders'>,
  { t, formatter }: AnswerContext,
): Promise<Answer> {
  const { items } = await callApi((api) => api.GET('/reminders'));
  const events = selectUpcoming(items)
    .map(({ event }) => event)
    .filter(({ date }) => !period || (date >= period.from && date <= period.to));
  const eventsOfKind = events.filter((event) => !kind || event.kind === kind);
  const candidates = events.filter((event) => event.kind === kind || event.kind === 'custom');
  const matches = search ? findBestMatches(candidates, search, ({ title }) => title) : eventsOfKind;

  const link = { label: t('assistant.links.reminders'), route: '/reminders' };
  if (matches.length === 0)
    return {
      text: t(
        kind || period ? 'assistant.answers.noMatchingReminders' : 'assistant.answers.noReminders',
      ),
      link,
    };
  return {
    text: t('assistant.answers.reminders', { count: matches.length }),
    details: matches
      .slice(0, MAX_DETAIL_COUNT)
      .map((event) => ({ label: getEventTitle(event, t), value: describeEvent(event, formatter) })),
    link,
  };
}
