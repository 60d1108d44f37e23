import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SignOutSheet } from '@/components/SignOutSheet';
import { UserListItem } from '@/components/UserListItem';
import { useProfile } from '@/hooks/useProfile';

export function AccountSettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup>
        <UserListItem user={profile} />
      </ListGroup>
      <ListGroup>
        <ListItem
          title={t('settings.signOut')}
          titleColor="error"
          leading={<IconBadge icon={LogOutIcon} tone="error" />}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ListGroup>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
