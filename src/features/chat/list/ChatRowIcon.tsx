import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, size, useTheme } from '@/theme';

import { CHAT_AVATAR_DIAMETER } from './ChatListRow';

type Props = { icon: LucideIcon; foreground: ColorName; background: ColorName };

/** Replaces the avatar in a row that has no user or group. */
export function ChatRowIcon({ icon: Icon, foreground, background }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon size={size.iconLarge} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CHAT_AVATAR_DIAMETER,
    height: CHAT_AVATAR_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
