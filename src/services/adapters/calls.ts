import type { Schemas } from '@/services/api';

export type IceConfiguration = Schemas['IceConfiguration'];
export type SessionDescription = { type: 'offer' | 'answer'; sdp: string };

/** The part of WebRTC's RTCPeerConnection that calls use. It plays the audio that it receives. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  onconnectionstatechange: (() => void) | null;
  onicecandidate: ((event: { candidate: { candidate: string } | null }) => void) | null;
  createOffer(options: { iceRestart: boolean }): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  setConfiguration(configuration: IceConfiguration): void;
  close(): void;
}

/** The microphone and the audio route, held for one call, also in the background. */
export interface AudioSession {
  createPeerConnection(configuration: IceConfiguration): PeerConnection;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Plays the tone that a caller hears while the other phone rings. */
  setRingbackPlaying(isPlaying: boolean): void;
  close(): void;
}

export interface CallMedia {
  /** Asks for the microphone if necessary. Resolves to undefined if access is denied. */
  openAudioSession(): Promise<AudioSession | undefined>;
  setRingtonePlaying(isPlaying: boolean): void;
  /** Hands `digits` to the phone's own dialler. Rejects on a device that has none. */
  openSystemDialler(digits: string): Promise<void>;
}
