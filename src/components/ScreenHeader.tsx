import { useIsFocused } from 'expo-router';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { MAX_BAR_FONT_SCALE, size, spacing } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title?: string;
  /** Replaces leaving the route, for the header's button and Android's back button. */
  onBack?: () => void;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Controls that stay below the title while the content scrolls. */
  children?: ReactNode;
};

export function ScreenHeader({ title, onBack, hasBackButton = true, actions, children }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const handleBack = onBack ?? navigateBack;
  useHardwareBack(isFocused && onBack !== undefined, handleBack);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.side}>
          {hasBackButton && (
            <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={handleBack} />
          )}
        </View>
        <View style={styles.title}>
          {title ? (
            <Text
              role="heading"
              variant="headerTitle"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** The header of a tab: a large title and no back button. */
export function TabHeader({
  title,
  actions,
  children,
}: Pick<Props, 'title' | 'actions' | 'children'>) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: size.screenInset, paddingVertical: spacing.sm },
  row: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  side: { minWidth: size.minTouchTarget, flexDirection: 'row' },
  title: { flex: 1 },
});
