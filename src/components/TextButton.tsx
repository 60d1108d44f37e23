import { StyleSheet } from 'react-native';

import { type ColorName, size } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; color?: ColorName; isDisabled?: boolean };

export function TextButton({ label, onPress, color = 'primary', isDisabled }: Props) {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Text variant="label" color={isDisabled ? 'textMuted' : color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.minTouchTarget,
    minWidth: size.minTouchTarget,
    justifyContent: 'center',
  },
});
