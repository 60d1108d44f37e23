import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { Unsubscribe } from '@/services/adapters/core';
import { ApiError, callApi, getServerUrl, type Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import type { ClientEvents, EventResult } from './events';
import { dispatchServerEvent, subscribeToEvent, useRealtimeStore } from './subscriptions';

const ACK_TIMEOUT_MS = 15_000;
const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
/** The server closes the connection on a frame over 64 KiB. The rest is for the packet's header. */
const MAX_PAYLOAD_BYTES = 65_000;

let currentSocket: Socket | undefined;

function invalidateQueryRoots({ roots }: Schemas['QueryInvalidation']): void {
  for (const root of roots) void queryClient.invalidateQueries({ queryKey: [root] });
}

/** Keeps the session's socket connected until the returned function is called. */
export function startRealtime(accessToken: string): Unsubscribe {
  const socket = io(getServerUrl(), {
    transports: ['websocket'],
    auth: { token: accessToken },
    forceNew: true,
    autoConnect: false,
    timeout: CONNECT_TIMEOUT_MS,
    ackTimeout: ACK_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  currentSocket = socket;

  /** The API client signs out if the server confirms that the session has ended. */
  function verifySession(): void {
    callApi((api) => api.GET('/me'), { accessToken }).catch(() => undefined);
  }

  /** Skips the rest of the backoff delay, or stops the attempts while the device is offline. */
  function updateConnection(): void {
    if (!onlineManager.isOnline()) socket.disconnect();
    else if (!socket.connected) socket.disconnect().connect();
  }

  socket.onAny(dispatchServerEvent);
  socket.on('connect', () => {
    useRealtimeStore.setState({ isConnected: true });
    void queryClient.invalidateQueries();
  });
  socket.on('disconnect', (reason) => {
    useRealtimeStore.setState({ isConnected: false });
    if (reason === 'io server disconnect') verifySession();
  });
  socket.on('connect_error', () => {
    if (!socket.active) verifySession();
  });
  const unsubscribeFunctions = [
    subscribeToEvent('queries:invalidate', invalidateQueryRoots),
    onlineManager.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
  ];
  updateConnection();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    socket.disconnect();
    currentSocket = undefined;
  };
}

/** Sends an event whose loss is harmless. Without a connection, it does nothing. */
export function emitEvent<Name extends keyof ClientEvents>(
  eventName: Name,
  payload: ClientEvents[Name],
): void {
  if (currentSocket?.connected) currentSocket.emit(eventName, payload);
}

/** Sends an event and returns its result. Every failure is an `ApiError`; nothing is queued. */
export async function emitWithAck<Name extends keyof ClientEvents>(
  eventName: Name,
  payload: ClientEvents[Name],
): Promise<EventResult<Name>> {
  const socket = currentSocket;
  if (new TextEncoder().encode(JSON.stringify(payload)).length > MAX_PAYLOAD_BYTES) {
    const detail = `payload exceeds ${MAX_PAYLOAD_BYTES} bytes`;
    throw new ApiError('request_too_large', { detail, status: 413 });
  }
  if (!socket?.connected) {
    throw new ApiError('network_unreachable', { detail: 'socket is not connected' });
  }
  const { data, problem } = (await socket
    .emitWithAck(eventName, payload)
    .catch((error: unknown) => {
      const code = socket.connected ? 'request_timeout' : 'network_unreachable';
      // The server answers within the timeout, so the connection is dead: replace it now.
      if (socket.connected) socket.disconnect().connect();
      throw new ApiError(code, { detail: String(error) });
    })) as Schemas['EventAcknowledgement'];
  if (problem) throw ApiError.fromProblem(problem);
  return data as EventResult<Name>;
}
