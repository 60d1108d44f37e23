import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { AmountDueSheet } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { subscribeToEvent } from '@/services/realtime';
import { createUserStore } from '@/store/userStores';
import { getFirstName } from '@/utils/text';

import { getUserPosition } from './describeRequest';
import { invalidateOpenRequests, type MoneyRequest, useCloseRequestMutation } from './queries';

type RequestAction = 'pay' | 'decline' | 'cancel';
type SheetProps = { request: MoneyRequest; isOpen: boolean };

/** `request` outlives `action`, so that a sheet keeps its content while it closes. */
const useSheetStore = createUserStore<{ request?: MoneyRequest; action?: RequestAction }>({});

export function openRequestSheet(request: MoneyRequest, action: RequestAction): void {
  useSheetStore.setState({ request, action });
}

function closeRequestSheet(): void {
  useSheetStore.setState({ action: undefined });
}

/** Owns the sheets of all request cards, because a list can recycle or remove a card at any time. */
export function MoneyRequestHost() {
  const { request, action } = useSheetStore();
  useEffect(() => subscribeToEvent('request:update', invalidateOpenRequests), []);
  if (!request) return null;
  return (
    <>
      <PayRequestSheet request={request} isOpen={action === 'pay'} />
      <CloseRequestSheet request={request} action="decline" isOpen={action === 'decline'} />
      <CloseRequestSheet request={request} action="cancel" isOpen={action === 'cancel'} />
    </>
  );
}

function PayRequestSheet({ request, isOpen }: SheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { amount } = getUserPosition(request, useProfile().id);
  const { displayName, handle } = request.requester;
  return (
    <AmountDueSheet
      returnTarget="currentScreen"
      isOpen={isOpen}
      onClose={closeRequestSheet}
      title={t('moneyRequests.payTitle', { name: displayName, handle })}
      amountDue={amount}
      details={[
        {
          label: t('transfers.recipientGets', { name: getFirstName(displayName) }),
          value: formatMoney(amount),
        },
      ]}
      createRequest={(quoteId) => (api, header) =>
        api.POST('/money-requests/{requestId}/pay', {
          params: { header, path: { requestId: request.id } },
          body: { quoteId },
        })
      }
    />
  );
}

function CloseRequestSheet({
  request,
  action,
  isOpen,
}: SheetProps & { action: 'decline' | 'cancel' }) {
  const { t } = useTranslation();
  const mutation = useCloseRequestMutation(request.id, action);

  function closeSheet() {
    mutation.reset();
    closeRequestSheet();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(`moneyRequests.${action}.title`)}
      message={t(`moneyRequests.${action}.message`, {
        name: getFirstName(request.requester.displayName),
      })}
      confirmLabel={t(`moneyRequests.${action}.confirm`)}
      cancelLabel={t('moneyRequests.keepOpen')}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
      isLoading={mutation.isPending}
      error={mutation.error}
    />
  );
}
