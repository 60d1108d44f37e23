import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { playErrorHaptic } from '@/utils/haptics';
import { isWeakPin } from '@/utils/pin';

import { PinPad } from './PinPad';
import { PinPrompt } from './PinPrompt';

type Props = { onComplete: (pin: string) => void; errorMessage?: string; isLoading?: boolean };

/** Asks for a new PIN twice, and refuses a weak one. It fills a screen's content. */
export function NewPinPad({ onComplete, errorMessage, isLoading }: Props) {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const [firstPin, setFirstPin] = useState<string>();
  const [validationMessage, setValidationMessage] = useState<string>();

  function rejectPin(message: string) {
    playErrorHaptic();
    setValidationMessage(message);
  }

  function handlePin(pin: string) {
    setValidationMessage(undefined);
    setFirstPin(undefined);
    if (pin === firstPin) onComplete(pin);
    else if (firstPin) rejectPin(t('onboarding.pin.mismatch'));
    else if (isWeakPin(pin)) rejectPin(formatErrorCode('pin_too_weak'));
    else setFirstPin(pin);
  }

  const step = firstPin || isLoading ? 'repeat' : 'create';
  return (
    <>
      <PinPrompt
        title={t(`onboarding.pin.${step}Title`)}
        message={t(`onboarding.pin.${step}Message`)}
      />
      <PinPad
        onComplete={handlePin}
        errorMessage={validationMessage ?? errorMessage}
        isLoading={isLoading}
      />
    </>
  );
}
