import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';

import { useLinkWalletMutation } from './queries';

const WALLET_ID_PATTERN = /^[A-Za-z0-9@._+-]{4,80}$/;

export function ExternalWalletScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const linking = useLinkWalletMutation();

  function submitWalletId() {
    const walletId = text.replace(/\s/g, '');
    if (linking.isPending) return;
    if (!WALLET_ID_PATTERN.test(walletId)) return setErrorMessage(t('methods.walletIdInvalid'));
    linking.mutate(walletId, {
      onSuccess: ({ status }) => {
        if (status === 'pending') showToast(t('methods.walletRequested'));
        navigateBack();
      },
      onError: (error) => setErrorMessage(formatError(error)),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('methods.linkWallet')} />}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={linking.isPending}
          onPress={submitWalletId}
        />
      }
    >
      <Text color="textMuted">{t('methods.linkWalletMessage')}</Text>
      <TextField
        label={t('methods.walletId')}
        hint={t('methods.walletIdHint')}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        errorMessage={errorMessage}
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitWalletId}
      />
    </Screen>
  );
}
