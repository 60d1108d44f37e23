import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import type { Profile, Schemas } from '@/services/api';

import type { CreationIntent } from '../intents/Intent';

export const MAX_DETAIL_COUNT = 6;

export type AnswerContext = {
  t: TFunction;
  formatter: Formatter;
  profile: Profile;
  /** The ID for a fact that the question creates. */
  factId: string;
};

export type Answer = Schemas['AssistantAnswer'];

export type Reply = {
  answer: Answer;
  shouldOpenLink?: boolean;
  /** The request that the user's next message can complete. */
  incompleteIntent?: CreationIntent;
};
