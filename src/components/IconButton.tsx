import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, createThemedStyles, radius, size, useTheme } from '@/theme';

import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Omits the square background, for a button inside a row or a field. */
  isPlain?: boolean;
};

export function IconButton({ icon: Icon, label, onPress, color = 'text', isPlain }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={!isPlain && styles.square}>
        <Icon size={size.icon} color={colors[color]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
