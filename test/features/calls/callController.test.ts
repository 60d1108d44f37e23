import {
  getCallSession,
  startCall,
  startCallSignalling,
} from '@/features/calls/session/callController';

import { FakePeerConnection } from '../../../dev/fakes/callMedia';
import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import {
  connectFakeServer,
  createCall,
  flushPromises,
  getActiveCall,
  iceConfiguration,
  leo,
} from './callFixtures';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

let server: ReturnType<typeof connectFakeServer>;
let stopSignalling: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  FakePeerConnection.latest = undefined;
  server = connectFakeServer();
  stopSignalling = startCallSignalling();
});

afterEach(() => {
  stopSignalling();
  server.disconnect();
  jest.useRealTimers();
});

const callLeo = () => startCall({ kind: 'app', peer: leo, chatId: 'chat-id' });
const createIncomingCall = (status: 'calling' | 'connected' = 'calling') =>
  createCall({ direction: 'incoming', status });

async function startInvitedCall() {
  callLeo();
  await server.acknowledgeEvent('call:invite', { data: { call: createCall(), iceConfiguration } });
}

async function startConnectedCall() {
  await startInvitedCall();
  await server.sendEvent('call:accept', createCall({ status: 'connected' }));
  FakePeerConnection.latest?.setConnectionState('connected');
}

async function startAnswering() {
  await server.sendEvent('call:invite', createIncomingCall());
  void getCallSession()?.acceptCall();
  await flushPromises();
}

describe('outgoing call', () => {
  test('sends its offer only after the answer', async () => {
    await startInvitedCall();
    expect(server.listPayloads('call:signal')).toEqual([]);

    await server.sendEvent('call:accept', createCall({ status: 'connected' }));

    expect(server.listPayloads('call:signal')).toMatchObject([
      { negotiationIndex: 0, sdp: 'offer' },
    ]);
  });

  test('sends no invitation without microphone access', async () => {
    fakeDevice.isMicrophoneAllowed = false;

    callLeo();
    await flushPromises();

    expect(getActiveCall()?.outcome).toBe('microphone_denied');
    expect(server.listPayloads('call:invite')).toEqual([]);
  });

  test('releases a microphone that opens after the hang-up', async () => {
    callLeo();

    getCallSession()?.endCall();
    await flushPromises();

    expect(fakeDevice.callAudio.isMicrophoneOpen).toBe(false);
    expect(server.listPayloads('call:invite')).toEqual([]);
  });

  test('starts once on a double tap', async () => {
    callLeo();
    callLeo();
    await flushPromises();

    expect(server.listPayloads('call:invite')).toHaveLength(1);
  });

  test('shows the error of a rejected invitation', async () => {
    callLeo();

    await server.acknowledgeEvent('call:invite', {
      problem: { code: 'rate_limited', status: 429 },
    });

    expect(getActiveCall()).toMatchObject({ outcome: 'failed', error: { code: 'rate_limited' } });
    expect(fakeDevice.callAudio.isMicrophoneOpen).toBe(false);
  });

  test('ignores a ringing event that arrives after the answer', async () => {
    await startConnectedCall();

    await server.sendEvent('call:update', createCall({ status: 'ringing' }));

    expect(getActiveCall()?.phase).toBe('answered');
    expect(fakeDevice.callAudio.isRingbackPlaying).toBe(false);
  });

  test('ends at sign-out', async () => {
    await startConnectedCall();

    stopSignalling();

    expect(FakePeerConnection.latest?.connectionState).toBe('closed');
    expect(fakeDevice.callAudio.isMicrophoneOpen).toBe(false);
  });
});

describe('interrupted audio', () => {
  beforeEach(async () => {
    await startConnectedCall();
    FakePeerConnection.latest?.setConnectionState('disconnected');
  });

  test('restarts ICE and ignores the answer to an earlier offer', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    await server.sendEvent('call:signal', {
      callId: getActiveCall()?.id,
      negotiationIndex: 0,
      sdp: 'answer',
    });

    expect(getActiveCall()?.audioState).toBe('reconnecting');
    expect(server.listPayloads('call:signal').at(-1)).toMatchObject({
      negotiationIndex: 1,
      sdp: 'restart offer',
    });
    expect(FakePeerConnection.latest?.remoteDescription).toBeNull();
  });

  test('continues once it has recovered', async () => {
    await jest.advanceTimersByTimeAsync(29_000);

    FakePeerConnection.latest?.setConnectionState('connected');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(getActiveCall()?.audioState).toBe('connected');
    expect(getActiveCall()?.outcome).toBeUndefined();
  });

  test('ends the call after 30 s', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getActiveCall()?.outcome).toBe('connection_lost');
    expect(server.listPayloads('call:end')).toMatchObject([{ isConnectionLost: true }]);
  });
});

describe('incoming call', () => {
  test('stops ringing without declining when another device answers', async () => {
    await server.sendEvent('call:invite', createIncomingCall());
    expect(fakeDevice.callAudio.isRingtonePlaying).toBe(true);

    await server.sendEvent('call:accept', createIncomingCall('connected'));

    expect(fakeDevice.callAudio.isRingtonePlaying).toBe(false);
    expect(getActiveCall()).toBeUndefined();
    expect(server.listPayloads('call:end')).toEqual([]);
  });

  test('closes when another device answers first', async () => {
    await startAnswering();

    await server.sendEvent('call:accept', createIncomingCall('connected'));
    await server.acknowledgeEvent('call:accept', {
      problem: { code: 'call_not_ringing', status: 409 },
    });

    expect(getActiveCall()).toBeUndefined();
    expect(fakeDevice.callAudio.isMicrophoneOpen).toBe(false);
  });

  test('answers an offer that precedes the acknowledgement', async () => {
    await startAnswering();

    await server.sendEvent('call:signal', { callId: 'call-id', negotiationIndex: 0, sdp: 'offer' });
    await server.acknowledgeEvent('call:accept', {
      data: { call: createIncomingCall('connected'), iceConfiguration },
    });

    expect(server.listPayloads('call:signal')).toEqual([
      { callId: 'call-id', negotiationIndex: 0, sdp: 'answer' },
    ]);
  });

  test('stays incoming when the microphone is denied', async () => {
    fakeDevice.isMicrophoneAllowed = false;

    await startAnswering();

    expect(getActiveCall()).toMatchObject({ phase: 'incoming', isMicrophoneDenied: true });
    expect(server.listPayloads('call:accept')).toEqual([]);
  });

  test('rings for an invitation that was sent while disconnected', async () => {
    server.reportConnect();

    await server.acknowledgeEvent('call:sync', { data: { incomingCall: createIncomingCall() } });

    expect(server.listPayloads('call:ring')).toEqual([{ callId: 'call-id' }]);
  });

  test('stops ringing if no end arrives', async () => {
    await server.sendEvent('call:invite', createIncomingCall());

    await jest.advanceTimersByTimeAsync(55_000);

    expect(getActiveCall()).toBeUndefined();
    expect(fakeDevice.callAudio.isRingtonePlaying).toBe(false);
  });
});
