import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CopyIcon from 'lucide-react-native/icons/copy';
import PackageCheckIcon from 'lucide-react-native/icons/package-check';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlaneIcon from 'lucide-react-native/icons/plane';
import StampIcon from 'lucide-react-native/icons/stamp';
import TruckIcon from 'lucide-react-native/icons/truck';
import WarehouseIcon from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { HaloIcon } from '@/components/HaloIcon';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import { size, spacing, useTheme } from '@/theme';

import { DiscardParcelButton } from './DiscardParcelButton';
import { HoldActions } from './HoldActions';
import { HoldBanner } from './HoldBanner';
import { openHomeAddressForm } from './navigation';
import { ParcelFeeCard } from './ParcelFeeCard';
import { ParcelTimeline } from './ParcelTimeline';
import { describeParcel, formatTrackingNumber } from './presentation';
import { createParcelQuery, shippingAddressQuery, useParcelsQuery } from './queries';
import type { Parcel, ParcelStatus } from './types';
import { useCurrentShortfall } from './useCurrentShortfall';

const STATUS_ICONS: Record<ParcelStatus, LucideIcon> = {
  expected: TruckIcon,
  received_us: WarehouseIcon,
  in_transit: PlaneIcon,
  customs: StampIcon,
  delivered: PackageCheckIcon,
};

export function ParcelDetailScreen() {
  const { t } = useTranslation();
  const { parcelId } = useLocalSearchParams<{ parcelId: string }>();
  const query = useQuery(createParcelQuery(parcelId));
  return (
    <QueryScreen
      query={query}
      title={t('parcels.parcel')}
      errorTitle={t('parcels.detailLoadFailed')}
      notFoundView={
        <EmptyView
          icon={PackageXIcon}
          title={t('parcels.notFoundTitle')}
          message={t('parcels.notFoundMessage')}
          action={{ label: t('parcels.showAll'), onPress: () => router.dismissTo('/parcels') }}
        />
      }
    >
      {(parcel) => <ParcelDetail parcel={parcel} />}
    </QueryScreen>
  );
}

function ParcelDetail(props: { parcel: Parcel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const parcel = useCurrentShortfall(props.parcel);
  const { dataUpdatedAt } = useParcelsQuery();
  const { title, statusLabel, tone } = describeParcel(parcel, t, useFormatter());
  const isExpected = parcel.status === 'expected';
  const { data: shippingAddress } = useQuery(shippingAddressQuery);
  const needsHomeAddress = shippingAddress && !shippingAddress.homeAddress;

  function renderActions() {
    if (parcel.hold) return <HoldActions parcel={parcel} />;
    if (!needsHomeAddress && !isExpected) return null;
    return (
      <>
        {needsHomeAddress && (
          <Button label={t('parcels.homeAddress.set')} onPress={openHomeAddressForm} />
        )}
        {isExpected && <DiscardParcelButton parcel={parcel} />}
      </>
    );
  }

  const editButton = (
    <IconButton
      icon={PencilIcon}
      label={t('parcels.edit')}
      onPress={() => router.push(`/parcels/${parcel.id}/edit`)}
    />
  );
  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={title} actions={isExpected && editButton} />}
      footer={renderActions()}
    >
      <ConnectivityBanner updatedAtMs={dataUpdatedAt} />
      <HaloIcon icon={STATUS_ICONS[parcel.status]} tone={isExpected ? 'primary' : tone} />
      <View>
        <Text role="heading" variant="heading" align="center">
          {parcel.hold
            ? statusLabel
            : t(`parcels.headlines.${parcel.status}`, { city: parcel.destination?.city })}
        </Text>
        <Touchable
          accessibilityHint={t('common.copy', { label: t('parcels.form.trackingNumber') })}
          onPress={() => copyText(parcel.trackingNumber)}
          style={styles.trackingRow}
        >
          <Text variant="detail" color="textMuted" align="center" style={styles.trackingNumber}>
            {formatTrackingNumber(parcel.trackingNumber)}
          </Text>
          <CopyIcon size={size.iconSmall} color={colors.textMuted} />
        </Touchable>
      </View>
      {/* The fee of a held parcel must be visible without scrolling, beside its actions. */}
      {parcel.hold && (
        <>
          <HoldBanner parcel={parcel} />
          <ParcelFeeCard parcel={parcel} />
        </>
      )}
      <ParcelTimeline parcel={parcel} />
      {!parcel.hold && <ParcelFeeCard parcel={parcel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trackingRow: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  trackingNumber: { flexShrink: 1 },
});
