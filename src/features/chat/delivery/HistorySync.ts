import type { StoreApi } from 'zustand';

import { hasErrorCode, isRejection, type Schemas } from '@/services/api';

import type { ChatMessage } from '../types';
import {
  applyMessage,
  applySync,
  type ChatHistory,
  hasOlderMessages,
  prependPage,
} from './history';

const RETRY_DELAY_MS = 3000;

export type HistoriesByChatId = Record<string, ChatHistory | undefined>;

type Dependencies = {
  store: StoreApi<HistoriesByChatId>;
  isConnected: () => boolean;
  fetchChanges: (chatId: string, afterRevision?: number) => Promise<Schemas['ChatSync']>;
  fetchPage: (chatId: string, beforeSequence: number) => Promise<ChatMessage[]>;
};

/** Keeps the histories in `store` equal to the server's, although events get lost or reordered. */
export class HistorySync {
  /** The last queued request of each chat. A chat runs one request at a time. */
  private readonly queueTails = new Map<string, Promise<void>>();
  private readonly waitingSyncs = new Map<string, Promise<void>>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves once the history holds everything that the server had when this was called. */
  syncChat(chatId: string): Promise<void> {
    const sync =
      this.waitingSyncs.get(chatId) ??
      this.enqueueRequest(chatId, () => {
        this.waitingSyncs.delete(chatId);
        return this.pullChanges(chatId);
      });
    this.waitingSyncs.set(chatId, sync);
    return sync;
  }

  /** Like `syncChat`, but retries a failure for as long as the socket is connected. */
  syncInBackground(chatId: string): void {
    this.syncChat(chatId).catch((error: unknown) => {
      if (isRejection(error) || !this.dependencies.isConnected()) return;
      clearTimeout(this.retryTimers.get(chatId));
      this.retryTimers.set(
        chatId,
        setTimeout(() => this.syncInBackground(chatId), RETRY_DELAY_MS),
      );
    });
  }

  loadOlderPage(chatId: string): Promise<void> {
    return this.enqueueRequest(chatId, async () => {
      const initial = this.getHistory(chatId);
      if (!initial || !hasOlderMessages(initial)) return;
      const page = await this.dependencies.fetchPage(chatId, initial.startSequence);
      // The page may predate an edit that arrived meanwhile, so the next sync repeats those changes.
      const history = { ...(this.getHistory(chatId) ?? initial), revision: initial.revision };
      this.setHistory(chatId, prependPage(history, page));
    });
  }

  /** Applies a new or changed message from an event, an acknowledgement or a response. */
  receiveMessage(message: ChatMessage): void {
    const { chatId } = message;
    const history = this.getHistory(chatId);
    if (history) this.setHistory(chatId, applyMessage(history, message));
    const hasGap = history !== undefined && message.revision > history.revision + 1;
    // The response to a running request may be older than this message.
    if (hasGap || this.queueTails.has(chatId)) this.syncInBackground(chatId);
  }

  private async pullChanges(chatId: string): Promise<void> {
    try {
      const changes = await this.dependencies.fetchChanges(
        chatId,
        this.getHistory(chatId)?.revision,
      );
      this.setHistory(chatId, applySync(this.getHistory(chatId), changes));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) this.setHistory(chatId, undefined);
      throw error;
    }
  }

  private enqueueRequest(chatId: string, runRequest: () => Promise<void>): Promise<void> {
    const previous = this.queueTails.get(chatId) ?? Promise.resolve();
    const request: Promise<void> = previous.then(runRequest, runRequest).finally(() => {
      if (this.queueTails.get(chatId) === request) this.queueTails.delete(chatId);
    });
    this.queueTails.set(chatId, request);
    return request;
  }

  private getHistory(chatId: string): ChatHistory | undefined {
    return this.dependencies.store.getState()[chatId];
  }

  private setHistory(chatId: string, history: ChatHistory | undefined): void {
    this.dependencies.store.setState({ [chatId]: history });
  }
}
