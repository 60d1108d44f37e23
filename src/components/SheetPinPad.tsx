import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/theme';

import { PinPad } from './PinPad';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `PinPad` of a sheet. Its extra key closes the sheet and opens the PIN reset. */
export function SheetPinPad(padProps: Omit<ComponentProps<typeof PinPad>, 'extraKey'>) {
  const { t } = useTranslation();
  const { dismissAll } = useBottomSheetModal();
  const isInactive = padProps.isLoading || padProps.isDisabled;

  function openPinReset() {
    dismissAll();
    router.push('/settings/forgot-pin');
  }

  return (
    <PinPad
      {...padProps}
      extraKey={
        <Touchable disabled={isInactive} onPress={openPinReset} style={styles.key}>
          <Text
            variant="label"
            color={isInactive ? 'textMuted' : 'primary'}
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('pinReset.forgot')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({ key: { flex: 1, justifyContent: 'center' } });
