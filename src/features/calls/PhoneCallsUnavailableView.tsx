import { router } from 'expo-router';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

export function PhoneCallsUnavailableView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={PhoneOffIcon}
      title={t('calls.unavailableTitle')}
      message={t('calls.dialler.unavailable')}
      action={{ label: t('calls.openChats'), onPress: () => router.dismissTo('/chats') }}
    />
  );
}
