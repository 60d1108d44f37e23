import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas } from '@/services/api';
import { createUserStore } from '@/store/userStores';
import { normalizeIdentifier } from '@/utils/identifiers';

import { FundingReviewSheet } from './FundingReviewSheet';
import { isValidBankField } from './bankAccount';
import type { FundingForm } from './useFundingForm';

type Beneficiary = Required<Schemas['Beneficiary']>;

const MAX_NAME_LENGTH = 60;

/** What was typed for each country and channel. It stays in memory, as it holds bank accounts. */
const useDraftStore = createUserStore<Partial<Record<string, Beneficiary>>>({});

/** Asks who collects the cash, or whose bank account receives it. */
export function BeneficiaryStep({ form, onBack }: { form: FundingForm; onBack: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { displayName } = useProfile();
  const channel = form.option?.channel === 'bank' ? 'bank' : 'cash';
  const draftKey = `${form.rule.country}.${channel}`;
  const draft = useDraftStore((drafts) => drafts[draftKey]) ?? {
    name: displayName,
    accountNumber: '',
    bankCode: '',
    ...form.recentBeneficiary,
  };
  const { control, getValues, handleSubmit } = useForm({ defaultValues: draft });
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  function leaveStep() {
    useDraftStore.setState({ [draftKey]: getValues() });
    onBack();
  }

  const openReview = () =>
    void handleSubmit((values) => {
      useDraftStore.setState({ [draftKey]: values });
      setIsReviewOpen(true);
    })();

  function renderBankField(name: 'accountNumber' | 'bankCode') {
    const format = form.rule.bankAccountFormat[name];
    if (channel !== 'bank' || !format) return null;
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`funding.bankFields.${format.kind}`)}
        validate={(text) =>
          isValidBankField(format, text)
            ? undefined
            : t(`funding.bankFieldErrors.${format.kind}`, { country: form.rule.country })
        }
        inputMode={format.pattern.includes('A-Z') ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    );
  }

  return (
    <>
      <PaymentScreen
        header={
          <ScreenHeader title={t(`funding.cashout.channels.${channel}`)} onBack={leaveStep} />
        }
        footer={<Button label={t('payments.review')} onPress={openReview} />}
      >
        <Text role="heading" variant="heading">
          {t(`funding.beneficiary.${channel}.title`, { amount: formatMoney(form.amount) })}
        </Text>
        <FormTextField
          control={control}
          name="name"
          label={t(`funding.beneficiary.${channel}.name`)}
          hint={t(`funding.beneficiary.${channel}.hint`)}
          validate={(text) => (text.trim() ? undefined : t('funding.beneficiary.nameRequired'))}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          selectTextOnFocus
        />
        {renderBankField('accountNumber')}
        {renderBankField('bankCode')}
      </PaymentScreen>
      <FundingReviewSheet
        form={form}
        beneficiary={{
          name: draft.name.trim(),
          accountNumber: normalizeIdentifier(draft.accountNumber),
          bankCode: normalizeIdentifier(draft.bankCode),
        }}
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
      />
    </>
  );
}
