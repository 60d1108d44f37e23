import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PinPad } from '@/components/PinPad';
import { PinPrompt } from '@/components/PinPrompt';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { TextButton } from '@/components/TextButton';
import { ForgotPinFlow } from '@/features/security';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { useCountdown } from '@/hooks/useCountdown';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { unlockDeviceKey } from '@/services/session';
import { type Credentials, unlockSession } from '@/store/sessionStore';
import { playErrorHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

import { getRemainingAttemptCount, isInFinalAttempts, unlockWithPin } from './unlockWithPin';

// A longer name would wrap in the middle of the word.
const MAX_TITLE_NAME_LENGTH = 16;

export function LockScreen({ credentials }: { credentials: Credentials }) {
  const { t } = useTranslation();
  const { context, icon: biometricIcon } = useBiometricMethod();
  const { formatErrorCode } = useFormatter();
  const { displayName } = useProfile();
  const { biometricStatus, failedPinCount, pinLockedUntilMs } = credentials;
  const retryAfterSeconds = useCountdown(pinLockedUntilMs);
  const [isScanning, setIsScanning] = useState(biometricStatus === 'enabled');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const [isResettingPin, setIsResettingPin] = useState(false);

  const { mutate: scanFingerprint } = useMutation({
    mutationFn: () => unlockDeviceKey(t('lock.prompt')),
    onSettled: (secretKey) => (secretKey ? unlockSession() : setIsScanning(false)),
  });
  useEffect(() => {
    if (isScanning) scanFingerprint();
  }, [isScanning, scanFingerprint]);

  const pinCheck = useMutation({
    mutationFn: async (pin: string) => {
      if (!(await unlockWithPin(pin, Date.now()))) playErrorHaptic();
    },
  });

  function getErrorMessage(): string | undefined {
    if (retryAfterSeconds > 0) return formatErrorCode('pin_locked', { retryAfterSeconds });
    if (pinCheck.isError) return formatErrorCode('internal_error');
    const remainingAttemptCount = getRemainingAttemptCount(failedPinCount);
    if (isInFinalAttempts(failedPinCount))
      return t('lock.finalAttempts', { count: remainingAttemptCount });
    return pinCheck.isSuccess
      ? formatErrorCode('pin_incorrect', { remainingAttemptCount })
      : undefined;
  }

  if (isResettingPin) {
    return <ForgotPinFlow onComplete={unlockSession} onExit={() => setIsResettingPin(false)} />;
  }
  const name = getFirstName(displayName);
  const title =
    name.length > MAX_TITLE_NAME_LENGTH ? t('lock.titleWithoutName') : t('lock.title', { name });
  if (isScanning) {
    return (
      <Screen
        footer={
          <Button
            variant="secondary"
            label={t('lock.usePin')}
            onPress={() => setIsScanning(false)}
          />
        }
      >
        <EmptyView
          icon={biometricIcon}
          title={title}
          message={t('lock.biometricUnlock', { context })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <View style={styles.actions}>
          <TextButton label={t('pinReset.forgot')} onPress={() => setIsResettingPin(true)} />
          <TextButton label={t('settings.signOut')} onPress={() => setIsSignOutOpen(true)} />
        </View>
      }
    >
      <PinPrompt
        title={title}
        message={
          biometricStatus === 'invalidated'
            ? t('lock.fingerprintsChanged', { context })
            : t('common.enterPin')
        }
      />
      <PinPad
        onComplete={(pin) => pinCheck.mutate(pin)}
        errorMessage={getErrorMessage()}
        isDisabled={retryAfterSeconds > 0 || pinCheck.isPending}
        onUseBiometrics={biometricStatus === 'enabled' ? () => setIsScanning(true) : undefined}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
