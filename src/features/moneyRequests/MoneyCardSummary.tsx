import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Money } from '@/services/api';
import { MAX_BAR_FONT_SCALE, size, spacing, useTheme } from '@/theme';

const MAX_LARGE_AMOUNT_LENGTH = 14;

type Props = {
  icon: LucideIcon;
  heading: string;
  amount: Money;
  note: string;
  trailing: ReactNode;
};

/** The top of a request's or a transfer's card. */
export function MoneyCardSummary({ icon: Icon, heading, amount, note, trailing }: Props) {
  const { colors } = useTheme();
  const amountText = useFormatter().formatMoney(amount);
  const isLongAmount = amountText.length > MAX_LARGE_AMOUNT_LENGTH;
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Icon size={size.iconSmall} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.headingText}>
            {heading}
          </Text>
        </View>
        {trailing}
      </View>
      <Text
        isTabular
        variant={isLongAmount ? 'headerTitle' : 'screenTitle'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {amountText}
      </Text>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flexShrink: 1 },
});
