import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

import { GroupPhotoField } from './GroupPhotoField';

const MAX_TITLE_LENGTH = 60;

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & {
  value: string;
  photoFileId: string | undefined;
  onChangePhoto: (fileId: string | undefined) => void;
};

/** A group's photo beside the field of its name. */
export function GroupIdentityFields({ photoFileId, onChangePhoto, ...titleProps }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <GroupPhotoField title={titleProps.value} fileId={photoFileId} onChange={onChangePhoto} />
      <View style={styles.title}>
        <TextField
          label={t('groups.name')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          {...titleProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginVertical: spacing.xs,
  },
  title: { flex: 1 },
});
