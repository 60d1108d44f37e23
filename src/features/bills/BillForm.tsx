import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Flag } from '@/components/Flag';
import { FormTextField } from '@/components/FormTextField';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { CURRENCIES } from '@/config/currencies';
import { AmountDueSheet, PaymentScreen } from '@/features/payments';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { size } from '@/theme';

import { BillerFieldInput, type BillFormValues } from './BillerFieldInput';
import { type FieldValues, listFieldDetails, normalizeFieldValues } from './billerFields';
import { CATEGORY_ICONS } from './categories';
import { type Biller, MAX_NICKNAME_LENGTH, type SavedBiller } from './queries';

type Props = {
  header: ReactNode;
  biller: Biller;
  saved: SavedBiller | undefined;
  initialFieldValues: FieldValues | undefined;
  initialAmountMinor: number | undefined;
};

export function BillForm({ header, biller, saved, initialFieldValues, initialAmountMinor }: Props) {
  const { t } = useTranslation();
  const { formatCountry, formatDate, formatErrorCode, formatMoney } = useFormatter();
  const { currency, fields } = biller;
  const defaultValues = {
    fieldValues: normalizeFieldValues(fields, initialFieldValues),
    nickname: '',
  };
  const { control, handleSubmit, formState } = useForm<BillFormValues>({ defaultValues });
  const [reviewedValues, setReviewedValues] = useState(defaultValues);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const amountInput = useAmountInput(currency, initialAmountMinor);
  const amountDue = { currency, amountMinor: amountInput.amountMinor ?? 0 };
  const formatMinor = (amountMinor: number) => formatMoney({ currency, amountMinor });
  const range = { min: formatMinor(biller.minMinor), max: formatMinor(biller.maxMinor) };
  const isInRange =
    amountDue.amountMinor >= biller.minMinor && amountDue.amountMinor <= biller.maxMinor;
  const rangeMessage =
    formState.isSubmitted && !isInRange
      ? formatErrorCode('bill_amount_out_of_range', range)
      : undefined;

  const openReview = () =>
    void handleSubmit(({ fieldValues, nickname }) => {
      setReviewedValues({
        fieldValues: normalizeFieldValues(fields, fieldValues),
        nickname: nickname.trim(),
      });
      setIsReviewOpen(isInRange);
    })();

  return (
    <>
      <PaymentScreen
        header={header}
        footer={<Button label={t('payments.review')} onPress={openReview} />}
      >
        <ListGroup>
          <ListItem
            title={saved?.nickname ?? biller.name}
            subtitle={`${saved ? biller.name : t(`bills.categories.${biller.category}`)} · ${formatCountry(biller.country)}`}
            leading={<IconBadge icon={CATEGORY_ICONS[biller.category]} />}
            accessory={<Flag countryCode={biller.country} diameter={size.iconLarge} />}
          />
        </ListGroup>
        {fields.map((field) => (
          <BillerFieldInput key={field.key} control={control} field={field} />
        ))}
        <TextField
          label={t('bills.amount')}
          hint={t('bills.amountRange', range)}
          leading={
            <Text variant="button" color="textMuted">
              {CURRENCIES[currency].symbol}
            </Text>
          }
          value={amountInput.text}
          onChangeText={amountInput.setText}
          errorMessage={amountInput.errorMessage ?? rangeMessage}
          inputMode={amountInput.decimalSeparator ? 'decimal' : 'numeric'}
        />
        {!saved && (
          <FormTextField
            control={control}
            name="nickname"
            label={t('bills.optionalField', { label: t('bills.nickname') })}
            hint={t('bills.nicknameHint')}
            maxLength={MAX_NICKNAME_LENGTH}
            returnKeyType="done"
          />
        )}
        {saved?.lastPaidAt && saved.lastAmountMinor ? (
          <Text variant="detail" color="textMuted">
            {t('bills.lastPaid', {
              amount: formatMinor(saved.lastAmountMinor),
              date: formatDate(saved.lastPaidAt, 'date'),
            })}
          </Text>
        ) : null}
      </PaymentScreen>
      <AmountDueSheet
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
        title={t('bills.reviewTitle', { name: biller.name })}
        amountDue={amountDue}
        details={[
          ...listFieldDetails(fields, reviewedValues.fieldValues),
          { label: t('bills.billAmount'), value: formatMoney(amountDue) },
        ]}
        createRequest={(quoteId) => (api, header) =>
          api.POST('/bill-payments', {
            params: { header },
            body: {
              ...amountDue,
              billerId: biller.id,
              fieldValues: reviewedValues.fieldValues,
              nickname: reviewedValues.nickname || undefined,
              savedBillerId: saved?.id,
              quoteId,
            },
          })
        }
      />
    </>
  );
}
