import CameraIcon from 'lucide-react-native/icons/camera';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { FilePickerSheet } from '@/features/files';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { createThemedStyles, radius, size, spacing, useTheme } from '@/theme';

import { useUploadPhotoMutation } from './mutations';

const PHOTO_DIAMETER = 72;

type Props = {
  title: string;
  fileId: string | undefined;
  onChange: (fileId: string | undefined) => void;
};

/** Picks and uploads a group's photo. */
export function GroupPhotoField({ title, fileId, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatter();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const upload = useUploadPhotoMutation();

  return (
    <>
      <Touchable
        aria-label={t('groups.changePhoto')}
        disabled={upload.isPending}
        onPress={() => setIsPicking(true)}
      >
        {title.trim() || fileId ? (
          <Avatar name={title} fileId={fileId} diameter={PHOTO_DIAMETER} />
        ) : (
          <View style={styles.placeholder}>
            <UsersIcon size={size.iconLarge} color={colors.onPrimary} />
          </View>
        )}
        <View style={styles.badge}>
          {upload.isPending ? (
            <Spinner />
          ) : (
            <CameraIcon size={size.iconSmall} color={colors.primary} />
          )}
        </View>
      </Touchable>
      <FilePickerSheet
        purpose="avatar"
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(photo) =>
          upload.mutate(photo, {
            onSuccess: ({ id }) => onChange(id),
            onError: (error) => showToast(formatError(error)),
          })
        }
        onRemove={fileId ? () => onChange(undefined) : undefined}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    width: PHOTO_DIAMETER,
    height: PHOTO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xxxl,
    height: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
