import type { TFunction } from 'i18next';
import { type ComponentType, createContext, use } from 'react';

import type { Formatter } from '@/i18n/formatter';

import type { Chat, ChatMessage } from './types';

type PreviewInput = {
  message: ChatMessage;
  isOwn: boolean;
  userId: string;
  t: TFunction;
  formatter: Formatter;
};

export type MessagePreview = {
  text: string;
  isHighlighted?: boolean;
  /** The searchable text of a card. */
  note?: string;
};
export type MessageCardProps = {
  message: ChatMessage;
  /** Only the fields that a new message leaves unchanged, so that it renders no card again. */
  chat: Pick<Chat, 'id' | 'kind' | 'title' | 'peer' | 'isPeerBlocked'>;
  isOwn: boolean;
};

type CardDefinition = {
  Card: ComponentType<MessageCardProps>;
  /** Describes the message in one line, for the chat list, search results and replies. */
  getPreview: (input: PreviewInput) => MessagePreview;
};

/** What another feature adds to the chat screens, which import no such feature. */
export type ChatExtension = {
  cards?: Partial<Record<ChatMessage['kind'], CardDefinition>>;
  HeaderButton?: ComponentType<{ chat: Chat }>;
  ComposerButton?: ComponentType<{ chat: Chat }>;
  /** A row above the chats of the list. */
  PinnedRow?: ComponentType;
};

export const ChatExtensionsContext = createContext<ChatExtension[]>([]);

export function useChatExtensions(): ChatExtension[] {
  return use(ChatExtensionsContext);
}

export function useCardDefinition(kind: ChatMessage['kind']): CardDefinition | undefined {
  return useChatExtensions().find(({ cards }) => cards?.[kind])?.cards?.[kind];
}
