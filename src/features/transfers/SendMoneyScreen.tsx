import { router, useLocalSearchParams } from 'expo-router';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { UserListItem } from '@/components/UserListItem';
import { getCountryCurrency, parseCurrencyCode } from '@/config/currencies';
import { PaymentScreen } from '@/features/payments';
import { useRecentRecipientsQuery, UserPicker } from '@/features/recipients';
import { useDefaultSourceCurrency } from '@/features/wallet';
import { useProfile } from '@/hooks/useProfile';
import type { CurrencyCode, UserSummary } from '@/services/api';
import { navigateBack } from '@/utils/navigation';
import { parseAmountMinorParam } from '@/utils/routeParams';
import { getFirstName } from '@/utils/text';

import { CashOutSection } from './CashOutSection';
import { ConversionCard } from './ConversionCard';
import { ConversionFooter } from './ConversionFooter';
import { ConversionReviewSheet } from './ConversionReviewSheet';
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
  // A scanned code returns to this screen with another handle, which starts a new form.
  return <SendMoneyForm key={params.handle} params={params} />;
}

function useDefaultTargetCurrency(recipient: UserSummary | undefined): CurrencyCode | undefined {
  const recentRecipient = useRecentRecipientsQuery().data?.find(
    ({ user }) => user.id === recipient?.id,
  );
  return recentRecipient?.currency ?? (recipient && getCountryCurrency(recipient.homeCountry));
}

function SendMoneyForm({ params }: { params: Params }) {
  const { t } = useTranslation();
  const { displayCurrency } = useProfile();
  const [recipient, setRecipient] = useState<UserSummary>();
  const [isChangingRecipient, setIsChangingRecipient] = useState(false);
  const [note, setNote] = useState(params.note?.slice(0, MAX_NOTE_LENGTH) ?? '');

  const defaultSource = useDefaultSourceCurrency(displayCurrency);
  const defaultTarget = useDefaultTargetCurrency(recipient);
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

  if (!recipient || isChangingRecipient) {
    return (
      <PaymentScreen
        key="recipient"
        header={
          <ScreenHeader
            title={t('transfers.sendTitle')}
            onBack={recipient && (() => setIsChangingRecipient(false))}
          />
        }
      >
        <UserPicker
          initialHandle={recipient ? undefined : params.handle}
          onScan={() => router.push('/pay')}
          onSelect={(user) => {
            setRecipient(user);
            setIsChangingRecipient(false);
          }}
        />
        <CashOutSection />
      </PaymentScreen>
    );
  }

  const targetLabel = t('transfers.recipientGets', { name: getFirstName(recipient.displayName) });
  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('transfers.sendTitle')} />}
        footer={<ConversionFooter form={form} />}
      >
        <ListGroup>
          <UserListItem
            user={recipient}
            accessory={
              <TextButton label={t('common.change')} onPress={() => setIsChangingRecipient(true)} />
            }
          />
        </ListGroup>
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
        returnsToScreen={Boolean(params.returnsToChat)}
        onAccepted={params.returnsToChat ? navigateBack : undefined}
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
