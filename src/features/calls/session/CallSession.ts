import { getAdapters } from '@/services/adapters';
import type { AudioSession, IceConfiguration } from '@/services/adapters/calls';
import { hasErrorCode, type Schemas } from '@/services/api';
import { emitEvent, emitWithAck } from '@/services/realtime';
import { playErrorHaptic } from '@/utils/haptics';

import { invalidateCallQueries } from '../queries';
import { AudioConnection, type Signal } from './AudioConnection';
import {
  type ActiveCall,
  type Call,
  type CallOutcome,
  type CallTarget,
  dismissCall,
  isFinalStatus,
  updateActiveCall,
  useCallStore,
} from './callStore';

/** These exceed the server's ring timeouts, and apply only when its `call:end` cannot arrive. */
const ANSWER_TIMEOUTS_MS = { app: 55_000, pstn: 100_000 };

/** Runs one call on this device, and mirrors its state in `useCallStore`. */
export class CallSession {
  private audioSession: AudioSession | undefined;
  private connection: AudioConnection | undefined;
  /** Set once the server has admitted this device to the call. */
  private iceConfiguration: IceConfiguration | undefined;
  /** An offer that arrived before the acknowledgement of `call:accept`. */
  private bufferedSignal: Signal | undefined;
  private readonly answerTimer: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    readonly callId: string,
    private readonly target: CallTarget,
    private readonly direction: Call['direction'],
    private readonly onClose: () => void,
  ) {
    this.answerTimer = setTimeout(
      () => this.closeSession('missed'),
      ANSWER_TIMEOUTS_MS[target.kind],
    );
    useCallStore.setState({
      activeCall: {
        id: callId,
        target,
        phase: direction === 'incoming' ? 'incoming' : 'calling',
        audioState: 'connecting',
        isMicrophoneDenied: false,
        isMuted: false,
        isSpeakerOn: false,
        isMinimized: false,
      },
    });
  }

  async sendInvitation(): Promise<void> {
    const { callId, target } = this;
    const invitation =
      target.kind === 'app'
        ? { callId, chatId: target.chatId, calleeId: target.peer.id }
        : { callId, phoneNumber: target.phoneNumber };
    try {
      if (!(await this.openAudioSession())) return this.closeSession('microphone_denied');
      this.applyAdmission(await emitWithAck('call:invite', invitation));
    } catch (error) {
      // The dialler checks both conditions, so its cached account is outdated.
      if (hasErrorCode(error, 'phone_link_required', 'call_credit_insufficient')) {
        invalidateCallQueries();
      }
      this.closeSession('failed', error);
    }
  }

  startRinging(): void {
    getAdapters().callMedia.setRingtonePlaying(true);
    emitEvent('call:ring', { callId: this.callId });
  }

  async acceptCall(): Promise<void> {
    if (this.getState()?.phase !== 'incoming') return;
    getAdapters().callMedia.setRingtonePlaying(false);
    this.updateState({ phase: 'answering', isMicrophoneDenied: false });
    try {
      if (!(await this.openAudioSession())) return this.handleMicrophoneDenial();
      this.applyAdmission(await emitWithAck('call:accept', { callId: this.callId }));
    } catch (error) {
      if (hasErrorCode(error, 'call_not_ringing')) this.closeSession('cancelled');
      else this.closeSession('failed', error);
    }
  }

  /** Hangs up, cancels or declines. Audio stops at once; the cost follows with the server's reply. */
  endCall(isConnectionLost = false): void {
    // If this is lost, the `call:sync` after the next connect ends the call on the server.
    emitWithAck('call:end', { callId: this.callId, isConnectionLost }).then(
      (record) => this.updateState({ record }),
      () => undefined,
    );
    if (isConnectionLost) this.closeSession('connection_lost');
    else this.closeSession(this.getState()?.phase === 'answered' ? 'completed' : 'cancelled');
  }

  setMuted(isMuted: boolean): void {
    this.audioSession?.setMuted(isMuted);
    this.updateState({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.audioSession?.setSpeakerOn(isSpeakerOn);
    this.updateState({ isSpeakerOn });
  }

  setIceConfiguration(iceConfiguration: IceConfiguration): void {
    this.connection?.setIceConfiguration(iceConfiguration);
  }

  receiveSignal(signal: Signal): void {
    if (this.connection) this.connection.receiveSignal(signal);
    else this.bufferedSignal = signal;
  }

  /** Events from two server instances can arrive out of order, so the phase never moves back. */
  applyRecord(record: Call): void {
    const state = this.getState();
    if (this.isClosed || !state) return;
    if (isFinalStatus(record.status)) {
      this.updateState({ record });
      this.closeSession(record.status);
    } else if (record.status === 'connected') {
      this.applyConnectedRecord(record, state);
    } else if (record.status === 'ringing' && state.phase === 'calling') {
      this.audioSession?.setRingbackPlaying(true);
      this.updateState({ record, phase: 'ringing' });
    } else if (!state.record) {
      this.updateState({ record });
    }
  }

  private applyConnectedRecord(record: Call, state: ActiveCall): void {
    // Another of the user's devices has answered.
    if (state.phase === 'incoming') return this.closeSession('cancelled');
    if (record.maxDurationSeconds && !state.record?.maxDurationSeconds) playErrorHaptic();
    this.updateState({ record });
    // Only the acknowledgement of `call:accept` tells which device got the call.
    if (state.phase === 'answering' && !this.iceConfiguration) return;

    clearTimeout(this.answerTimer);
    this.audioSession?.setRingbackPlaying(false);
    // The server rounds up, and a delayed event understates the duration: keep the earliest start.
    const estimateMs = Date.now() - Math.max(0, record.durationSeconds - 1) * 1000;
    this.updateState({
      phase: 'answered',
      answeredAtMs: Math.min(state.answeredAtMs ?? Infinity, estimateMs),
    });
    this.connectAudio();
  }

  private applyAdmission({ call, iceConfiguration }: Schemas['CallAdmission']): void {
    this.iceConfiguration = iceConfiguration;
    this.applyRecord(call);
    // The gateway dials once audio flows. Between users, audio starts with the answer.
    if (call.kind === 'pstn' || this.getState()?.phase === 'answered') this.connectAudio();
  }

  private handleMicrophoneDenial(): void {
    if (this.getState()?.record?.status === 'connected') this.closeSession('cancelled');
    else this.updateState({ phase: 'incoming', isMicrophoneDenied: true });
  }

  /** Resolves to false if access is denied, or if the call ended during the permission prompt. */
  private async openAudioSession(): Promise<boolean> {
    const audioSession = await getAdapters().callMedia.openAudioSession();
    if (!audioSession || this.isClosed) {
      audioSession?.close();
      return false;
    }
    this.audioSession = audioSession;
    if (this.getState()?.isMuted) audioSession.setMuted(true);
    if (this.getState()?.isSpeakerOn) audioSession.setSpeakerOn(true);
    return true;
  }

  private connectAudio(): void {
    if (this.isClosed || this.connection || !this.audioSession || !this.iceConfiguration) return;
    this.connection = new AudioConnection(
      this.audioSession.createPeerConnection(this.iceConfiguration),
      {
        isCaller: this.direction === 'outgoing',
        sendSignal: (signal) => emitEvent('call:signal', { ...signal, callId: this.callId }),
        onConnectedChange: (isConnected) =>
          this.updateState({ audioState: isConnected ? 'connected' : 'reconnecting' }),
        onTimeout: () => this.endCall(true),
      },
    );
    if (this.bufferedSignal) this.connection.receiveSignal(this.bufferedSignal);
  }

  private closeSession(outcome: CallOutcome, error?: unknown): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.answerTimer);
    getAdapters().callMedia.setRingtonePlaying(false);
    this.connection?.close();
    this.audioSession?.close();

    if (this.shouldShowOutcome(outcome)) this.updateState({ outcome, error });
    else dismissCall(this.callId);
    this.onClose();
  }

  private shouldShowOutcome(outcome: CallOutcome): boolean {
    const state = this.getState();
    if (outcome === 'cancelled' || state?.phase === 'incoming') return false;
    // The normal end of a free call does not interrupt another screen.
    return !(state?.isMinimized && outcome === 'completed' && this.target.kind === 'app');
  }

  private getState(): ActiveCall | undefined {
    const { activeCall } = useCallStore.getState();
    return activeCall?.id === this.callId ? activeCall : undefined;
  }

  private updateState(change: Partial<ActiveCall>): void {
    updateActiveCall(this.callId, change);
  }
}
