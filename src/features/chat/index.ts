export { type ChatExtension, ChatExtensionsContext, type MessageCardProps } from './extensions';
export { CHAT_AVATAR_DIAMETER, ChatListRow } from './list/ChatListRow';
export { useChatMembersQuery, useChatQuery } from './queries';
export type { Chat, ChatMessage } from './types';
