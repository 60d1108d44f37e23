import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { ChatExtension, MessageCardProps } from '@/features/chat';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas } from '@/services/api';
import { getUserName } from '@/utils/userNames';

import { MoneyButton } from './MoneyButton';
import { MoneyRequestCard } from './MoneyRequestCard';
import { TransferCard } from './TransferCard';
import { UnknownRequesterBanner } from './UnknownRequesterBanner';
import { getSolePayer, getUserPosition } from './describeRequest';
import type { MoneyRequest } from './queries';

function RequestMessageCard({ message, chat }: MessageCardProps) {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const request = message.payload as MoneyRequest;
  const payer = getSolePayer(request);
  return (
    <MoneyRequestCard request={request}>
      {chat.kind === 'group' && payer && payer.id !== userId && (
        <Text variant="detail">
          {t('moneyRequests.fromPayer', { name: getUserName(payer, t) })}
        </Text>
      )}
      {chat.kind === 'group' && getUserPosition(request, userId).canPay && (
        <UnknownRequesterBanner request={request} />
      )}
    </MoneyRequestCard>
  );
}

export const moneyChatExtension: ChatExtension = {
  ComposerButton: MoneyButton,
  cards: {
    money_request: {
      Card: RequestMessageCard,
      getPreview({ message, isOwn, userId, t, formatter }) {
        const request = message.payload as MoneyRequest;
        const { note } = request;
        const { amount, status, canPay } = getUserPosition(request, userId);
        const values = {
          amount: formatter.formatMoney(amount),
          status: t(`moneyRequests.statuses.${status}`),
        };
        if (status !== 'open') return { text: t('moneyRequests.previews.closed', values), note };
        return {
          text: t(`moneyRequests.previews.${isOwn ? 'youRequested' : 'requests'}`, values),
          isHighlighted: canPay,
          note,
        };
      },
    },
    transfer: {
      Card: TransferCard,
      getPreview({ message, isOwn, t, formatter }) {
        const { amount, note, isReversed } = message.payload as Schemas['TransferCard'];
        const values = { amount: formatter.formatMoney(amount) };
        if (isReversed) return { text: t('moneyRequests.previews.reversed', values), note };
        return { text: t(`moneyRequests.previews.${isOwn ? 'youSent' : 'sentYou'}`, values), note };
      },
    },
  },
};
