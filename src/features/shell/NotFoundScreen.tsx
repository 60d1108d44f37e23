import { router } from 'expo-router';
import CompassIcon from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { useSessionStore } from '@/store/sessionStore';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.credentials !== undefined);
  return (
    <Screen>
      <EmptyView
        icon={CompassIcon}
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{
          label: t('shell.goHome'),
          onPress: () => router.dismissTo(isSignedIn ? '/' : '/welcome'),
        }}
      />
    </Screen>
  );
}
