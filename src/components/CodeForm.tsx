import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '@/hooks/useCountdown';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { playErrorHaptic } from '@/utils/haptics';

import { ErrorBanner } from './Banner';
import { CodeField } from './CodeField';
import { Spinner } from './Spinner';
import { StepHeading } from './StepHeading';
import { TextButton } from './TextButton';

type Props = {
  destination: string;
  resendAtMs: number;
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
};

/** Takes a one-time code, submits it when complete, and offers a new one after a countdown. */
export function CodeForm({ destination, resendAtMs, verifyCode, resendCode }: Props) {
  const { t } = useTranslation();
  const { formatError, formatDuration } = useFormatter();
  const remainingSeconds = useCountdown(resendAtMs);
  const [attemptIndex, setAttemptIndex] = useState(0);

  const verification = useMutation({
    mutationFn: verifyCode,
    onError: () => {
      playErrorHaptic();
      setAttemptIndex(attemptIndex + 1);
    },
  });
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess: () => {
      verification.reset();
      showToast(t('onboarding.code.resent'));
    },
  });

  return (
    <>
      <StepHeading
        title={t('onboarding.code.title')}
        message={t('onboarding.code.sentTo', { destination })}
      />
      <CodeField
        key={attemptIndex}
        onComplete={(code) => verification.mutate(code)}
        isDisabled={verification.isPending}
        errorMessage={verification.error ? formatError(verification.error) : undefined}
      />
      <ErrorBanner error={resend.error} />
      {verification.isPending || resend.isPending ? (
        <Spinner />
      ) : (
        <TextButton
          isDisabled={remainingSeconds > 0}
          onPress={() => resend.mutate()}
          label={
            remainingSeconds > 0
              ? t('onboarding.code.resendIn', { duration: formatDuration(remainingSeconds) })
              : t('onboarding.code.resend')
          }
        />
      )}
    </>
  );
}
