import { randomUUID } from 'expo-crypto';

import type { Unsubscribe } from '@/services/adapters/core';
import { emitWithAck, subscribeToConnect, subscribeToEvent } from '@/services/realtime';

import { invalidateCallQueries } from '../queries';
import { CallSession } from './CallSession';
import {
  type Call,
  type CallTarget,
  getCallTarget,
  isFinalStatus,
  updateActiveCall,
} from './callStore';

let currentSession: CallSession | undefined;

/** Returns the running call of this device, which has at most one. */
export function getCallSession(): CallSession | undefined {
  return currentSession;
}

/** Calls `target`. During another call, it shows that call instead. */
export function startCall(target: CallTarget): void {
  if (currentSession) updateActiveCall(currentSession.callId, { isMinimized: false });
  else void openSession(randomUUID(), target, 'outgoing').sendInvitation();
}

/** Handles call events until the returned function is called, which also ends a running call. */
export function startCallSignalling(): Unsubscribe {
  const unsubscribeFunctions = [
    subscribeToEvent('call:invite', showIncomingCall),
    subscribeToEvent('call:update', applyRecord),
    subscribeToEvent('call:accept', applyRecord),
    subscribeToEvent('call:end', applyRecord),
    subscribeToEvent('call:signal', (signal) => findSession(signal.callId)?.receiveSignal(signal)),
    subscribeToEvent('call:probe', syncCalls),
    subscribeToConnect(syncCalls),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    currentSession?.endCall();
  };
}

function openSession(callId: string, target: CallTarget, direction: Call['direction']) {
  currentSession = new CallSession(callId, target, direction, () => {
    currentSession = undefined;
    // An invitation that arrived during this call may still be ringing.
    syncCalls();
  });
  return currentSession;
}

function findSession(callId: string): CallSession | undefined {
  return currentSession?.callId === callId ? currentSession : undefined;
}

function showIncomingCall(call: Call): void {
  if (!currentSession) openSession(call.id, getCallTarget(call), 'incoming').startRinging();
}

function applyRecord(call: Call): void {
  findSession(call.id)?.applyRecord(call);
  if (call.costMinor > 0 || isFinalStatus(call.status)) invalidateCallQueries();
}

function syncCalls(): void {
  emitWithAck('call:sync', { callId: currentSession?.callId }).then(
    ({ call, iceConfiguration, incomingCall }) => {
      if (call) applyRecord(call);
      if (call && iceConfiguration) findSession(call.id)?.setIceConfiguration(iceConfiguration);
      if (incomingCall) showIncomingCall(incomingCall);
    },
    // The next connect or probe repeats it.
    () => undefined,
  );
}
