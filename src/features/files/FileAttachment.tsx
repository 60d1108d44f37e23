import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { queryClient } from '@/services/queryClient';

import { DocumentRow } from './DocumentRow';
import { PhotoThumbnail } from './PhotoThumbnail';
import { createFileQuery } from './queries';
import { useOpenFile } from './share';
import { TransferStatus } from './TransferStatus';
import { isStoredFile, type LocalFile, type StoredFile } from './types';

type Props = {
  file: StoredFile | LocalFile;
  /** Called after the user cancels the upload of a `LocalFile`. */
  onCancel?: () => void;
  onLongPress?: () => void;
};

function openPhotoViewer(file: StoredFile): void {
  queryClient.setQueryData(createFileQuery(file.id).queryKey, file);
  router.push(`/photos/${file.id}`);
}

/** A photo that opens the viewer, or a document that opens in another app. */
export function FileAttachment({ file, onCancel, onLongPress }: Props) {
  const { t } = useTranslation();
  const openRequest = useOpenFile();

  function openFile() {
    if (!isStoredFile(file) || openRequest.isPending) return;
    if (file.image) openPhotoViewer(file);
    else openRequest.mutate(file);
  }

  const actionLabel = t(file.image ? 'files.viewPhoto' : 'files.openFile', { name: file.name });
  return (
    <View>
      <Touchable
        aria-label={isStoredFile(file) ? actionLabel : file.name}
        onPress={openFile}
        onLongPress={onLongPress}
      >
        {file.image ? (
          <PhotoThumbnail file={file} imageSize={file.image} />
        ) : (
          <DocumentRow file={file} />
        )}
      </Touchable>
      <TransferStatus file={file} onCancelUpload={onCancel} />
    </View>
  );
}
