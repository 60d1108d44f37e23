import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferencesStore } from '@/store/preferencesStore';
import { size, spacing, textVariants, useTheme } from '@/theme';

import { useWalletQuery } from './queries';

const SKELETON_HEIGHT = 36;

export function TotalBalance() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatter();
  const isOnline = useIsOnline();
  const isHidden = usePreferencesStore((state) => state.areBalancesHidden);
  const { data: wallet, dataUpdatedAt, isError, isLoading } = useWalletQuery();

  const isOutdated = wallet !== undefined && (!isOnline || isError);
  const label = isOutdated
    ? t('wallet.totalAsOf', { time: formatTimestamp(dataUpdatedAt) })
    : t('wallet.total');
  const VisibilityIcon = isHidden ? EyeOffIcon : EyeIcon;

  function renderTotal() {
    if (isLoading) return <SkeletonBlock width="55%" height={SKELETON_HEIGHT} />;
    if (wallet?.totalMinor === undefined) {
      return (
        <Text color="textMuted" align="center">
          {t('wallet.totalUnavailable')}
        </Text>
      );
    }
    return (
      <AmountDisplay
        isHidden={isHidden}
        money={{ currency: wallet.displayCurrency, amountMinor: wallet.totalMinor }}
      />
    );
  }

  return (
    <View style={styles.total}>
      <Touchable
        aria-label={`${label}. ${t(isHidden ? 'wallet.showBalances' : 'wallet.hideBalances')}`}
        onPress={() => usePreferencesStore.setState({ areBalancesHidden: !isHidden })}
        style={styles.toggle}
      >
        <Text variant="detail" color="textMuted" align="center" style={styles.label}>
          {label}
        </Text>
        <VisibilityIcon size={size.iconSmall} color={colors.textMuted} />
      </Touchable>
      <View style={styles.amount}>{renderTotal()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', paddingBottom: spacing.md },
  amount: {
    minHeight: textVariants.amount.lineHeight,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  toggle: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    marginBottom: -spacing.md,
  },
});
