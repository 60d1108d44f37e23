import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { StepHeading } from '@/components/StepHeading';
import { useFormatter } from '@/hooks/useFormatter';
import { MAX_BAR_FONT_SCALE } from '@/theme';

import { ResetStepScreen } from './ResetStepScreen';

const CODE_LENGTH = 16;
const MAX_INPUT_LENGTH = 64;

type Props = { submission: UseMutationResult<void, unknown, string>; onBack: () => void };

function removeSeparators(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '');
}

export function RecoveryCodeStep({ submission, onBack }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });

  const submitCode = () =>
    void handleSubmit(({ code }) => {
      if (submission.isPending) return;
      submission.mutate(removeSeparators(code), {
        onError: (error) => setError('code', { message: formatError(error) }),
      });
    })();

  return (
    <ResetStepScreen
      onBack={onBack}
      footer={
        <Button label={t('pinReset.title')} isLoading={submission.isPending} onPress={submitCode} />
      }
    >
      <StepHeading
        title={t('pinReset.recoveryCode.title')}
        message={t('pinReset.recoveryCode.message')}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('security.recovery.title')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        validate={(text) =>
          removeSeparators(text).length === CODE_LENGTH
            ? undefined
            : t('pinReset.recoveryCode.invalid')
        }
        onSubmitEditing={submitCode}
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ResetStepScreen>
  );
}
