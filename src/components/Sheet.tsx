import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { size, spacing } from '@/theme';

import { SheetModal, type SheetState } from './SheetModal';
import { Text } from './Text';

type Props = SheetState & { title?: string; isDismissible?: boolean; children: ReactNode };

/** A bottom sheet that fits its content. A form with text fields belongs on a screen instead. */
export function Sheet({ title, children, ...modalProps }: Props) {
  const gap = useIsCompactScreen() ? spacing.sm : spacing.md;
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView showsVerticalScrollIndicator={false}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { gap, paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <Text role="heading" variant="headerTitle" align="center">
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.screenInset },
});
