import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '@/services/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const PROBE_URL = 'http://127.0.0.1:1/health/live';

test('probes our own server', () => {
  connectivity.watchReachability(PROBE_URL, jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: PROBE_URL,
    useNativeReachability: false,
  });
});

test('keeps the last state while a probe is in flight', () => {
  const onChange = jest.fn();
  connectivity.watchReachability(PROBE_URL, onChange);
  const emitState = (NetInfo.addEventListener as jest.Mock).mock.lastCall[0];

  emitState({ isInternetReachable: false });
  emitState({ isInternetReachable: null });

  expect(onChange.mock.calls).toEqual([[false]]);
});
