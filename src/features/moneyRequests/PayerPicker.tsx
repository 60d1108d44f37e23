import { router } from 'expo-router';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchListItem } from '@/components/SwitchListItem';
import { UserListItem } from '@/components/UserListItem';
import { useChatMembersQuery } from '@/features/chat';
import { useProfile } from '@/hooks/useProfile';
import type { UserSummary } from '@/services/api';

import { countParticipants, type PayerSelection, selectSolePayer } from './splitBill';

type Props = {
  header: ReactNode;
  chatId: string;
  initialSelection: PayerSelection | undefined;
  defaultMode: 'single' | 'split';
  onSelect: (selection: PayerSelection) => void;
};

/** Picks the one payer of a group's request, or the members who share a bill. */
export function PayerPicker({ header, chatId, initialSelection, defaultMode, onSelect }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useChatMembersQuery(chatId);
  const otherMembers = (query.data ?? [])
    .map(({ user }) => user)
    .filter(({ id }) => id !== profile.id);
  const initialSplit =
    initialSelection && countParticipants(initialSelection) > 1 ? initialSelection : undefined;
  const [mode, setMode] = useState(initialSplit ? 'split' : defaultMode);
  const [editedSplit, setEditedSplit] = useState(initialSplit);
  const split = editedSplit ?? { payers: otherMembers, isRequesterIncluded: true };
  const canSplit = countParticipants(split) > 1;

  function setIsIncluded(user: UserSummary, isIncluded: boolean) {
    if (user.id === profile.id)
      return setEditedSplit({ ...split, isRequesterIncluded: isIncluded });
    const otherPayers = split.payers.filter(({ id }) => id !== user.id);
    setEditedSplit({ ...split, payers: isIncluded ? [...otherPayers, user] : otherPayers });
  }

  function renderMember(user: UserSummary) {
    if (mode === 'single')
      return <UserListItem user={user} onPress={() => onSelect(selectSolePayer(user))} />;
    const isRequester = user.id === profile.id;
    return (
      <SwitchListItem
        key={user.id}
        title={isRequester ? t('moneyRequests.you') : user.displayName}
        subtitle={`@${user.handle}`}
        leading={<UserAvatar user={user} />}
        value={
          isRequester ? split.isRequesterIncluded : split.payers.some(({ id }) => id === user.id)
        }
        onValueChange={(isIncluded) => setIsIncluded(user, isIncluded)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        mode === 'split' && (
          <Button
            label={t(canSplit ? 'common.continue' : 'moneyRequests.chooseTwo')}
            isDisabled={!canSplit}
            onPress={() => onSelect(split)}
          />
        )
      }
    >
      <GroupedList
        items={
          mode === 'split' && otherMembers.length > 0 ? [profile, ...otherMembers] : otherMembers
        }
        getKey={({ id }) => id}
        renderItem={renderMember}
        getSectionTitle={() =>
          t(mode === 'split' ? 'moneyRequests.whoShares' : 'moneyRequests.whoPays')
        }
        header={
          <SegmentedControl
            value={mode}
            onChange={setMode}
            options={[
              { value: 'single', label: t('moneyRequests.onePerson') },
              { value: 'split', label: t('moneyRequests.splitMode') },
            ]}
          />
        }
        emptyView={
          <QueryView query={query} errorTitle={t('groups.membersFailed')}>
            {() => (
              <EmptyView
                icon={UsersIcon}
                title={t('moneyRequests.noMembersTitle')}
                message={t('moneyRequests.noMembersMessage')}
                action={{
                  label: t('groups.addMembers'),
                  onPress: () => router.push(`/chats/${chatId}/add-members`),
                }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
