import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { discardLocalFile, FilePickerSheet, type LocalFile, uploadFile } from '@/features/files';
import { profileQuery, useProfile } from '@/hooks/useProfile';
import { callApi, type Profile } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { spacing } from '@/theme';

const PHOTO_DIAMETER = 96;

/** Replaces the profile photo with `file`, or removes it if `file` is undefined. */
async function replacePhoto(file: LocalFile | undefined): Promise<Profile> {
  if (!file) return callApi((api) => api.DELETE('/me/avatar'));
  try {
    const { id } = await uploadFile(file);
    return await callApi((api) => api.PUT('/me/avatar', { body: { fileId: id } }));
  } finally {
    void discardLocalFile(file);
  }
}

export function ProfilePhotoEditor() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: replacePhoto,
    onSuccess: (updatedProfile) => queryClient.setQueryData(profileQuery.queryKey, updatedProfile),
  });

  return (
    <>
      <View style={styles.editor}>
        <UserAvatar user={profile} diameter={PHOTO_DIAMETER} />
        <Button
          isSmall
          variant="surface"
          label={t(
            profile.avatarFileId ? 'settings.profile.changePhoto' : 'settings.profile.addPhoto',
          )}
          isLoading={isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <ErrorBanner error={error} />
      <FilePickerSheet
        purpose="avatar"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(file) => mutate(file)}
        onRemove={profile.avatarFileId ? () => mutate(undefined) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
