import { router } from 'expo-router';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/useFormatter';

import { useSecurityStatusQuery } from './queries';

/** Shows a pending PIN reset and a freeze. Renders nothing without either. */
export function SecurityBanners() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: status } = useSecurityStatusQuery();
  if (!status) return null;

  const { pinReset, isFrozenByUser, isFrozenByStaff } = status;
  return (
    <>
      {pinReset && (
        <Banner
          tone="error"
          icon={ShieldAlertIcon}
          message={
            pinReset.effectiveAt
              ? t('pinReset.pending.approvedBanner', {
                  time: formatDate(pinReset.effectiveAt, 'dateTime'),
                })
              : t('pinReset.pending.requestedBanner')
          }
          action={{
            label: t('pinReset.pending.review'),
            onPress: () => router.push('/settings/pin-reset'),
          }}
        />
      )}
      {(isFrozenByUser || isFrozenByStaff) && (
        <Banner
          icon={SnowflakeIcon}
          message={t('security.freeze.banner')}
          action={{
            label: t(isFrozenByStaff ? 'security.freeze.details' : 'security.freeze.unfreeze'),
            onPress: () => router.push('/settings/freeze'),
          }}
        />
      )}
    </>
  );
}
