import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';

import { useMerchantLookup } from './checkout';
import { formatMerchantCode, MERCHANT_CODE_LENGTH, normalizeMerchantCode } from './merchantCode';

export function MerchantCodeScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { lookUpMerchant, clearError, error, isPending } = useMerchantLookup();
  const [code, setCode] = useState('');
  const isComplete = code.length === MERCHANT_CODE_LENGTH;

  function changeCode(text: string) {
    clearError();
    setCode(normalizeMerchantCode(text));
  }

  function submitCode() {
    if (isComplete) lookUpMerchant({ code });
  }

  return (
    <PaymentScreen
      header={<ScreenHeader title={t('pay.storeTitle')} />}
      footer={
        <Button
          label={t(isComplete ? 'common.continue' : 'pay.codeIncomplete')}
          isDisabled={!isComplete}
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <Card>
        <TextField
          autoFocus
          icon={StoreIcon}
          label={t('pay.code')}
          hint={t('pay.codeHint')}
          placeholder="0000 0000"
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
          value={formatMerchantCode(code)}
          errorMessage={error ? formatError(error) : undefined}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
        />
      </Card>
    </PaymentScreen>
  );
}
