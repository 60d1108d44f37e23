import type { StoreApi } from 'zustand';

import type { LocalFile } from '@/features/files';
import { ApiError, type ApiErrorCode, hasErrorCode, type Schemas } from '@/services/api';

import type { Chat, ChatMessage } from '../types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Each attempt uploads the whole file again, which costs the user's data allowance. */
const MAX_UPLOAD_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'network_unreachable',
  'request_timeout',
  'rate_limited',
  'service_unavailable',
];

/** An unsent message. A `file` is uploaded first, which sets `fileId`. */
export type OutboxEntry = Schemas['MessageSendEvent'] & {
  createdAtMs: number;
  file?: LocalFile;
  /** Set if the chat had no stored message, because the server omits such a chat from its list. */
  newChat?: Chat;
  failure?: Pick<ApiError, 'code' | 'parameters'>;
};

export type OutboxState = { entries: OutboxEntry[] };

type Dependencies = {
  store: StoreApi<OutboxState>;
  isConnected: () => boolean;
  sendMessage: (event: Schemas['MessageSendEvent']) => Promise<ChatMessage>;
  uploadFile: (file: LocalFile) => Promise<{ id: string }>;
  discardFile: (file: LocalFile) => void;
  onSent: (message: ChatMessage) => void;
};

type Backoff = { failureCount: number; timer: ReturnType<typeof setTimeout> };

/**
 * Sends each chat's entries in order, one at a time. An entry stays until it is acknowledged, and
 * the server stores a repeated ID once. A failed entry does not block the later ones.
 */
export class Outbox {
  private readonly sendingChatIds = new Set<string>();
  private readonly backoffsByEntryId = new Map<string, Backoff>();

  constructor(private readonly dependencies: Dependencies) {}

  enqueueEntry(entry: OutboxEntry): void {
    this.dependencies.store.setState({ entries: [...this.getEntries(), entry] });
    this.flushEntries();
  }

  retryEntry(entryId: string): void {
    // An unattached upload expires, so the file is uploaded again.
    this.updateEntry(entryId, { failure: undefined, fileId: undefined });
    this.flushEntries();
  }

  removeEntry(entryId: string): void {
    const file = this.findEntry(entryId)?.file;
    this.clearBackoff(entryId);
    this.dependencies.store.setState({
      entries: this.getEntries().filter(({ id }) => id !== entryId),
    });
    if (file) this.dependencies.discardFile(file);
  }

  /** Starts to send without waiting for a backoff delay. Call it on each connect. */
  flushEntries(): void {
    for (const { chatId } of this.getEntries()) {
      if (!this.sendingChatIds.has(chatId)) void this.drainChat(chatId);
    }
  }

  private async drainChat(chatId: string): Promise<void> {
    this.sendingChatIds.add(chatId);
    while (this.dependencies.isConnected()) {
      const entry = this.getEntries().find((queued) => queued.chatId === chatId && !queued.failure);
      if (!entry) break;
      try {
        await this.sendEntry(entry);
      } catch (error) {
        if (this.scheduleRetry(entry.id, error)) break;
        this.markFailed(entry.id, error);
      }
    }
    this.sendingChatIds.delete(chatId);
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, chatId, body, file, fileId, replyToSequence } = entry;
    if (file && !fileId) {
      // The next iteration sends the entry, unless it was removed during the upload.
      this.updateEntry(id, { fileId: (await this.dependencies.uploadFile(file)).id });
      return;
    }
    const message = await this.dependencies.sendMessage({
      id,
      chatId,
      body,
      fileId,
      replyToSequence,
    });
    this.dependencies.onSent(message);
    this.removeEntry(id);
  }

  /** Returns false if the entry must not be retried automatically. */
  private scheduleRetry(entryId: string, error: unknown): boolean {
    const failureCount = (this.backoffsByEntryId.get(entryId)?.failureCount ?? 0) + 1;
    this.clearBackoff(entryId);
    const entry = this.findEntry(entryId);
    if (!entry || !hasErrorCode(error, ...TRANSIENT_ERROR_CODES)) return false;
    if (entry.file && !entry.fileId && failureCount >= MAX_UPLOAD_ATTEMPT_COUNT) return false;

    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => this.flushEntries(), delayMs);
    this.backoffsByEntryId.set(entryId, { failureCount, timer });
    return true;
  }

  private clearBackoff(entryId: string): void {
    clearTimeout(this.backoffsByEntryId.get(entryId)?.timer);
    this.backoffsByEntryId.delete(entryId);
  }

  private markFailed(entryId: string, error: unknown): void {
    const { code, parameters } =
      error instanceof ApiError ? error : new ApiError('internal_error', { detail: String(error) });
    this.updateEntry(entryId, { failure: { code, parameters } });
  }

  private updateEntry(entryId: string, update: Partial<OutboxEntry>): void {
    const entries = this.getEntries().map((entry) =>
      entry.id === entryId ? { ...entry, ...update } : entry,
    );
    this.dependencies.store.setState({ entries });
  }

  private findEntry(entryId: string): OutboxEntry | undefined {
    return this.getEntries().find(({ id }) => id === entryId);
  }

  private getEntries(): OutboxEntry[] {
    return this.dependencies.store.getState().entries;
  }
}
