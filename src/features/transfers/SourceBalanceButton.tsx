import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBalanceMinor } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode } from '@/services/api';
import { size, textVariants } from '@/theme';

import { calculateMaxSourceMinor } from './calculateMaxSourceMinor';

const TOUCH_PADDING = (size.minTouchTarget - textVariants.caption.lineHeight) / 2;

type Props = {
  currency: CurrencyCode;
  /** Undefined until the rate has loaded. */
  feePercent: string | undefined;
  onSelect: (amountMinor: number) => void;
};

/** Shows a balance. A press selects the amount that, with its fee, spends all of it. */
export function SourceBalanceButton({ currency, feePercent, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const balanceMinor = useBalanceMinor(currency);
  if (balanceMinor === undefined) return null;

  const maxAmountMinor = feePercent ? calculateMaxSourceMinor(balanceMinor, feePercent) : 0;
  return (
    <Touchable
      accessibilityHint={t('transfers.useWholeBalance')}
      disabled={maxAmountMinor === 0}
      onPress={() => onSelect(maxAmountMinor)}
      style={styles.button}
    >
      <Text variant="caption" color={maxAmountMinor > 0 ? 'primary' : 'textMuted'}>
        {t('transfers.balance', { amount: formatMoney({ currency, amountMinor: balanceMinor }) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING },
});
