import type { TFunction } from 'i18next';

import { getUserName, isClosedUser } from '@/utils/userNames';

import type { Chat } from './types';

export function getChatTitle({ peer, title }: Chat, t: TFunction): string {
  return peer ? getUserName(peer, t) : title;
}

/** Reports whether the user can message, call or pay in the chat. */
export function isChatWritable({
  peer,
  isPeerBlocked,
}: Pick<Chat, 'peer' | 'isPeerBlocked'>): boolean {
  return !isPeerBlocked && !isClosedUser(peer);
}
