import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { TextButton } from '@/components/TextButton';
import { UserListItem } from '@/components/UserListItem';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { UserSummary } from '@/services/api';

/** On a compact screen the row itself is the button, which leaves its width to the name. */
export function RecipientCard({ user, onChange }: { user: UserSummary; onChange: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <ListGroup>
      {isCompact ? (
        <UserListItem hasChevron user={user} onPress={onChange} />
      ) : (
        <UserListItem
          user={user}
          trailing={<TextButton label={t('common.change')} onPress={onChange} />}
        />
      )}
    </ListGroup>
  );
}
