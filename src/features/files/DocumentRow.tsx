import type { LucideIcon } from 'lucide-react-native';
import ArchiveIcon from 'lucide-react-native/icons/file-archive';
import SpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FilmIcon from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import MusicIcon from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { formatFileSize } from './fileSize';
import type { LocalFile, StoredFile } from './types';

const ICONS_BY_CONTENT_TYPE: [RegExp, LucideIcon][] = [
  [/^image\//, ImageIcon],
  [/^video\//, FilmIcon],
  [/^audio\//, MusicIcon],
  [/spreadsheet|excel|csv/, SpreadsheetIcon],
  [/zip|compressed|x-tar/, ArchiveIcon],
];

export function DocumentRow({ file }: { file: StoredFile | LocalFile }) {
  const { locale } = useFormatter();
  const icon = ICONS_BY_CONTENT_TYPE.find(([pattern]) => pattern.test(file.contentType))?.[1];
  return (
    <View style={styles.row}>
      <IconBadge icon={icon ?? FileTextIcon} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(file.sizeBytes, locale)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
