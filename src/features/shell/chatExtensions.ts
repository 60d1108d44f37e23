import { assistantChatExtension } from '@/features/assistant';
import { callChatExtension } from '@/features/calls';
import type { ChatExtension } from '@/features/chat';
import { moneyChatExtension } from '@/features/moneyRequests';

/** The cards, buttons and pinned rows that other features add to the chat screens. */
export const chatExtensions: ChatExtension[] = [
  assistantChatExtension,
  callChatExtension,
  moneyChatExtension,
];
