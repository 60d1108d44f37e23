import { useMutation } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';

import { receiveChat, receiveMessage } from './state/chatCache';
import type { ChatMessage } from './types';

function getMessageParams({ chatId, id }: ChatMessage) {
  return { path: { chatId, messageId: id } };
}

export function useEditMessageMutation() {
  return useMutation({
    mutationFn: ({ message, body }: { message: ChatMessage; body: string }) =>
      callApi((api) =>
        api.PATCH('/chats/{chatId}/messages/{messageId}', {
          params: getMessageParams(message),
          body: { body },
        }),
      ),
    onSuccess: receiveMessage,
  });
}

export function useDeleteMessageMutation() {
  return useMutation({
    mutationFn: (message: ChatMessage) =>
      callApi((api) =>
        api.DELETE('/chats/{chatId}/messages/{messageId}', { params: getMessageParams(message) }),
      ),
    onSuccess: receiveMessage,
  });
}

export function useUpdateMembershipMutation(chatId: string) {
  return useMutation({
    mutationFn: (body: Schemas['ChatMembershipUpdate']) =>
      callApi((api) =>
        api.PATCH('/chats/{chatId}/membership', { params: { path: { chatId } }, body }),
      ),
    onSuccess: receiveChat,
  });
}

export function useDirectChatMutation() {
  return useMutation({
    mutationFn: (userId: string) =>
      callApi((api) => api.POST('/direct-chats', { body: { userId } })),
    onSuccess: receiveChat,
  });
}
