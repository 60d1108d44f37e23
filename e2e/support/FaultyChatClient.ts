import { randomUUID } from 'node:crypto';

import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import { type HistoriesByChatId, HistorySync } from '@/features/chat/delivery/HistorySync';
import { Outbox, type OutboxState } from '@/features/chat/delivery/Outbox';
import type { ChatMessage } from '@/features/chat/types';
import { type ApiClient, ApiError, type Schemas } from '@/services/api';

import type { DevServer, TestUser } from './DevServer';
import { requireData } from './staff';

const FAULT_PROBABILITIES = {
  lostSend: 0.02,
  disconnectInFlight: 0.03,
  lostAcknowledgement: 0.05,
  lostEvent: 0.02,
  lostResponse: 0.1,
};

type Fault = keyof typeof FAULT_PROBABILITIES;

/** The Park-Miller generator, whose sequence depends on `seed` alone. */
function createRandomSource(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function createNetworkError(): ApiError {
  return new ApiError('network_unreachable', { detail: 'injected fault' });
}

/** The app's `Outbox` and `HistorySync` on a real socket whose connection drops at random. */
export class FaultyChatClient {
  readonly injectedFaults: Fault[] = [];
  private readonly outboxStore = createStore<OutboxState>(() => ({ entries: [] }));
  private readonly historyStore = createStore<HistoriesByChatId>(() => ({}));
  private readonly getRandomNumber: () => number;
  private readonly api: ApiClient;
  private readonly socket: Socket;

  private readonly sync = new HistorySync({
    store: this.historyStore,
    isConnected: () => this.socket.connected,
    fetchChanges: async (chatId, afterRevision) => {
      const params = { path: { chatId }, query: { afterRevision } };
      const changes = await requireData(this.api.GET('/chats/{chatId}/sync', { params }));
      if (this.injectFault('lostResponse')) throw createNetworkError();
      return changes;
    },
    fetchPage: async (chatId, beforeSequence) => {
      const params = { path: { chatId }, query: { beforeSequence } };
      return (await requireData(this.api.GET('/chats/{chatId}/messages', { params }))).items;
    },
  });

  private readonly outbox = new Outbox({
    store: this.outboxStore,
    isConnected: () => this.socket.connected,
    sendMessage: (event) => this.sendMessage(event),
    onSent: (message) => this.sync.receiveMessage(message),
    uploadFile: () => Promise.reject(new Error('this client sends no files')),
    discardFile: () => undefined,
  });

  constructor(
    server: DevServer,
    user: TestUser,
    private readonly chatId: string,
    seed: number,
  ) {
    this.getRandomNumber = createRandomSource(seed);
    this.api = server.createApiClient(user);
    this.socket = io(server.url, {
      transports: ['websocket'],
      auth: { token: user.token },
      forceNew: true,
      reconnectionDelay: 10,
      reconnectionDelayMax: 40,
    });
    this.socket.on('connect', () => {
      this.outbox.flushEntries();
      this.sync.syncInBackground(chatId);
    });
    this.socket.on('message:new', (message: ChatMessage) => {
      if (!this.injectFault('lostEvent')) this.sync.receiveMessage(message);
    });
  }

  enqueueText(body: string): void {
    this.outbox.enqueueEntry({ id: randomUUID(), chatId: this.chatId, body, createdAtMs: 0 });
  }

  countUnsentMessages(): number {
    return this.outboxStore.getState().entries.length;
  }

  /** Also loads one older page, which is missing only if a sync returned a snapshot. */
  async listBodies(): Promise<string[]> {
    await this.sync.loadOlderPage(this.chatId);
    return (this.historyStore.getState()[this.chatId]?.messages ?? []).flatMap(
      ({ body }) => body ?? [],
    );
  }

  closeSocket(): void {
    this.socket.disconnect();
  }

  private async sendMessage(event: Schemas['MessageSendEvent']): Promise<ChatMessage> {
    if (this.injectFault('lostSend')) throw createNetworkError();
    const acknowledgement = this.socket.emitWithAck('message:send', event);
    this.injectFault('disconnectInFlight');
    const { data, problem } = (await acknowledgement.catch(() =>
      Promise.reject(createNetworkError()),
    )) as Schemas['EventAcknowledgement'];
    if (this.injectFault('lostAcknowledgement')) throw createNetworkError();
    if (problem) throw ApiError.fromProblem(problem);
    return data as ChatMessage;
  }

  /** TCP loses data only together with the connection, so every fault closes the transport. */
  private injectFault(fault: Fault): boolean {
    if (!this.socket.connected || this.getRandomNumber() >= FAULT_PROBABILITIES[fault])
      return false;
    this.injectedFaults.push(fault);
    this.socket.io.engine.close();
    return true;
  }
}
