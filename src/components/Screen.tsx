import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { createThemedStyles, size, spacing } from '@/theme';

import { Backdrop } from './Backdrop';

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content has its own scroll view, such as a `GroupedList`. */
  isScrollable?: boolean;
  isRefreshable?: boolean;
  /** True for a tab, whose bar already covers the bottom safe area. */
  isTab?: boolean;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isRefreshable,
  isTab,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const bottomInset = isTab ? 0 : insets.bottom;

  const footerView = footer ? (
    <View
      style={[styles.footer, isKeyboardOpen && styles.raisedFooter]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <Backdrop />
      {header}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={isRefreshable ? refreshControl : undefined}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: size.cardGap,
    paddingHorizontal: size.screenInset,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: size.screenInset,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Above the keyboard, the footer overlaps the content.
  raisedFooter: { backgroundColor: colors.background },
}));
