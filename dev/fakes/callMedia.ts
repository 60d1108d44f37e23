import type {
  AudioSession,
  CallMedia,
  PeerConnection,
  SessionDescription,
} from '@/services/adapters/calls';

import { fakeDevice } from './fakeDevice';

/** A connection that carries no audio. A test moves it with `setConnectionState`. */
export class FakePeerConnection implements PeerConnection {
  static latest: FakePeerConnection | undefined;

  connectionState = 'new';
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;
  onconnectionstatechange: PeerConnection['onconnectionstatechange'] = null;
  onicecandidate: PeerConnection['onicecandidate'] = null;

  createOffer = async ({ iceRestart }: { iceRestart: boolean }) =>
    ({ type: 'offer', sdp: iceRestart ? 'restart offer' : 'offer' }) as const;
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' }) as const;
  setConfiguration = () => undefined;

  async setLocalDescription(description: SessionDescription) {
    this.localDescription = description;
    this.onicecandidate?.({ candidate: null });
  }

  async setRemoteDescription(description: SessionDescription) {
    this.remoteDescription = description;
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.onconnectionstatechange?.();
  }

  close() {
    this.connectionState = 'closed';
  }
}

export function createFakeAudioSession(): AudioSession {
  const { callAudio } = fakeDevice;
  callAudio.isMicrophoneOpen = true;
  return {
    createPeerConnection: () => (FakePeerConnection.latest = new FakePeerConnection()),
    setMuted: (isMuted) => void (callAudio.isMuted = isMuted),
    setSpeakerOn: (isSpeakerOn) => void (callAudio.isSpeakerOn = isSpeakerOn),
    setRingbackPlaying: (isPlaying) => void (callAudio.isRingbackPlaying = isPlaying),
    close: () =>
      void Object.assign(callAudio, { isMicrophoneOpen: false, isRingbackPlaying: false }),
  };
}

export const fakeCallMedia: CallMedia = {
  openAudioSession: async () =>
    fakeDevice.isMicrophoneAllowed ? createFakeAudioSession() : undefined,
  setRingtonePlaying: (isPlaying) => void (fakeDevice.callAudio.isRingtonePlaying = isPlaying),
  openSystemDialler: async (digits) => void fakeDevice.systemDiallerNumbers.push(digits),
};
