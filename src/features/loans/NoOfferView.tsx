import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/utils/navigation';

export function NoOfferView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={LandmarkIcon}
      title={t('loans.noOfferTitle')}
      message={t('loans.noOfferMessage')}
      action={{ label: t('common.close'), onPress: navigateBack }}
    />
  );
}
