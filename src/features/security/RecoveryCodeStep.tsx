import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useFormatter } from '@/hooks/useFormatter';

import { ResetStepScreen } from './ResetStepScreen';

const CODE_LENGTH = 16;
const MAX_INPUT_LENGTH = 64;

type Props = { submission: UseMutationResult<void, unknown, string>; onBack: () => void };

export function RecoveryCodeStep({ submission, onBack }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitCode() {
    if (submission.isPending) return;
    const code = text.replace(/[^a-z0-9]/gi, '');
    if (code.length !== CODE_LENGTH) return setErrorMessage(t('pinReset.recoveryCode.invalid'));
    submission.mutate(code, { onError: (error) => setErrorMessage(formatError(error)) });
  }

  return (
    <ResetStepScreen
      onBack={onBack}
      footer={
        <Button label={t('pinReset.title')} isLoading={submission.isPending} onPress={submitCode} />
      }
    >
      <Text role="heading" variant="screenTitle">
        {t('pinReset.recoveryCode.title')}
      </Text>
      <TextField
        label={t('security.recovery.title')}
        hint={t('pinReset.recoveryCode.hint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        value={text}
        onChangeText={(value) => {
          setText(value);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitCode}
        errorMessage={errorMessage}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ResetStepScreen>
  );
}
