import { useMutation } from '@tanstack/react-query';
import ArrowDownLeftIcon from 'lucide-react-native/icons/arrow-down-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import SendIcon from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import type { MessageCardProps } from '@/features/chat';
import { openReceipt } from '@/features/transactions';
import { useFormatter } from '@/hooks/useFormatter';
import { ApiError, callApi, type Schemas } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { size, useTheme } from '@/theme';
import { getUserFirstName } from '@/utils/userNames';

import { MoneyCardSummary } from './MoneyCardSummary';

async function fetchTransactionByReference(reference: string) {
  const { items } = await callApi((api) =>
    api.GET('/transactions', { params: { query: { search: reference } } }),
  );
  const transaction = items.find((item) => item.reference === reference);
  if (!transaction)
    throw new ApiError('not_found', { detail: `no transaction has reference=${reference}` });
  return transaction;
}

export function TransferCard({ message, chat, isOwn }: MessageCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatter();
  const { amount, note, reference, isReversed } = message.payload as Schemas['TransferCard'];
  const lookup = useMutation({
    mutationFn: fetchTransactionByReference,
    onError: (error) => showToast(formatError(error)),
  });

  return (
    <Touchable
      accessibilityHint={t('moneyRequests.opensReceipt')}
      disabled={lookup.isPending}
      onPress={() => lookup.mutate(reference, { onSuccess: (found) => openReceipt(found) })}
    >
      <Card>
        <MoneyCardSummary
          icon={isOwn ? SendIcon : ArrowDownLeftIcon}
          heading={
            isOwn
              ? t('moneyRequests.youSent')
              : t('moneyRequests.userSent', { name: chat.peer && getUserFirstName(chat.peer, t) })
          }
          amount={amount}
          note={note}
          trailing={
            lookup.isPending ? (
              <ActivityIndicator color={colors.primary} />
            ) : isReversed ? (
              <StatusBadge tone="neutral" label={t('transactions.statuses.reversed')} />
            ) : (
              <ChevronRightIcon size={size.icon} color={colors.textMuted} />
            )
          }
        />
      </Card>
    </Touchable>
  );
}
