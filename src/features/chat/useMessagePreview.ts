import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas, UserSummary } from '@/services/api';
import { getUserName } from '@/utils/userNames';

import type { OutboxEntry } from './delivery/Outbox';
import { type MessagePreview, useCardDefinition } from './extensions';
import type { ChatMessage, MessageContent } from './types';

export function describeContent({ body = '', file }: MessageContent, t: TFunction): string {
  if (!file) return body.replace(/\s+/g, ' ');
  return file.image ? t('chat.photo') : file.name;
}

export function describeOutboxEntry(entry: OutboxEntry, t: TFunction): string {
  return t(entry.failure ? 'chats.notSent' : 'chats.sending', { text: describeContent(entry, t) });
}

function describeTargets(
  { targets = [], targetCount = 0 }: Schemas['GroupEvent'],
  userId: string,
  t: TFunction,
) {
  const names = targets.map((user) =>
    user.id === userId ? t('groups.you') : getUserName(user, t),
  );
  if (targetCount > names.length)
    names.push(t('groups.others', { count: targetCount - names.length }));
  const last = names.pop() ?? '';
  return names.length === 0 ? last : t('groups.nameList', { names: names.join(', '), last });
}

function describeGroupEvent(
  event: Schemas['GroupEvent'],
  actor: UserSummary,
  userId: string,
  t: TFunction,
) {
  return t(`groups.${actor.id === userId ? 'ownEvents' : 'events'}.${event.type}`, {
    actor: getUserName(actor, t),
    title: event.title,
    targets: describeTargets(event, userId, t),
  });
}

/** Describes any message in one line. */
export function useMessagePreview(message: ChatMessage): MessagePreview {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const userId = useProfile().id;
  const card = useCardDefinition(message.kind);

  if (message.deletedAt) return { text: t('chat.deleted') };
  if (message.groupEvent)
    return { text: describeGroupEvent(message.groupEvent, message.sender, userId, t) };
  if (card)
    return card.getPreview({ message, isOwn: message.sender.id === userId, userId, t, formatter });
  return { text: describeContent(message, t) || t('chat.unsupported') };
}
