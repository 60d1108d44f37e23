import { Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, type MediaStream, RTCPeerConnection } from 'react-native-webrtc';

import type { AudioSession, CallMedia, PeerConnection } from '../adapters/calls';
import { startOngoingCallService } from './ongoingCallService';

const ANDROID_12_API_LEVEL = 31;
const MAX_RING_SECONDS = 60;
/** InCallManager plays a pattern once, so it alternates pause and pulse for the whole ring time. */
const VIBRATION_PATTERN_MS = Array<number>(MAX_RING_SECONDS).fill(1000);

/** react-native-webrtc rejects with a MediaStreamError, which does not extend Error. */
function isPermissionDenial(error: unknown): boolean {
  return (error as { name?: string } | undefined)?.name === 'SecurityError';
}

/** From Android 12, InCallManager ignores Bluetooth headsets without this. A denial is harmless. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT').catch((error: unknown) =>
    console.warn('BLUETOOTH_CONNECT request failed', error),
  );
}

function createAudioSession(stream: MediaStream): AudioSession {
  InCallManager.start({ media: 'audio' });
  const stopOngoingCallService = startOngoingCallService();
  return {
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      for (const track of stream.getAudioTracks()) connection.addTrack(track, stream);
      // The library types `onicecandidate` with a plain event, but passes an RTCIceCandidateEvent.
      return connection as unknown as PeerConnection;
    },
    setMuted(isMuted) {
      for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
    },
    setSpeakerOn(isSpeakerOn) {
      // `false` would force the earpiece over a headset. The documented `null` restores the default.
      InCallManager.setForceSpeakerphoneOn((isSpeakerOn || null) as boolean);
    },
    setRingbackPlaying(isPlaying) {
      // iOS has no tone generator, and the library would play a ringtone into the earpiece.
      if (Platform.OS === 'ios') return;
      if (isPlaying) InCallManager.startRingback('_DTMF_');
      else InCallManager.stopRingback();
    },
    close() {
      stream.release();
      InCallManager.stop();
      stopOngoingCallService();
    },
  };
}

export const callMedia: CallMedia = {
  async openAudioSession() {
    try {
      const stream = await mediaDevices.getUserMedia({ audio: true });
      await requestBluetoothPermission();
      return createAudioSession(stream);
    } catch (error) {
      if (isPermissionDenial(error)) return undefined;
      throw error;
    }
  },
  setRingtonePlaying(isPlaying) {
    if (!isPlaying) return InCallManager.stopRingtone();
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', MAX_RING_SECONDS);
  },
  async openSystemDialler(digits) {
    await Linking.openURL(`tel:${digits}`);
  },
};
