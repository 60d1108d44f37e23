import { router } from 'expo-router';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, radius, size, spacing, useTheme } from '@/theme';

import type { WalletAction } from './ActionBar';

export function ServiceShortcuts() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const shortcuts: WalletAction[] = [
    { icon: ArrowLeftRightIcon, label: t('wallet.actions.exchange'), href: '/exchange' },
    { icon: BanknoteIcon, label: t('wallet.actions.cashOut'), href: '/cash-out' },
    { icon: ReceiptTextIcon, label: t('wallet.actions.bills'), href: '/bills' },
    { icon: LandmarkIcon, label: t('wallet.actions.loans'), href: '/loans' },
    { icon: CreditCardIcon, label: t('wallet.actions.methods'), href: '/methods' },
  ];
  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon: Icon, label, href }) => (
        <Touchable
          key={label}
          onPress={() => router.push(href)}
          style={[styles.shortcut, isLargeText && styles.wideShortcut]}
        >
          <View style={styles.tile}>
            <Icon size={size.icon} color={colors.primary} />
          </View>
          <Text variant="badge">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  shortcut: { flexGrow: 1, minWidth: '19%', alignItems: 'center', gap: spacing.xs },
  wideShortcut: { minWidth: '33%' },
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
