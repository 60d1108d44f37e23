import type {
  IceConfiguration,
  PeerConnection,
  SessionDescription,
} from '@/services/adapters/calls';
import type { Schemas } from '@/services/api';

const GATHERING_TIMEOUT_MS = 4000;
/** A relay candidate always connects, so slower ones get only this much more time. */
const RELAY_GATHERING_TIMEOUT_MS = 250;
const OFFER_RETRY_DELAY_MS = 8000;
/** ICE often recovers from a short interruption without a restart. */
const RESTART_DELAY_MS = 2000;
const CONNECT_TIMEOUT_MS = 30_000;

type Timer = ReturnType<typeof setTimeout>;
export type Signal = Omit<Schemas['CallSignal'], 'callId'>;

type Options = {
  /** The caller makes every offer, so that two offers never cross. */
  isCaller: boolean;
  sendSignal: (signal: Signal) => void;
  onConnectedChange: (isConnected: boolean) => void;
  onTimeout: () => void;
};

/** Applies `description` and resolves to it with the ICE candidates included. */
async function gatherDescription(peer: PeerConnection, description: SessionDescription) {
  const timers: Timer[] = [];
  const gathered = new Promise<void>((resolve) => {
    timers.push(setTimeout(resolve, GATHERING_TIMEOUT_MS));
    peer.onicecandidate = ({ candidate }) => {
      if (!candidate) resolve();
      else if (candidate.candidate.includes(' typ relay')) {
        timers.push(setTimeout(resolve, RELAY_GATHERING_TIMEOUT_MS));
      }
    };
  });
  try {
    await peer.setLocalDescription(description);
    await gathered;
    return peer.localDescription?.sdp ?? description.sdp;
  } finally {
    for (const timer of timers) clearTimeout(timer);
  }
}

/** Connects a call's audio, and reconnects it with ICE restarts until a timeout. */
export class AudioConnection {
  private negotiationIndex = -1;
  private pendingSteps = Promise.resolve();
  private offerTimer: Timer | undefined;
  private timeoutTimer: Timer;
  private isConnected = false;
  private isClosed = false;

  constructor(
    private readonly peer: PeerConnection,
    private readonly options: Options,
  ) {
    peer.onconnectionstatechange = () => this.handleStateChange();
    this.timeoutTimer = setTimeout(options.onTimeout, CONNECT_TIMEOUT_MS);
    if (options.isCaller) this.enqueueStep(() => this.sendOffer());
  }

  receiveSignal(signal: Signal): void {
    this.enqueueStep(() =>
      this.options.isCaller ? this.applyAnswer(signal) : this.answerOffer(signal),
    );
  }

  /** Replaces the TURN credentials that the next ICE restart uses. */
  setIceConfiguration(configuration: IceConfiguration): void {
    this.enqueueStep(async () => this.peer.setConfiguration(configuration));
  }

  close(): void {
    this.isClosed = true;
    this.clearTimers();
    this.peer.onconnectionstatechange = null;
    this.peer.close();
  }

  /** A failed step needs no handling: the next offer repeats it, or the timeout ends the call. */
  private enqueueStep(runStep: () => Promise<void>): void {
    this.pendingSteps = this.pendingSteps
      .then(() => (this.isClosed ? undefined : runStep()))
      .catch((error: unknown) => console.warn('WebRTC negotiation step failed', error));
  }

  private async sendOffer(): Promise<void> {
    const negotiationIndex = ++this.negotiationIndex;
    try {
      const offer = await this.peer.createOffer({ iceRestart: negotiationIndex > 0 });
      this.options.sendSignal({ negotiationIndex, sdp: await gatherDescription(this.peer, offer) });
    } finally {
      this.scheduleOffer(OFFER_RETRY_DELAY_MS);
    }
  }

  private async applyAnswer({ negotiationIndex, sdp }: Signal): Promise<void> {
    if (negotiationIndex !== this.negotiationIndex) return;
    await this.peer.setRemoteDescription({ type: 'answer', sdp });
  }

  private async answerOffer({ negotiationIndex, sdp }: Signal): Promise<void> {
    if (negotiationIndex <= this.negotiationIndex) return;
    this.negotiationIndex = negotiationIndex;
    await this.peer.setRemoteDescription({ type: 'offer', sdp });
    const answer = await this.peer.createAnswer();
    this.options.sendSignal({ negotiationIndex, sdp: await gatherDescription(this.peer, answer) });
  }

  private scheduleOffer(delayMs: number): void {
    if (!this.options.isCaller || this.isConnected || this.isClosed) return;
    clearTimeout(this.offerTimer);
    this.offerTimer = setTimeout(() => this.enqueueStep(() => this.sendOffer()), delayMs);
  }

  private handleStateChange(): void {
    const isConnected = this.peer.connectionState === 'connected';
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.clearTimers();
    if (!isConnected) {
      this.timeoutTimer = setTimeout(this.options.onTimeout, CONNECT_TIMEOUT_MS);
      this.scheduleOffer(RESTART_DELAY_MS);
    }
    this.options.onConnectedChange(isConnected);
  }

  private clearTimers(): void {
    clearTimeout(this.offerTimer);
    clearTimeout(this.timeoutTimer);
  }
}
