import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { replaceDeviceKey } from '@/services/session';
import { showToast } from '@/store/toastStore';

import { PinResetFlow, type PinResetResult } from './PinResetFlow';
import { invalidateSecurityQueries } from './queries';
import { RecoveryCodeOffer } from './RecoveryCodeOffer';
import { ResetCodeStep } from './ResetCodeStep';

type Props = { onComplete: () => void; onExit: () => void };
type Step = { name: 'code' } | { name: 'reset' } | { name: 'recoveryOffer'; pin: string };

/** Resets the PIN on a signed-in device. It uses no routes, so it also runs on the lock screen. */
export function ForgotPinFlow({ onComplete, onExit }: Props) {
  const { t } = useTranslation();
  const { formatError, formatErrorCode } = useFormatter();
  const [step, setStep] = useState<Step>({ name: 'code' });

  function restartFlow() {
    showToast(formatErrorCode('reset_code_required'));
    setStep({ name: 'code' });
  }

  async function finishReset({ pin, hasUsedRecoveryCode }: PinResetResult) {
    showToast(t('security.changePin.done'));
    await replaceDeviceKey(pin).catch((error: unknown) => showToast(formatError(error)));
    void invalidateSecurityQueries();
    if (hasUsedRecoveryCode) setStep({ name: 'recoveryOffer', pin });
    else onComplete();
  }

  switch (step.name) {
    case 'code':
      return <ResetCodeStep onVerified={() => setStep({ name: 'reset' })} onBack={onExit} />;
    case 'reset':
      return <PinResetFlow onReset={finishReset} onCodeExpired={restartFlow} onExit={onExit} />;
    case 'recoveryOffer':
      return <RecoveryCodeOffer pin={step.pin} onDone={onComplete} />;
  }
}
