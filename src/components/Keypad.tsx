import type { LucideIcon } from 'lucide-react-native';
import DeleteIcon from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useStableCallback } from '@/hooks/useStableCallback';
import { size, useTheme } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

type KeyProps = {
  label: string;
  /** The key's text, unless it has an icon. */
  character?: string;
  icon?: LucideIcon;
  iconColor?: string;
  isDisabled?: boolean;
  onPress: () => void;
};

const KeyButton = memo(function KeyButton({
  label,
  character,
  icon: Icon,
  iconColor,
  isDisabled,
  onPress,
}: KeyProps) {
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
      {Icon ? (
        <Icon size={size.iconLarge} color={iconColor} />
      ) : (
        <Text variant="key" color={isDisabled ? 'textMuted' : 'text'}>
          {character}
        </Text>
      )}
    </Touchable>
  );
});

/** A new `onPress` alone does not render the button again. */
export function KeypadKey({ onPress, ...buttonProps }: KeyProps) {
  const handlePress = useStableCallback(onPress);
  return <KeyButton {...buttonProps} onPress={handlePress} />;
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
    <KeypadKey
      key={digit}
      label={digit}
      character={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
    />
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
        <KeypadKey
          label={t('common.deleteDigit')}
          icon={DeleteIcon}
          iconColor={colors.text}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
