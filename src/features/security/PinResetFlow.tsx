import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '@/components/NewPinPad';
import { sendAuthorizedRequest } from '@/features/payments';
import { callApi, hasErrorCode, type Profile } from '@/services/api';
import { runPinChange, unlockDeviceKey } from '@/services/session';
import { playErrorHaptic } from '@/utils/haptics';

import { RecoveryCodeStep } from './RecoveryCodeStep';
import { ResetMethodStep } from './ResetMethodStep';
import { ResetStepScreen } from './ResetStepScreen';
import { StaffResetStep } from './StaffResetStep';

export type PinResetResult = { profile: Profile; pin: string; hasUsedRecoveryCode: boolean };

type Props = {
  /** The token of a pending sign-in. A signed-in device omits it. */
  accessToken?: string;
  onReset: (result: PinResetResult) => Promise<void> | void;
  onCodeExpired: () => void;
  onExit: () => void;
};

/** Takes a new PIN and the second factor, on a device that has verified a one-time code. */
export function PinResetFlow({ accessToken, onReset, onCodeExpired, onExit }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'newPin' | 'method' | 'recoveryCode' | 'staff'>('newPin');
  const [newPin, setNewPin] = useState('');

  function handleError(error: unknown) {
    playErrorHaptic();
    if (hasErrorCode(error, 'reset_code_required', 'unauthenticated')) onCodeExpired();
  }

  const fingerprintReset = useMutation({
    mutationFn: async () => {
      const secretKey = await unlockDeviceKey(t('pinReset.title'));
      if (!secretKey) return;
      const profile = await runPinChange(newPin, () =>
        sendAuthorizedRequest(
          (api, header) =>
            api.POST('/pin-reset/device-key', { params: { header }, body: { newPin } }),
          randomUUID(),
          { secretKey },
        ),
      );
      await onReset({ profile, pin: newPin, hasUsedRecoveryCode: false });
    },
    onError: handleError,
  });
  const recoveryCodeReset = useMutation({
    mutationFn: async (recoveryCode: string) => {
      const body = { recoveryCode, newPin };
      const sendRequest = () =>
        callApi((api) => api.POST('/pin-reset/recovery-code', { body }), { accessToken });
      const profile = await (accessToken ? sendRequest() : runPinChange(newPin, sendRequest));
      await onReset({ profile, pin: newPin, hasUsedRecoveryCode: true });
    },
    onError: handleError,
  });
  const staffRequest = useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/pin-reset/requests', { body: { newPin } }), { accessToken }),
    onError: handleError,
  });

  const showMethods = () => setStep('method');
  switch (step) {
    case 'newPin':
      return (
        <ResetStepScreen onBack={onExit}>
          <NewPinPad
            title={t('security.changePin.newTitle')}
            onComplete={(pin) => {
              setNewPin(pin);
              showMethods();
            }}
          />
        </ResetStepScreen>
      );
    case 'method':
      return (
        <ResetMethodStep
          fingerprintReset={fingerprintReset}
          onSelect={setStep}
          onBack={() => setStep('newPin')}
        />
      );
    case 'recoveryCode':
      return <RecoveryCodeStep submission={recoveryCodeReset} onBack={showMethods} />;
    case 'staff':
      return <StaffResetStep request={staffRequest} onBack={showMethods} onDone={onExit} />;
  }
}
