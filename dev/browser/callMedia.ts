import type { AudioSession, CallMedia, PeerConnection } from '@/services/adapters/calls';

import { createFakeAudioSession, fakeCallMedia } from '../fakes/callMedia';
import { fakeDevice } from '../fakes/fakeDevice';

declare global {
  interface Window {
    /** The connection of the latest call, whose statistics tests read. */
    tidewirePeerConnection?: RTCPeerConnection;
  }
}

/** The browser's microphone and WebRTC. The audio route and the tones stay fake. */
function createAudioSession(stream: MediaStream): AudioSession {
  const fakeSession = createFakeAudioSession();
  const player = Object.assign(new Audio(), { autoplay: true });
  return {
    ...fakeSession,
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      for (const track of stream.getAudioTracks()) connection.addTrack(track, stream);
      connection.ontrack = ({ track }) => (player.srcObject = new MediaStream([track]));
      window.tidewirePeerConnection = connection;
      return connection as unknown as PeerConnection;
    },
    setMuted(isMuted) {
      for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
    },
    close() {
      for (const track of stream.getAudioTracks()) track.stop();
      player.srcObject = null;
      fakeSession.close();
    },
  };
}

export const browserCallMedia: CallMedia = {
  ...fakeCallMedia,
  async openAudioSession() {
    if (!fakeDevice.isMicrophoneAllowed) return undefined;
    try {
      return createAudioSession(await navigator.mediaDevices.getUserMedia({ audio: true }));
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return undefined;
      throw error;
    }
  },
};
