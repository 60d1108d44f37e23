import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HIDDEN_AMOUNT } from '@/components/AmountDisplay';
import { UserAvatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Transaction } from '@/services/api';
import { usePreferencesStore } from '@/store/preferencesStore';
import { MAX_ROW_AMOUNT_FONT_SCALE, tones } from '@/theme';

import { openReceipt } from './openReceipt';
import { describeStatus, getTransactionTitle, TYPE_ICONS } from './presentation';

export const TransactionListItem = memo(function TransactionListItem({
  transaction,
}: {
  transaction: Transaction;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const isHidden = usePreferencesStore((state) => state.areBalancesHidden);
  const { type, status, direction, currency, totalMinor, counterparty, note, createdAt } =
    transaction;

  const title = getTransactionTitle(transaction, t);
  const { tone, label: statusLabel } = describeStatus(transaction, t);
  const typeLabel = t(`transactions.types.${type}`);
  const time = formatDate(createdAt, 'time');
  const isVoid = status === 'failed' || status === 'reversed';
  const isCredit = direction === 'credit';
  const amount = (isCredit ? '+' : '−') + formatMoney({ currency, amountMinor: totalMinor });
  const completedColor = isCredit ? 'success' : 'text';

  return (
    <ListItem
      title={title}
      subtitle={note ?? (title === typeLabel ? time : `${typeLabel} · ${time}`)}
      leading={
        counterparty ? <UserAvatar user={counterparty} /> : <IconBadge icon={TYPE_ICONS[type]} />
      }
      trailing={
        <>
          <Text
            isTabular
            variant="rowTitle"
            maxFontSizeMultiplier={MAX_ROW_AMOUNT_FONT_SCALE}
            color={status === 'completed' ? completedColor : 'textMuted'}
            style={isVoid && styles.voidAmount}
          >
            {isHidden ? HIDDEN_AMOUNT : amount}
          </Text>
          {status !== 'completed' && (
            <Text variant="badge" color={tones[tone].foreground}>
              {statusLabel}
            </Text>
          )}
        </>
      }
      onPress={() => openReceipt(transaction)}
    />
  );
});

const styles = StyleSheet.create({ voidAmount: { textDecorationLine: 'line-through' } });
