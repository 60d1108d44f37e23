import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi, type Transaction } from '@/services/api';
import { persistedQueryOptions } from '@/services/queryClient';
import { getUserName } from '@/utils/userNames';

import type { Widget } from '../queries';
import { useVisibleMoney } from './useVisibleMoney';
import { WidgetCard, WidgetLine, WidgetMessage } from './WidgetCard';

const TRANSFER_COUNT = 3;
const TRANSFER_TYPES = ['transfer_in', 'transfer_out'] as const;

async function fetchRecentTransfers(): Promise<Transaction[]> {
  const pages = await Promise.all(
    TRANSFER_TYPES.map((type) =>
      callApi((api) =>
        api.GET('/transactions', { params: { query: { type, limit: TRANSFER_COUNT } } }),
      ),
    ),
  );
  return pages
    .flatMap((page) => page.items)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, TRANSFER_COUNT);
}

function TransferLine({
  transfer: { type, status, direction, currency, totalMinor, counterparty, createdAt },
}: {
  transfer: Transaction;
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatMoney = useVisibleMoney();
  const isCompleted = status === 'completed';
  const completedColor = direction === 'credit' ? 'success' : 'text';
  return (
    <WidgetLine
      title={counterparty ? getUserName(counterparty, t) : t(`transactions.types.${type}`)}
      subtitle={isCompleted ? formatDay(createdAt) : t(`transactions.statuses.${status}`)}
      leading={counterparty && <UserAvatar user={counterparty} />}
      trailing={
        <Text isTabular variant="rowTitle" color={isCompleted ? completedColor : 'textMuted'}>
          {(direction === 'credit' ? '+' : '−') +
            formatMoney({ currency, amountMinor: totalMinor })}
        </Text>
      }
    />
  );
}

export function TransfersWidget({ widget }: { widget: Widget }) {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['transactions', 'recentTransfers'],
    queryFn: fetchRecentTransfers,
    ...persistedQueryOptions,
  });
  return (
    <WidgetCard
      widget={widget}
      query={query}
      route={query.data?.length === 0 ? '/send' : '/transactions'}
    >
      {(transfers) =>
        transfers.length === 0 ? (
          <WidgetMessage
            message={t('home.widgets.transfers.empty')}
            actionLabel={t('transfers.sendTitle')}
          />
        ) : (
          transfers.map((transfer) => <TransferLine key={transfer.id} transfer={transfer} />)
        )
      }
    </WidgetCard>
  );
}
