import { useMutation } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { Spinner } from '@/components/Spinner';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import type { FileSource } from '@/services/adapters/files';
import { ApiError } from '@/services/api';

import type { LocalFile } from './types';
import { type FilePurpose, pickFile } from './upload';

const SOURCE_ICONS = { library: ImageIcon, camera: CameraIcon, document: FileTextIcon };

const SOURCES_BY_PURPOSE: Record<FilePurpose, FileSource[]> = {
  attachment: ['library', 'camera', 'document'],
  avatar: ['library', 'camera'],
};

type Props = SheetState & {
  purpose: FilePurpose;
  onPick: (file: LocalFile) => void;
  /** Adds a row that removes the current photo. */
  onRemove?: () => void;
};

/** Offers the sources of a file. It stays open to explain a refused file or a denied permission. */
export function FilePickerSheet({ isOpen, onClose, purpose, onPick, onRemove }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const selection = useMutation({
    mutationFn: (source: FileSource) => pickFile(source, purpose),
    onSuccess(result) {
      if (result.status !== 'picked') return;
      onClose();
      onPick(result.file);
    },
  });

  function closeSheet() {
    selection.reset();
    onClose();
  }

  const { error } = selection;
  return (
    <Sheet title={t(`files.pickerTitles.${purpose}`)} isOpen={isOpen} onClose={closeSheet}>
      {error && (
        <Banner
          tone="error"
          message={error instanceof ApiError ? formatError(error) : t('files.unreadable')}
        />
      )}
      {selection.data?.status === 'denied' && (
        <>
          <Banner message={t('files.cameraDenied')} />
          <Button
            isSmall
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void getAdapters().systemUi.openAppSettings()}
          />
        </>
      )}
      <ListGroup>
        {SOURCES_BY_PURPOSE[purpose].map((source) => (
          <ListItem
            key={source}
            title={t(`files.sources.${source}`)}
            subtitle={source === 'document' ? t('files.documentHint') : undefined}
            leading={<IconBadge icon={SOURCE_ICONS[source]} />}
            accessory={selection.isPending && selection.variables === source && <Spinner />}
            onPress={() => {
              if (!selection.isPending) selection.mutate(source);
            }}
          />
        ))}
        {onRemove && (
          <ListItem
            title={t('files.removePhoto')}
            titleColor="error"
            leading={<IconBadge icon={TrashIcon} tone="error" />}
            onPress={() => {
              closeSheet();
              onRemove();
            }}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
