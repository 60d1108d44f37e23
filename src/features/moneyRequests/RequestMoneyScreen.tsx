import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { parseCurrencyCode } from '@/config/currencies';
import { type Chat, useChatPartners, useChatQuery } from '@/features/chat';
import { UserPicker } from '@/features/recipients';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useProfile } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigation';
import { parseAmountMinorParam } from '@/utils/routeParams';

import { PayerPicker } from './PayerPicker';
import { RequestForm } from './RequestForm';
import { RequestHeader } from './RequestHeader';
import { type PayerSelection, selectSolePayer } from './splitBill';
import { SplitBillSection } from './SplitBillSection';

type Params = Partial<
  Record<'handle' | 'chatId' | 'isSplit' | 'currency' | 'amountMinor' | 'note', string>
>;

export function RequestMoneyScreen() {
  const params = useLocalSearchParams<Params>();
  return params.chatId ? (
    <ChatRequestFlow chatId={params.chatId} params={params} />
  ) : (
    <RequestFlow params={params} />
  );
}

function ChatRequestFlow({ chatId, params }: { chatId: string; params: Params }) {
  const { t } = useTranslation();
  const query = useChatQuery(chatId);
  return (
    <QueryScreen title={t('moneyRequests.title')} query={query} errorTitle={t('chat.loadFailed')}>
      {(chat) => <RequestFlow chat={chat} params={params} />}
    </QueryScreen>
  );
}

/** Holds the input, so that it survives a change of payers. */
function RequestFlow({ chat, params }: { chat?: Chat; params: Params }) {
  const { displayCurrency } = useProfile();
  const partners = useChatPartners();
  const [selection, setSelection] = useState(chat?.peer && selectSolePayer(chat.peer));
  const [isChangingPayers, setIsChangingPayers] = useState(false);
  const [currency, setCurrency] = useState(parseCurrencyCode(params.currency) ?? displayCurrency);
  const [note, setNote] = useState(params.note ?? '');
  const amountInput = useAmountInput(currency, parseAmountMinorParam(params.amountMinor));
  const isOpenedFromChat = chat !== undefined && !params.isSplit;
  const returnToForm = () => setIsChangingPayers(false);

  function applySelection(nextSelection: PayerSelection) {
    setSelection(nextSelection);
    returnToForm();
  }

  if (!selection || isChangingPayers) {
    const header = <RequestHeader onBack={selection && returnToForm} />;
    return chat ? (
      <PayerPicker
        header={header}
        chatId={chat.id}
        initialSelection={selection}
        defaultMode={params.isSplit ? 'split' : 'single'}
        onSelect={applySelection}
      />
    ) : (
      <Screen header={header}>
        <UserPicker
          suggestedUsers={partners}
          initialHandle={selection ? undefined : params.handle}
          onSelect={(user) => applySelection(selectSolePayer(user))}
        />
        <SplitBillSection />
      </Screen>
    );
  }
  return (
    <RequestForm
      chatId={chat?.id}
      selection={selection}
      amountInput={amountInput}
      note={note}
      onChangeNote={setNote}
      onChangeCurrency={setCurrency}
      onChangePayers={chat?.peer ? undefined : () => setIsChangingPayers(true)}
      onCreated={({ chatId }) =>
        isOpenedFromChat ? navigateBack() : router.replace(`/chats/${chatId}`)
      }
    />
  );
}
