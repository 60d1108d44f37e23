import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
  /** Replaces the icon. */
  children?: ReactNode;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isPlain,
  children,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={!isPlain && styles.square}>
        {children ?? <Icon size={size.icon} color={colors[color]} />}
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
