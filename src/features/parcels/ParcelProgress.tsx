import { useTranslation } from 'react-i18next';

import { ProgressSteps } from '@/components/ProgressSteps';

import { PARCEL_STATUSES } from './presentation';
import type { ParcelStatus } from './types';

export function ParcelProgress({ status }: { status: ParcelStatus }) {
  const { t } = useTranslation();
  return (
    <ProgressSteps
      label={t('parcels.progress')}
      completedCount={PARCEL_STATUSES.indexOf(status) + 1}
      stepCount={PARCEL_STATUSES.length}
    />
  );
}
