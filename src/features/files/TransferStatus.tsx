import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, radius, spacing } from '@/theme';

import { formatFileSize } from './fileSize';
import { cancelTransfer, useTransferProgress } from './transfer';
import { isStoredFile, type LocalFile, type StoredFile } from './types';

type Props = { file: StoredFile | LocalFile; onCancelUpload?: () => void };

/** The progress bar and Cancel button of a running upload or download. */
export function TransferStatus({ file, onCancelUpload }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const styles = useStyles();
  const progress = useTransferProgress(file);
  if (progress === undefined) return null;

  const isDownload = isStoredFile(file);
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View
          role="progressbar"
          aria-label={t(isDownload ? 'files.downloading' : 'files.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text variant="caption" color="textMuted" isTabular>
          {t('files.progress', {
            transferred: formatFileSize(progress * file.sizeBytes, locale),
            total: formatFileSize(file.sizeBytes, locale),
          })}
        </Text>
      </View>
      <IconButton
        isPlain
        icon={XIcon}
        label={t(isDownload ? 'files.cancelDownload' : 'files.cancelUpload')}
        onPress={() => {
          cancelTransfer(file);
          if (!isDownload) onCancelUpload?.();
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, paddingTop: spacing.sm },
  track: {
    height: spacing.xs,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: spacing.xs, backgroundColor: colors.primary },
}));
