import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { playErrorHaptic } from '@/utils/haptics';
import { isWeakPin } from '@/utils/pin';

import { PinPad } from './PinPad';
import { PinPrompt } from './PinPrompt';

type Props = {
  /** The heading of the first entry. */
  title: string;
  onComplete: (pin: string) => void;
  errorMessage?: string;
  isLoading?: boolean;
};

/** Asks for a new PIN twice, and refuses a weak one. It fills a screen's content. */
export function NewPinPad({ title, onComplete, errorMessage, isLoading }: Props) {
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

  const isRepeating = firstPin !== undefined || isLoading;
  return (
    <>
      <PinPrompt
        title={isRepeating ? t('onboarding.pin.repeatTitle') : title}
        message={t(isRepeating ? 'onboarding.pin.repeatMessage' : 'onboarding.pin.createMessage')}
      />
      <PinPad
        onComplete={handlePin}
        errorMessage={isRepeating ? undefined : (validationMessage ?? errorMessage)}
        isLoading={isLoading}
      />
    </>
  );
}
