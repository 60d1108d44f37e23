import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

type Props = {
  /** The `dataUpdatedAt` of the query on screen, unless the screen shows that time itself. */
  updatedAtMs?: number;
};

/** Renders nothing while online, or for a query without data, whose `QueryView` explains it. */
export function ConnectivityBanner({ updatedAtMs }: Props) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  if (useIsOnline() || updatedAtMs === 0) return null;

  const message = updatedAtMs
    ? t('common.offlineAsOf', { time: formatTimestamp(updatedAtMs) })
    : t('common.offlineBanner');
  return <Banner icon={WifiOffIcon} message={message} />;
}
