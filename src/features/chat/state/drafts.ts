import { createPersistedUserStore, createUserStore } from '@/store/userStores';

/** Keeps the AsyncStorage entry below 300 KB. */
const MAX_PERSISTED_JSON_LENGTH = 100_000;

type Draft = { text: string; replyToSequence?: number };
type DraftsByChatId = Record<string, Draft | undefined>;

const EMPTY_DRAFT: Draft = { text: '', replyToSequence: undefined };

const usePersistedDraftStore = createPersistedUserStore<DraftsByChatId>('chatDrafts', {});
/** Holds the drafts that exceed `MAX_PERSISTED_JSON_LENGTH`, and overrides their persisted version. */
const useOverflowDraftStore = createUserStore<DraftsByChatId>({});

export function useDraft(chatId: string): Draft & { isPersisted: boolean } {
  const persistedDraft = usePersistedDraftStore((drafts) => drafts[chatId]);
  const overflowDraft = useOverflowDraftStore((drafts) => drafts[chatId]);
  return { ...(overflowDraft ?? persistedDraft ?? EMPTY_DRAFT), isPersisted: !overflowDraft };
}

export function updateDraft(chatId: string, update: Partial<Draft>): void {
  const persistedDrafts = usePersistedDraftStore.getState();
  const currentDraft = useOverflowDraftStore.getState()[chatId] ?? persistedDrafts[chatId];
  const draft = { ...EMPTY_DRAFT, ...currentDraft, ...update };
  const isEmpty = draft.text === '' && draft.replyToSequence === undefined;
  const change = { [chatId]: isEmpty ? undefined : draft };

  if (JSON.stringify({ ...persistedDrafts, ...change }).length > MAX_PERSISTED_JSON_LENGTH) {
    useOverflowDraftStore.setState(change);
  } else {
    usePersistedDraftStore.setState(change);
    useOverflowDraftStore.setState({ [chatId]: undefined });
  }
}

export function clearDraft(chatId: string): void {
  updateDraft(chatId, EMPTY_DRAFT);
}
