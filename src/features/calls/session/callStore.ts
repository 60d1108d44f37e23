import type { Schemas, UserSummary } from '@/services/api';
import { createUserStore } from '@/store/userStores';

export type Call = Schemas['Call'];
export type FinalCallStatus = Exclude<Call['status'], 'calling' | 'ringing' | 'connected'>;

export type CallTarget =
  { kind: 'app'; peer: UserSummary; chatId: string } | { kind: 'pstn'; phoneNumber: string };

export type CallOutcome = FinalCallStatus | 'microphone_denied';

/** The call on this device, from its first ring until its outcome is dismissed. */
export type ActiveCall = {
  id: string;
  target: CallTarget;
  phase: 'incoming' | 'calling' | 'ringing' | 'answering' | 'answered';
  audioState: 'connecting' | 'connected' | 'reconnecting';
  /** The server's latest view. */
  record?: Call;
  /** On this device's clock. */
  answeredAtMs?: number;
  /** Set once the call has ended. */
  outcome?: CallOutcome;
  /** Why the call could not start. */
  error?: unknown;
  /** True after an attempt to answer without microphone access. The phase stays `incoming`. */
  isMicrophoneDenied: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
};

export const useCallStore = createUserStore<{ activeCall?: ActiveCall }>({});

export function isFinalStatus(status: Call['status']): status is FinalCallStatus {
  return status !== 'calling' && status !== 'ringing' && status !== 'connected';
}

export function getCallTarget({ peer, chatId, phoneNumber = '' }: Call): CallTarget {
  return peer && chatId ? { kind: 'app', peer, chatId } : { kind: 'pstn', phoneNumber };
}

export function updateActiveCall(callId: string, change: Partial<ActiveCall>): void {
  useCallStore.setState((state) =>
    state.activeCall?.id === callId ? { activeCall: { ...state.activeCall, ...change } } : state,
  );
}

export function dismissCall(callId: string): void {
  useCallStore.setState((state) =>
    state.activeCall?.id === callId ? { activeCall: undefined } : state,
  );
}
