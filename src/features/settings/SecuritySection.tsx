import { router } from 'expo-router';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { useDeviceSessionsQuery, useSecurityStatusQuery } from '@/features/security';

import { FingerprintSetting } from './FingerprintSetting';
import { SettingListItem } from './SettingListItem';

export function SecuritySection() {
  const { t } = useTranslation();
  const { data: status } = useSecurityStatusQuery();
  const { data: sessions } = useDeviceSessionsQuery();
  const isFrozen = status && (status.isFrozenByUser || status.isFrozenByStaff);
  return (
    <Section title={t('settings.security')}>
      <ListGroup>
        <FingerprintSetting />
        <SettingListItem
          icon={KeyRoundIcon}
          title={t('security.changePin.title')}
          onPress={() => router.push('/settings/change-pin')}
        />
        <SettingListItem
          icon={SmartphoneIcon}
          title={t('security.devices.title')}
          value={sessions?.length.toString()}
          onPress={() => router.push('/settings/devices')}
        />
        <SettingListItem
          icon={LifeBuoyIcon}
          title={t('security.recovery.title')}
          value={status && t(status.hasRecoveryCode ? 'settings.isSet' : 'settings.isNotSet')}
          onPress={() => router.push('/settings/recovery-code')}
        />
        <SettingListItem
          icon={SnowflakeIcon}
          title={t('security.freeze.title')}
          value={isFrozen ? t('settings.frozen') : undefined}
          onPress={() => router.push('/settings/freeze')}
        />
      </ListGroup>
    </Section>
  );
}
