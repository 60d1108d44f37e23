import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useFormatter } from '@/hooks/useFormatter';

afterEach(() => jest.useRealTimers());

test('a relative day changes when the app returns on the next day', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 22) });
  const { result } = renderHook(() => useFormatter().formatDay('2027-01-09'));
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date(2027, 0, 9, 7));

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('Today');
});
