import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AmountDisplay } from '@/components/AmountDisplay';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DetailList, DetailRow } from '@/components/DetailList';
import { HaloIcon } from '@/components/HaloIcon';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import type { Money, Transaction } from '@/services/api';
import { createThemedStyles, size, spacing, useTheme } from '@/theme';

import { describeReceipt } from './describeReceipt';
import { describeStatus } from './presentation';

type Props = {
  transaction: Transaction;
  /** Replaces the large amount. */
  amount?: Money;
  /** Appears above the details. */
  children?: ReactNode;
};

export function ReceiptView({ transaction, amount, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const receipt = describeReceipt(transaction, t, useFormatter());
  const { tone, icon, label } = describeStatus(transaction, t);
  const referenceLabel = t('transactions.receipt.reference');

  return (
    <>
      <Animated.View entering={ZoomIn.duration(250)}>
        <HaloIcon isFilled icon={icon} tone={tone} />
      </Animated.View>
      <View>
        <Text role="heading" variant="heading" align="center">
          {receipt.headline}
        </Text>
        <AmountDisplay money={amount ?? receipt.amount} />
      </View>
      {receipt.failureMessage ? <Banner tone={tone} message={receipt.failureMessage} /> : null}
      {transaction.status === 'reversed' && (
        <Banner
          tone={tone}
          icon={icon}
          message={t(`transactions.receipt.reversed.${transaction.direction}`)}
        />
      )}
      {children}
      <Card>
        <DetailRow label={t('transactions.receipt.status')}>
          <StatusBadge tone={tone} label={label} />
        </DetailRow>
        <DetailList details={receipt.priceDetails} />
        <View style={styles.divider} />
        <DetailList details={receipt.summaryDetails} />
        <DetailRow label={referenceLabel}>
          <Touchable
            aria-label={t('common.copy', { label: transaction.reference })}
            onPress={() => copyText(transaction.reference)}
            style={styles.reference}
          >
            <Text variant="label">{transaction.reference}</Text>
            <CopyIcon size={size.iconSmall} color={colors.primary} />
          </Touchable>
        </DetailRow>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
}));
