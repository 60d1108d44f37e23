import Constants from 'expo-constants';
import { router } from 'expo-router';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Text } from '@/components/Text';
import { formatContact, SupportContact } from '@/features/security';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useProfile';
import { spacing } from '@/theme';

import { PreferenceSection } from './PreferenceSection';
import { SecuritySection } from './SecuritySection';
import { SettingListItem } from './SettingListItem';

export function AccountSettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const separator = useIsCompactScreen() ? '\n' : ' · ';
  const contact = profile.phone
    ? formatContact('phone', profile.phone)
    : formatContact('email', profile.email ?? '');
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup>
        <ListItem
          hasChevron
          title={profile.displayName}
          subtitle={isLargeText ? `@${profile.handle}` : `@${profile.handle}${separator}${contact}`}
          leading={<UserAvatar user={profile} diameter={spacing.page} />}
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <SecuritySection />
      <PreferenceSection />
      <Section title={t('settings.account')}>
        <ListGroup>
          <SettingListItem
            icon={FileTextIcon}
            title={t('statements.title')}
            onPress={() => router.push('/statement')}
          />
          <SettingListItem
            icon={ChartColumnIcon}
            title={t('statements.spending.title')}
            onPress={() => router.push('/spending')}
          />
          <SettingListItem
            icon={UserXIcon}
            title={t('closure.title')}
            onPress={() => router.push('/settings/close-account')}
          />
        </ListGroup>
      </Section>
      <SupportContact />
      <ListGroup>
        <ListItem
          title={t('settings.signOut')}
          titleColor="error"
          leading={<IconBadge icon={LogOutIcon} tone="error" />}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
