import { router } from 'expo-router';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { size } from '@/theme';

import { MuteSwitch } from '../MuteSwitch';
import type { Chat } from '../types';
import { GroupIdentityFields } from './GroupIdentityFields';
import { useLeaveGroupMutation, useUpdateGroupMutation } from './mutations';

export function GroupOptions({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const [editedTitle, setEditedTitle] = useState<string>();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const groupUpdate = useUpdateGroupMutation(chat.id);
  const membershipRemoval = useLeaveGroupMutation(chat.id, () => router.dismissTo('/chats'));
  const title = (editedTitle ?? chat.title).trim();
  const canSaveTitle = title !== '' && title !== chat.title;

  function closeConfirmation() {
    membershipRemoval.reset();
    setIsConfirmingLeave(false);
  }

  function saveTitle() {
    if (canSaveTitle) groupUpdate.mutate({ title }, { onSuccess: () => setEditedTitle(undefined) });
  }

  return (
    <View style={styles.options}>
      <GroupIdentityFields
        value={editedTitle ?? chat.title}
        onChangeText={setEditedTitle}
        onSubmitEditing={saveTitle}
        errorMessage={title === '' ? t('groups.nameRequired') : undefined}
        photoFileId={chat.photoFileId}
        onChangePhoto={(photoFileId) =>
          groupUpdate.mutate({ photoFileId, shouldRemovePhoto: !photoFileId })
        }
      />
      <ErrorBanner error={groupUpdate.error} />
      {canSaveTitle && (
        <Button
          isSmall
          label={t('groups.saveName')}
          isLoading={groupUpdate.isPending}
          onPress={saveTitle}
        />
      )}
      <ListGroup>
        <MuteSwitch chat={chat} />
        <ListItem
          hasChevron
          title={t('groups.addMembers')}
          leading={<IconBadge icon={UserPlusIcon} />}
          onPress={() => router.push(`/chats/${chat.id}/add-members`)}
        />
        <ListItem
          title={t('groups.leave')}
          titleColor="error"
          leading={<IconBadge icon={LogOutIcon} tone="error" />}
          onPress={() => setIsConfirmingLeave(true)}
        />
      </ListGroup>
      <ConfirmationSheet
        isOpen={isConfirmingLeave}
        onClose={closeConfirmation}
        title={t('groups.leaveTitle', { title: chat.title })}
        message={t(`groups.leaveMessages.${chat.memberCount === 1 ? 'last' : chat.role}`)}
        confirmLabel={t('groups.leave')}
        isLoading={membershipRemoval.isPending}
        error={membershipRemoval.error}
        onConfirm={membershipRemoval.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: size.cardGap } });
