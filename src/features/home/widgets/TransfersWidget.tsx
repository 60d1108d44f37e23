import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/Avatar';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Transaction } from '@/services/api';
import { spacing } from '@/theme';
import { getUserName } from '@/utils/userNames';

import { useRecentTransfersQuery, type Widget } from '../queries';
import { useVisibleMoney } from './useVisibleMoney';
import { WidgetCard, WidgetMessage } from './WidgetCard';

function TransferListItem({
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
    <ListItem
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
  const query = useRecentTransfersQuery();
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
          <View style={styles.list}>
            {transfers.map((transfer) => (
              <TransferListItem key={transfer.id} transfer={transfer} />
            ))}
          </View>
        )
      }
    </WidgetCard>
  );
}

// The rows have their own vertical padding.
const styles = StyleSheet.create({ list: { marginVertical: -spacing.sm } });
