import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { UserSummary } from '@/services/api';
import { getFirstName } from '@/utils/text';
import { isClosedUser } from '@/utils/userNames';

export function MessageCounterpartyButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openChat() {
    // A receipt that was opened from a chat replaces that chat too, so the stack holds one chat.
    if (navigation.getState()?.routes.at(-2)?.name.startsWith('chats/')) router.back();
    router.replace(`/chats/new?userId=${user.id}`);
  }

  if (isClosedUser(user)) return null;
  return (
    <Button
      variant="secondary"
      label={t('moneyRequests.messageUser', { name: getFirstName(user.displayName) })}
      onPress={openChat}
    />
  );
}
