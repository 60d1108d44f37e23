import { requireOptionalNativeModule } from 'expo';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, type MediaStream, RTCPeerConnection } from 'react-native-webrtc';

import { callMedia } from '@/services/device/callMedia';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

function grantMicrophone() {
  const track = { enabled: true };
  const stream = { getAudioTracks: () => [track], release: jest.fn() };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream as unknown as MediaStream);
  return { track, stream };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

test('reports a denied microphone without taking the audio route', async () => {
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue({ name: 'SecurityError' });

  await expect(callMedia.openAudioSession()).resolves.toBeUndefined();

  expect(InCallManager.start).not.toHaveBeenCalled();
});

test('rejects if the microphone fails', async () => {
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue(new Error('device busy'));

  await expect(callMedia.openAudioSession()).rejects.toThrow('device busy');
});

test('sends the microphone track', async () => {
  const { track, stream } = grantMicrophone();
  const addTrack = jest.fn();
  jest.mocked(RTCPeerConnection).mockReturnValue({ addTrack } as unknown as RTCPeerConnection);
  const session = await callMedia.openAudioSession();

  session?.createPeerConnection({ iceServers: [], iceTransportPolicy: 'relay' });

  expect(addTrack).toHaveBeenCalledWith(track, stream);
});

test('disables the microphone track on mute', async () => {
  const { track } = grantMicrophone();

  (await callMedia.openAudioSession())?.setMuted(true);

  expect(track.enabled).toBe(false);
});

test('restores the default route when the speaker is turned off', async () => {
  grantMicrophone();
  const session = await callMedia.openAudioSession();

  session?.setSpeakerOn(true);
  session?.setSpeakerOn(false);

  expect(jest.mocked(InCallManager.setForceSpeakerphoneOn).mock.calls).toEqual([[true], [null]]);
});

test('plays the ringback tone on Android only', async () => {
  grantMicrophone();

  (await callMedia.openAudioSession())?.setRingbackPlaying(true);

  expect(InCallManager.startRingback).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('releases the microphone and the audio route on close', async () => {
  const { stream } = grantMicrophone();

  (await callMedia.openAudioSession())?.close();

  expect(stream.release).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});

test('opens the session even if the foreground service is refused', async () => {
  grantMicrophone();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const startService = jest.fn().mockRejectedValue(new Error('not allowed'));
  jest.mocked(requireOptionalNativeModule).mockReturnValueOnce({ startService });

  await expect(callMedia.openAudioSession()).resolves.toBeDefined();

  expect(startService).toHaveBeenCalledWith('Call in progress');
});

test('rejects if the device has no dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler'));

  await expect(callMedia.openSystemDialler('112')).rejects.toThrow('no handler');

  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

test('asks for Bluetooth access on Android only', async () => {
  grantMicrophone();

  await callMedia.openAudioSession();

  const expectedCalls = Platform.OS === 'android' ? [['android.permission.BLUETOOTH_CONNECT']] : [];
  expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(expectedCalls);
});

test('opens the session even if Bluetooth access is denied', async () => {
  grantMicrophone();
  jest.mocked(PermissionsAndroid.request).mockResolvedValue('denied');

  expect(await callMedia.openAudioSession()).toBeDefined();
});
