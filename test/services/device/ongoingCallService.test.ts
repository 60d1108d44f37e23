import { AppRegistry } from 'react-native';

import { startOngoingCallService } from '@/services/device/ongoingCallService';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
}));

/** Starts the task as the Android service does, and reports its state after one event loop turn. */
function getTaskState(): Promise<unknown> {
  const [[, provideTask] = []] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls;
  return Promise.race([
    provideTask?.()({}).then(() => 'finished'),
    new Promise((resolve) => setImmediate(resolve, 'running')),
  ]);
}

test('the headless task finishes when the service is stopped', async () => {
  const stopService = startOngoingCallService();

  stopService();

  expect(await getTaskState()).toBe('finished');
});

test('the headless task keeps running during a call', async () => {
  startOngoingCallService();

  expect(await getTaskState()).toBe('running');
});
