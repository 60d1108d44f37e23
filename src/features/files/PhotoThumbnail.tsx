import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';

import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import type { Schemas } from '@/services/api';
import { createThemedStyles, radius, size, useTheme } from '@/theme';

import { isStoredFile, type LocalFile, type StoredFile } from './types';

const THUMBNAIL_WIDTH = 220;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

type Props = { file: StoredFile | LocalFile; imageSize: Schemas['ImageSize'] };

/** Has its final size before the photo loads, so that a list does not jump. */
export function PhotoThumbnail({ file, imageSize: { width, height } }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const aspectRatio = Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <ImageIcon size={size.iconLarge} color={colors.textMuted} />
      {isStoredFile(file) ? (
        <AuthenticatedImage fileId={file.id} style={StyleSheet.absoluteFill} />
      ) : (
        <Image source={file.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: THUMBNAIL_WIDTH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
