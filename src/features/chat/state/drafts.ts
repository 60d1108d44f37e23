import { createPersistedUserStore } from '@/store/userStores';

type Draft = { text: string; replyToSequence?: number };

const EMPTY_DRAFT: Draft = { text: '' };

const useDraftStore = createPersistedUserStore<Record<string, Draft | undefined>>('chatDrafts', {});

export function useDraft(chatId: string): Draft {
  return useDraftStore((drafts) => drafts[chatId] ?? EMPTY_DRAFT);
}

export function updateDraft(chatId: string, update: Partial<Draft>): void {
  const draft = { ...EMPTY_DRAFT, ...useDraftStore.getState()[chatId], ...update };
  const isEmpty = draft.text === '' && draft.replyToSequence === undefined;
  useDraftStore.setState({ [chatId]: isEmpty ? undefined : draft });
}
