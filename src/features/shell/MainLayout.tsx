import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { ReminderSync } from '@/features/assistant';
import { CallHost } from '@/features/calls';
import { ChatProvider } from '@/features/chat';
import { LockGate, startAutoLock } from '@/features/lock';
import { MoneyRequestHost } from '@/features/moneyRequests';
import { NotificationHost } from '@/features/notifications';
import { resumePendingPayment } from '@/features/payments';
import { startPreferenceSync } from '@/features/settings';
import { ProfileContext, profileQuery } from '@/hooks/useProfile';
import { startRealtime } from '@/services/realtime';
import { useSessionStore } from '@/store/sessionStore';

import { chatExtensions } from './chatExtensions';

export function MainLayout() {
  const storedProfile = useSessionStore((state) => state.credentials?.profile);
  const { data: currentProfile } = useQuery({
    ...profileQuery,
    enabled: storedProfile !== undefined,
  });
  const accessToken = useSessionStore((state) => state.credentials?.token);
  useEffect(() => startAutoLock(), []);
  useEffect(() => startPreferenceSync(), []);
  useEffect(() => (accessToken ? startRealtime(accessToken) : undefined), [accessToken]);
  if (!storedProfile) return null;

  return (
    <ProfileContext value={currentProfile ?? storedProfile}>
      <ChatProvider extensions={chatExtensions}>
        <CallHost>
          <LockGate>
            <MainStack />
          </LockGate>
        </CallHost>
      </ChatProvider>
      <ReminderSync />
    </ProfileContext>
  );
}

/** Mounts at the first unlock, and stays mounted until sign-out. */
function MainStack() {
  useEffect(() => void resumePendingPayment(), []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <MoneyRequestHost />
      <NotificationHost />
    </>
  );
}
