import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '@/services/api';
import { fixedColors, radius, size } from '@/theme';
import { getInitials } from '@/utils/text';

import { AuthenticatedImage } from './AuthenticatedImage';
import { Text } from './Text';

type Props = { name: string; fileId?: string; diameter?: number };

function selectGradient(name: string) {
  const { avatarGradients } = fixedColors;
  const checksum = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return avatarGradients[checksum % avatarGradients.length] ?? avatarGradients[0];
}

/** Shows the initials of `name`, which the photo `fileId` covers once it has loaded. */
export function Avatar({ name, fileId, diameter = size.tile }: Props) {
  return (
    <LinearGradient
      aria-hidden
      colors={selectGradient(name)}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.circle, { width: diameter, height: diameter }]}
    >
      <Text
        variant="rowTitle"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: diameter * 0.36, lineHeight: diameter * 0.5 }]}
      >
        {getInitials(name)}
      </Text>
      {fileId ? <AuthenticatedImage fileId={fileId} style={StyleSheet.absoluteFill} /> : null}
    </LinearGradient>
  );
}

export function UserAvatar({ user, diameter }: { user: UserSummary; diameter?: number }) {
  return <Avatar name={user.displayName} fileId={user.avatarFileId} diameter={diameter} />;
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  initials: { color: fixedColors.white },
});
