import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { useProfile } from '@/hooks/useProfile';
import type { UserSummary } from '@/services/api';

import { GroupIdentityFields } from './GroupIdentityFields';
import { MemberPicker } from './MemberPicker';
import { useCreateGroupMutation } from './mutations';

type GroupForm = { title: string; photoFileId?: string; members: UserSummary[] };

/** Creates a group and opens it, or with the route's `isSplit` continues to split a bill in it. */
export function NewGroupScreen() {
  const { t } = useTranslation();
  const { isSplit } = useLocalSearchParams<{ isSplit?: string }>();
  const userId = useProfile().id;
  const [id] = useState(randomUUID);
  const creation = useCreateGroupMutation();
  const { control, handleSubmit, formState } = useForm<GroupForm>({
    defaultValues: { title: '', members: [] },
  });
  const { field: photo } = useController({ control, name: 'photoFileId' });
  const { field: members } = useController({ control, name: 'members' });
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: { error: titleError },
  } = useController({ control, name: 'title', rules: { validate: (text) => text.trim() !== '' } });
  const memberCount = members.value.length;

  const createGroup = handleSubmit(({ members: users, ...form }) =>
    creation.mutate({ ...form, id, userIds: users.map((user) => user.id) }),
  );

  // The effect runs after the render that disables `UnsavedChangesSheet`.
  useEffect(() => {
    if (!creation.isSuccess) return;
    router.replace(isSplit ? `/request?chatId=${id}&isSplit=true` : `/chats/${id}`);
  }, [creation.isSuccess, id, isSplit]);

  return (
    <Screen
      header={<ScreenHeader title={t('groups.newGroup')} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t(memberCount > 0 ? 'groups.create' : 'groups.chooseMembers')}
            isDisabled={memberCount === 0}
            isLoading={creation.isPending}
            onPress={() => void createGroup()}
          />
        </>
      }
    >
      <GroupIdentityFields
        ref={titleRef}
        value={title}
        onChangeText={setTitle}
        errorMessage={titleError && t('groups.nameRequired')}
        photoFileId={photo.value}
        onChangePhoto={photo.onChange}
      />
      <MemberPicker
        memberIds={[userId]}
        selectedUsers={members.value}
        onChange={members.onChange}
      />
      <UnsavedChangesSheet hasChanges={formState.isDirty && !creation.isSuccess} />
    </Screen>
  );
}
