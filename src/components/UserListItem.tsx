import type { ComponentProps } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import type { UserSummary } from '@/services/api';

import { UserAvatar } from './Avatar';
import { ListItem } from './ListItem';

type Props = Omit<ComponentProps<typeof ListItem>, 'title'> & { user: UserSummary };

export function UserListItem({ user, ...itemProps }: Props) {
  const { formatCountry } = useFormatter();
  return (
    <ListItem
      title={user.displayName}
      subtitle={`@${user.handle} · ${formatCountry(user.homeCountry)}`}
      leading={<UserAvatar user={user} />}
      {...itemProps}
    />
  );
}
