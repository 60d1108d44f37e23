import { useMutation } from '@tanstack/react-query';
import FingerprintPatternIcon from 'lucide-react-native/icons/fingerprint-pattern';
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
import { useCountdown } from '@/hooks/useCountdown';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { enableBiometrics, unlockDeviceKey } from '@/services/session';
import { type Credentials, unlockSession } from '@/store/sessionStore';
import { playErrorHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

import { getRemainingAttemptCount, isInFinalAttempts, unlockWithPin } from './unlockWithPin';

export function LockScreen({ credentials }: { credentials: Credentials }) {
  const { t } = useTranslation();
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
      if (!(await unlockWithPin(pin, Date.now()))) return playErrorHaptic();
      if (biometricStatus === 'invalidated') {
        await enableBiometrics(pin, t('onboarding.fingerprint.title'));
      }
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
  const title = t('lock.title', { name: getFirstName(displayName) });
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
        <EmptyView icon={FingerprintPatternIcon} title={title} message={t('lock.touchSensor')} />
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
        message={t(
          biometricStatus === 'invalidated' ? 'lock.fingerprintsChanged' : 'common.enterPin',
        )}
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
