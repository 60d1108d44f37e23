import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountKeypad } from '@/components/AmountKeypad';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAddCardMutation } from '@/features/methods';
import { PaymentScreen } from '@/features/payments';

import { BeneficiaryStep } from './BeneficiaryStep';
import { FundingAmountCard } from './FundingAmountCard';
import { FundingOptionSheet } from './FundingOptionSheet';
import { FundingReviewSheet } from './FundingReviewSheet';
import { FundingSelectors } from './FundingSelectors';
import { FundingSubmitButton } from './FundingSubmitButton';
import { type FundingFormOptions, useFundingForm } from './useFundingForm';

type Props = FundingFormOptions & { header: ReactNode; onChangeCountry: () => void };

export function FundingFlow({ header, onChangeCountry, ...formOptions }: Props) {
  const { t } = useTranslation();
  const form = useFundingForm(formOptions);
  const [step, setStep] = useState<'amount' | 'option' | 'beneficiary' | 'review'>('amount');
  const cardSetup = useAddCardMutation((card) => form.selectOption(card.id));
  const showAmountStep = () => setStep('amount');
  const needsBeneficiary = form.direction === 'cashout' && !form.option?.method;

  function renderMainButton() {
    if (form.option) {
      return (
        <FundingSubmitButton
          form={form}
          onPress={() => setStep(needsBeneficiary ? 'beneficiary' : 'review')}
        />
      );
    }
    return form.channels.includes('card') ? (
      <Button
        label={t('methods.addCard')}
        isLoading={cardSetup.isPending}
        onPress={cardSetup.mutate}
      />
    ) : (
      <Button label={t('funding.chooseMethod')} onPress={() => setStep('option')} />
    );
  }

  if (step === 'beneficiary') return <BeneficiaryStep form={form} onBack={showAmountStep} />;
  return (
    <>
      <PaymentScreen
        header={header}
        footer={
          <>
            <AmountKeypad input={form.amountInput} />
            {renderMainButton()}
          </>
        }
      >
        <ErrorBanner error={cardSetup.error} />
        <FundingSelectors
          form={form}
          onChangeCountry={onChangeCountry}
          onChangeOption={() => setStep('option')}
        />
        <FundingAmountCard form={form} />
      </PaymentScreen>
      <FundingOptionSheet
        form={form}
        isOpen={step === 'option'}
        onClose={showAmountStep}
        onAddCard={cardSetup.mutate}
      />
      <FundingReviewSheet form={form} isOpen={step === 'review'} onClose={showAmountStep} />
    </>
  );
}
