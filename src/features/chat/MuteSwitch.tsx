import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { SwitchListItem } from '@/components/SwitchListItem';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';

import { useUpdateMembershipMutation } from './mutations';
import type { Chat } from './types';

export function MuteSwitch({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const membershipUpdate = useUpdateMembershipMutation(chat.id);
  return (
    <SwitchListItem
      title={t('chat.mute')}
      subtitle={t('chat.muteHint')}
      leading={<IconBadge icon={BellOffIcon} />}
      value={
        membershipUpdate.isPending ? membershipUpdate.variables.isMuted === true : chat.isMuted
      }
      onValueChange={(isMuted) =>
        membershipUpdate.mutate({ isMuted }, { onError: (error) => showToast(formatError(error)) })
      }
    />
  );
}
