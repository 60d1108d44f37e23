import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';

export function RequestHeader({ onBack }: { onBack?: () => void }) {
  const { t } = useTranslation();
  return <ScreenHeader title={t('moneyRequests.title')} onBack={onBack} />;
}
