import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSessionStore } from '@/store/sessionStore';

import { LockScreen } from './LockScreen';

/**
 * Covers the signed-in screens while the session is locked. They mount at the first unlock and
 * then stay mounted, so that a deep link or a half-filled form survives the lock.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { credentials, isLocked, hasUnlocked } = useSessionStore();
  useHardwareBack(isLocked, () => BackHandler.exitApp());

  return (
    <>
      <View aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        <BottomSheetModalProvider>{hasUnlocked && children}</BottomSheetModalProvider>
      </View>
      {isLocked && credentials && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <BottomSheetModalProvider>
            <LockScreen credentials={credentials} />
          </BottomSheetModalProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
