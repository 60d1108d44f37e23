import { parseISO } from 'date-fns/parseISO';

import { callApi } from '@/services/api';
import { getDayOffset } from '@/utils/dates';

import { MAX_TITLE_LENGTH } from '../facts/factForm';
import { DEFAULT_REMINDER_TIME } from '../intents/extractSchedule';
import type { IntentOf } from '../intents/Intent';
import { describeEvent, getEventTitle } from '../reminders/presentation';
import { saveFact, selectUpcoming } from '../reminders/queries';
import { findBestMatches } from './findBestMatches';
import { type Answer, type AnswerContext, MAX_DETAIL_COUNT, type Reply } from './Reply';

export async function answerCreation(
  intent: IntentOf<'create_reminder' | 'create_fact'>,
  { t, formatter, factId }: AnswerContext,
): Promise<Reply> {
  const { title, date, recurrence } = intent;
  if (!title)
    return { answer: { text: t('assistant.answers.askTitle') }, incompleteIntent: intent };
  if (!date)
    return {
      answer: { text: t('assistant.answers.askDate', { title }) },
      incompleteIntent: intent,
    };
  const hasPassed = intent.time
    ? parseISO(`${date}T${intent.time}`) < new Date()
    : getDayOffset(date) < 0;
  if (hasPassed && recurrence === 'none') {
    return {
      answer: { text: t('assistant.answers.datePassed') },
      incompleteIntent: { ...intent, date: undefined },
    };
  }

  const { kind = 'custom', currency, amountMinor } = intent.type === 'create_fact' ? intent : {};
  const fact = await saveFact(factId, {
    kind,
    title: Array.from(title).slice(0, MAX_TITLE_LENGTH).join(''),
    date,
    recurrence,
    time: kind === 'custom' ? (intent.time ?? DEFAULT_REMINDER_TIME) : undefined,
    amount: currency && amountMinor ? { currency, amountMinor } : undefined,
  });
  const nextDate = fact.nextDate ?? date;
  // The month is spelled out, so that the user notices a misread "5/1".
  const confirmation = t(`assistant.answers.saved.${kind}`, {
    date: formatter.formatDate(nextDate, 'longDate'),
  });
  return {
    answer: {
      text:
        recurrence === 'none'
          ? confirmation
          : `${confirmation} ${t(`assistant.answers.repeats.${recurrence}`)}`,
      event: {
        kind,
        title: fact.title,
        date: nextDate,
        time: fact.time,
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
