import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { UserPicker } from '@/features/recipients';
import { useFormatter } from '@/hooks/useFormatter';
import type { UserSummary } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { size, useTheme } from '@/theme';

import { useChatPartners } from '../queries';

const MAX_MEMBER_COUNT = 256;

type Props = {
  /** The users who are in the group already. */
  memberIds: string[];
  selectedUsers: UserSummary[];
  onChange: (users: UserSummary[]) => void;
};

export function MemberPicker({ memberIds, selectedUsers, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatErrorCode } = useFormatter();
  const partners = useChatPartners();
  const includedIds = [...memberIds, ...selectedUsers.map(({ id }) => id)];

  function selectUser(user: UserSummary) {
    if (includedIds.includes(user.id)) {
      showToast(t('groups.alreadyIncluded', { name: user.displayName }));
    } else if (includedIds.length >= MAX_MEMBER_COUNT) {
      showToast(formatErrorCode('group_full', { maxMemberCount: MAX_MEMBER_COUNT }));
    } else {
      onChange([...selectedUsers, user]);
    }
  }

  return (
    <>
      {selectedUsers.length > 0 && (
        <ChipRow>
          {[...selectedUsers].reverse().map((user) => (
            <Chip
              key={user.id}
              isSelected
              label={user.displayName}
              accessibilityLabel={t('groups.removeMember', { name: user.displayName })}
              leading={<XIcon size={size.iconSmall} color={colors.onPrimary} />}
              onPress={() => onChange(selectedUsers.filter((selected) => selected !== user))}
            />
          ))}
        </ChipRow>
      )}
      {/* The key clears the search after each choice. */}
      <UserPicker
        key={selectedUsers.length}
        suggestedUsers={partners}
        hiddenUserIds={includedIds}
        onSelect={selectUser}
      />
    </>
  );
}
