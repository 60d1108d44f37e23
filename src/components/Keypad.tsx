import DeleteIcon from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { size, useTheme } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

type KeyProps = { label: string; onPress: () => void; isDisabled?: boolean; children: ReactNode };

export function KeypadKey({ label, onPress, isDisabled, children }: KeyProps) {
  const height = useIsCompactScreen() ? size.minTouchTarget : size.button;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playKeyHaptic();
        onPress();
      }}
      style={[styles.key, { height }]}
    >
      {typeof children === 'string' ? (
        <Text variant="key" color={isDisabled ? 'textMuted' : 'text'} maxFontSizeMultiplier={1.3}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Touchable>
  );
}

type Props = {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of zero. */
  extraKey?: ReactNode;
  isDisabled?: boolean;
};

export function Keypad({ onDigit, onDelete, extraKey, isDisabled }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const renderDigit = (digit: string) => (
    <KeypadKey key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)}>
      {digit}
    </KeypadKey>
  );
  return (
    <View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ?? <View style={styles.key} />}
        {renderDigit('0')}
        <KeypadKey label={t('common.deleteDigit')} isDisabled={isDisabled} onPress={onDelete}>
          <DeleteIcon size={size.iconLarge} color={colors.text} />
        </KeypadKey>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
