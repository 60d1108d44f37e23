import { AppState } from 'react-native';

import { startAutoLock } from '@/features/lock/startAutoLock';
import { useSessionStore } from '@/store/sessionStore';

import { signIn } from '../../support/fixtures';

afterEach(() => jest.useRealTimers());

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %d ms in the background, isLocked is %s', async (elapsedMs, expected) => {
  await signIn();
  jest.useFakeTimers({ now: 1_000_000 });
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  startAutoLock();
  const changeAppState = addEventListener.mock.lastCall?.[1];

  changeAppState?.('background');
  jest.setSystemTime(1_000_000 + elapsedMs);
  changeAppState?.('active');

  expect(useSessionStore.getState().isLocked).toBe(expected);
});
