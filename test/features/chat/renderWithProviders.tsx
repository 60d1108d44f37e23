import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ProfileContext } from '@/hooks/useProfile';
import { queryClient } from '@/services/queryClient';

import { profile } from '../../support/fixtures';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <QueryClientProvider client={queryClient}>
        <ProfileContext value={profile}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ProfileContext>
      </QueryClientProvider>
    </SafeAreaInsetsContext>
  );
}

/** Lets pending effects, layout passes and animations finish. Requires fake timers. */
export function flushUpdates(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function renderWithProviders(element: ReactElement): Promise<void> {
  render(element, { wrapper: Providers });
  await flushUpdates();
}

/** Presses the last button named `name`, which is the one in an open sheet. */
export async function pressButton(name: string): Promise<void> {
  const [button] = screen.getAllByRole('button', { name }).slice(-1);
  if (button) fireEvent.press(button);
  await flushUpdates();
}
