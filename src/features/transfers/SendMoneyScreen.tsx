import { useLocalSearchParams } from 'expo-router';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { getCountryCurrency, parseCurrencyCode } from '@/config/currencies';
import { PaymentScreen } from '@/features/payments';
import { useRecentRecipientsQuery } from '@/features/recipients';
import { useDefaultSourceCurrency } from '@/features/wallet';
import { useProfile } from '@/hooks/useProfile';
import type { CurrencyCode, Schemas, UserSummary } from '@/services/api';
import { parseAmountMinorParam } from '@/utils/routeParams';
import { getFirstName } from '@/utils/text';

import { ConversionCard } from './ConversionCard';
import { ConversionFooter } from './ConversionFooter';
import { ConversionReviewSheet } from './ConversionReviewSheet';
import { RecipientCard } from './RecipientCard';
import { RecipientStep } from './RecipientStep';
import { type ConversionForm, useConversionForm } from './useConversionForm';

type Params = {
  handle?: string;
  /** The side that `currency` and `amountMinor` describe. The default is the source. */
  fixedSide?: string;
  currency?: string;
  amountMinor?: string;
  targetCurrency?: string;
  note?: string;
  returnsToChat?: string;
};

const MAX_NOTE_LENGTH = 140;

export function SendMoneyScreen() {
  const params = useLocalSearchParams<Params>();
  // A link can open this screen again with another handle, which starts a new form.
  return <SendMoneyForm key={params.handle} params={params} />;
}

function getDefaultTargetCurrency(
  recipient: UserSummary,
  recentRecipients: Schemas['RecentRecipient'][] = [],
): CurrencyCode | undefined {
  const recentRecipient = recentRecipients.find(({ user }) => user.id === recipient.id);
  return recentRecipient?.currency ?? getCountryCurrency(recipient.homeCountry);
}

function SendMoneyForm({ params }: { params: Params }) {
  const { t } = useTranslation();
  const { displayCurrency } = useProfile();
  const [recipient, setRecipient] = useState<UserSummary>();
  const [isChangingRecipient, setIsChangingRecipient] = useState(false);
  const [note, setNote] = useState(params.note?.slice(0, MAX_NOTE_LENGTH) ?? '');

  const defaultSource = useDefaultSourceCurrency(displayCurrency);
  const { data: recentRecipients } = useRecentRecipientsQuery();
  const defaultTarget = recipient && getDefaultTargetCurrency(recipient, recentRecipients);
  const fixedSide = params.fixedSide === 'target' ? 'target' : 'source';
  const linkedCurrencies: Partial<ConversionForm['currencies']> = {
    target: parseCurrencyCode(params.targetCurrency),
    [fixedSide]: parseCurrencyCode(params.currency),
  };
  const source = linkedCurrencies.source ?? defaultSource;
  const target = linkedCurrencies.target ?? defaultTarget ?? source;
  const form = useConversionForm(
    { source, target },
    parseAmountMinorParam(params.amountMinor),
    fixedSide,
  );

  function selectRecipient(user: UserSummary) {
    if (recipient && recipient.id !== user.id) {
      // An amount that was typed in the previous target currency must not keep its digits.
      form.selectSide('source');
      form.setCurrencies({
        source: form.currencies.source,
        target: getDefaultTargetCurrency(user, recentRecipients) ?? form.currencies.source,
      });
    }
    setRecipient(user);
    setIsChangingRecipient(false);
  }

  if (!recipient || isChangingRecipient) {
    return (
      <RecipientStep
        initialHandle={recipient ? undefined : params.handle}
        onSelect={selectRecipient}
        onBack={recipient && (() => setIsChangingRecipient(false))}
      />
    );
  }

  const targetLabel = t('transfers.recipientGets', { name: getFirstName(recipient.displayName) });
  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('transfers.sendTitle')} />}
        footer={<ConversionFooter form={form} />}
      >
        <RecipientCard user={recipient} onChange={() => setIsChangingRecipient(true)} />
        <ConversionCard
          form={form}
          labels={{ source: t('transfers.youSend'), target: targetLabel }}
          onChangeCurrencies={form.setCurrencies}
        />
        <TextField
          isLabelHidden
          icon={PencilLineIcon}
          label={t('transfers.note')}
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
      </PaymentScreen>
      <ConversionReviewSheet
        form={form}
        title={t('transfers.reviewTitle', { name: recipient.displayName })}
        targetLabel={targetLabel}
        returnTarget={params.returnsToChat ? 'previousScreen' : 'tabs'}
        createRequest={(price) => (api, header) =>
          api.POST('/transfers', {
            params: { header },
            body: {
              ...price.target,
              recipientId: recipient.id,
              quoteId: price.quote?.id,
              note: note.trim() || undefined,
            },
          })
        }
      />
    </>
  );
}
