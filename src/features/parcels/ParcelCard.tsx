import PackageIcon from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { size, spacing } from '@/theme';

import { formatWeight } from './fees';
import { HoldBanner } from './HoldBanner';
import { openParcel, openTopUp } from './navigation';
import { ParcelProgress } from './ParcelProgress';
import { describeParcel, formatTrackingNumber } from './presentation';
import type { Parcel } from './types';
import { useCurrentShortfall } from './useCurrentShortfall';

export function ParcelCard(props: { parcel: Parcel }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const parcel = useCurrentShortfall(props.parcel);
  const { title, statusLabel, tone } = describeParcel(parcel, t, formatter);
  const missingMinor = parcel.hold?.missingMinor;
  const subtitleParts = [
    parcel.description && parcel.store,
    parcel.weightGrams && formatWeight(parcel.weightGrams, formatter),
  ];

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openParcel(parcel)}>
        <ListItem
          title={title}
          subtitle={
            subtitleParts.filter(Boolean).join(' · ') || formatTrackingNumber(parcel.trackingNumber)
          }
          leading={<IconBadge icon={PackageIcon} />}
          badge={{ label: statusLabel, tone }}
        />
        <ParcelProgress status={parcel.status} />
      </Touchable>
      {parcel.hold && (
        <HoldBanner
          parcel={parcel}
          action={
            missingMinor
              ? { label: t('parcels.topUp'), onPress: () => openTopUp(missingMinor) }
              : { label: t('parcels.review'), onPress: () => openParcel(parcel) }
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: size.cardGap, paddingTop: spacing.xs } });
