import { useMutation } from '@tanstack/react-query';

import { discardLocalFile, type LocalFile, uploadFile } from '@/features/files';
import { callApi, type Schemas } from '@/services/api';

import { receiveChat, refetchChat } from '../state/chatCache';
import { clearDraft } from '../state/drafts';

export function useUploadPhotoMutation() {
  return useMutation({
    mutationFn: (photo: LocalFile) => uploadFile(photo).finally(() => void discardLocalFile(photo)),
  });
}

export function useCreateGroupMutation() {
  return useMutation({
    mutationFn: (body: Schemas['GroupChatRequest']) =>
      callApi((api) => api.POST('/group-chats', { body })),
    onSuccess: receiveChat,
  });
}

export function useUpdateGroupMutation(chatId: string) {
  return useMutation({
    mutationFn: (body: Schemas['GroupChatUpdate']) =>
      callApi((api) => api.PATCH('/chats/{chatId}', { params: { path: { chatId } }, body })),
    onSuccess: receiveChat,
  });
}

export function useAddMembersMutation(chatId: string) {
  return useMutation({
    mutationFn: (userIds: string[]) =>
      callApi((api) =>
        api.POST('/chats/{chatId}/members', { params: { path: { chatId } }, body: { userIds } }),
      ),
    onSuccess: () => refetchChat(chatId),
  });
}

export function useRemoveMemberMutation(chatId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      callApi((api) =>
        api.DELETE('/chats/{chatId}/members/{userId}', { params: { path: { chatId, userId } } }),
      ),
    onSuccess: () => refetchChat(chatId),
  });
}

export function useLeaveGroupMutation(chatId: string, onLeft: () => void) {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.DELETE('/chats/{chatId}/membership', { params: { path: { chatId } } })),
    // A callback of `mutate` would not run: `chat:update` can unmount the screen first.
    onSuccess() {
      onLeft();
      clearDraft(chatId);
      refetchChat(chatId);
    },
  });
}
