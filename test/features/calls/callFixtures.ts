import { EventEmitter } from 'node:events';

import { io, type Socket } from 'socket.io-client';

import { type Call, useCallStore } from '@/features/calls/session/callStore';
import { startRealtime } from '@/services/realtime';

export const leo = { id: 'leo-id', displayName: 'Leo Novak', handle: 'leo', homeCountry: 'DE' };
export const iceConfiguration = { iceServers: [], iceTransportPolicy: 'all' };

export function getActiveCall() {
  return useCallStore.getState().activeCall;
}

export function createCall(fields: Partial<Call> = {}): Call {
  return {
    id: getActiveCall()?.id ?? 'call-id',
    kind: 'app',
    direction: 'outgoing',
    status: 'calling',
    startedAt: '2027-01-08T09:41:00Z',
    durationSeconds: 0,
    costMinor: 0,
    peer: leo,
    chatId: 'chat-id',
    ...fields,
  };
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

type SentEvent = { name: string; payload: unknown; acknowledge?: (result: object) => void };

/** Connects the app to a socket whose server side the test controls. Mock socket.io-client first. */
export function connectFakeServer() {
  const sentEvents: SentEvent[] = [];
  const emitter = new EventEmitter();
  const socket = Object.assign(emitter, {
    connected: true,
    onAny: (listener: () => void) => emitter.on('any', listener),
    disconnect: () => socket,
    emit: (name: string, payload: unknown) => sentEvents.push({ name, payload }),
    emitWithAck: (name: string, payload: unknown) =>
      new Promise((acknowledge) => sentEvents.push({ name, payload, acknowledge })),
  });
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  const dispatchEvent = (name: string, ...values: unknown[]) =>
    EventEmitter.prototype.emit.call(emitter, name, ...values);
  const listEvents = (name: string) => sentEvents.filter((event) => event.name === name);

  return {
    disconnect: startRealtime('session-token'),
    listPayloads: (name: string) => listEvents(name).map(({ payload }) => payload),
    reportConnect: () => dispatchEvent('connect'),
    async sendEvent(name: string, payload: object) {
      dispatchEvent('any', name, payload);
      await flushPromises();
    },
    async acknowledgeEvent(name: string, result: { data: object } | { problem: object }) {
      await flushPromises();
      listEvents(name).at(-1)?.acknowledge?.(result);
      await flushPromises();
    },
  };
}
