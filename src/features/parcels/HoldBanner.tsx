import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/Action';
import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/useFormatter';

import { describeParcel } from './presentation';
import type { Parcel } from './types';

export function HoldBanner({ parcel, action }: { parcel: Parcel; action?: Action }) {
  const { t } = useTranslation();
  const { statusLine, tone } = describeParcel(parcel, t, useFormatter());
  if (parcel.hold?.missingMinor === 0) {
    return <Banner tone={tone} icon={CircleCheckIcon} message={statusLine} />;
  }
  return <Banner tone={tone} message={statusLine} action={action} />;
}
