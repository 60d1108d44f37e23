import { getFirstName } from '@/utils/text';

import type { IntentOf, ScreenName } from '../intents/Intent';
import type { Answer, AnswerContext } from './Reply';

const SCREEN_ROUTES: Record<ScreenName, string> = {
  topUp: '/top-up',
  cashOut: '/cash-out',
  transferFees: '/send',
  bills: '/bills',
  loans: '/loans',
  transactions: '/transactions',
  statement: '/statement',
  usAddress: '/us-address',
  reminders: '/personal-details',
  pin: '/settings/change-pin',
  freeze: '/settings/freeze',
};

export function answerScreenRequest(
  { screen }: IntentOf<'open_screen'>,
  { t }: AnswerContext,
): Answer {
  return {
    text: t(`assistant.screens.${screen}.message`),
    link: { label: t(`assistant.screens.${screen}.action`), route: SCREEN_ROUTES[screen] },
  };
}

export function answerSmallTalk(
  { topic }: IntentOf<'small_talk'>,
  { t, profile }: AnswerContext,
): Answer {
  return {
    text: t(`assistant.smallTalk.${topic}`, { name: getFirstName(profile.displayName) }),
    hasExamples: topic === 'help',
  };
}

export function answerUnknownText({ t }: AnswerContext): Answer {
  return {
    text: `${t('assistant.answers.unknown')} ${t('assistant.smallTalk.help')}`,
    hasExamples: true,
  };
}
