import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createThemedStyles, radius, size, spacing } from '@/theme';

export type SheetState = { isOpen: boolean; onClose: () => void };

type Props = SheetState & {
  /** False while an operation that must not be abandoned is running. */
  isDismissible?: boolean;
  /** Takes the whole height instead of fitting the content. */
  isFullHeight?: boolean;
  children: ReactNode;
};

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/**
 * The declarative frame of every bottom sheet. Its children render outside the screen's route, so
 * they cannot use navigation hooks.
 */
export function SheetModal({
  isOpen,
  onClose,
  isDismissible = true,
  isFullHeight,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      // Dismissing a modal that is not presented would block its next presentation.
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useHardwareBack(isOpen, () => {
    if (isDismissible) onClose();
  });

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        style={[props.style, styles.scrim]}
      />
    ),
    [isDismissible, styles, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={isDismissible}
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: size.tile, backgroundColor: colors.border },
}));
