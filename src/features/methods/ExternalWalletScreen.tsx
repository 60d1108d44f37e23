import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';

import { useLinkWalletMutation } from './queries';

const WALLET_ID_PATTERN = /^[A-Za-z0-9@._+-]{4,80}$/;

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

export function ExternalWalletScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { walletId: '' } });
  const linking = useLinkWalletMutation();

  const submitWalletId = () =>
    void handleSubmit(({ walletId }) => {
      if (linking.isPending) return;
      linking.mutate(removeSpaces(walletId), {
        onSuccess: ({ status }) => {
          if (status === 'pending') showToast(t('methods.walletRequested'));
          navigateBack();
        },
        onError: (error) => setError('walletId', { message: formatError(error) }),
      });
    })();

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
      <FormTextField
        control={control}
        name="walletId"
        label={t('methods.walletId')}
        hint={t('methods.walletIdHint')}
        validate={(text) =>
          WALLET_ID_PATTERN.test(removeSpaces(text)) ? undefined : t('methods.walletIdInvalid')
        }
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
