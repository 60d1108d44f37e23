import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import SendIcon from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  createThemedStyles,
  fontFamily,
  MAX_BAR_FONT_SCALE,
  radius,
  size,
  spacing,
  useTheme,
} from '@/theme';

export type WalletAction = { icon: LucideIcon; label: string; href: Href };

/** The rounded bar of main actions. Offline, each still opens a screen that explains the block. */
export function ActionBar({ actions }: { actions: WalletAction[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const isOnline = useIsOnline();
  return (
    <View style={styles.bar}>
      {actions.map(({ icon: Icon, label, href }, index) => (
        <Touchable
          key={label}
          onPress={() => router.push(href)}
          style={[styles.action, index > 0 && styles.dividedAction]}
        >
          <Icon size={size.iconLarge} color={isOnline ? colors.primary : colors.textMuted} />
          <Text
            variant={isCompact ? 'badge' : 'caption'}
            color={isOnline ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function MainActionBar() {
  const { t } = useTranslation();
  return (
    <ActionBar
      actions={[
        { icon: ScanLineIcon, label: t('wallet.actions.pay'), href: '/pay' },
        { icon: SendIcon, label: t('wallet.actions.send'), href: '/send' },
        { icon: HandCoinsIcon, label: t('wallet.actions.request'), href: '/request' },
        { icon: PlusIcon, label: t('wallet.actions.topUp'), href: '/top-up' },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radius.actionBar,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  action: { flex: 1, minHeight: size.minTouchTarget, alignItems: 'center', gap: spacing.xs },
  dividedAction: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  label: { fontFamily: fontFamily.semibold },
}));
