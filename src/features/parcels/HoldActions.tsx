import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useWalletQuery } from '@/features/wallet';
import { spacing } from '@/theme';

import { DiscardParcelButton } from './DiscardParcelButton';
import { FEE_CURRENCY } from './fees';
import { ForwardingAuthorizationSheet } from './ForwardingAuthorizationSheet';
import { openHomeAddressForm, openTopUp } from './navigation';
import { shippingAddressQuery, useAcceptParcelMutation } from './queries';
import type { Parcel } from './types';

/** The buttons that resolve the hold of `parcel`. */
export function HoldActions({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  switch (parcel.hold?.reason) {
    case 'acceptance_required':
      return <AcceptanceActions parcel={parcel} />;
    case 'insufficient_funds':
      return <ShortfallActions missingMinor={parcel.hold.missingMinor} />;
    case 'tariff_increased':
      return <TariffActions />;
    case 'address_missing':
      return <Button label={t('parcels.homeAddress.set')} onPress={openHomeAddressForm} />;
    case 'destination_unsupported':
      return <Button label={t('parcels.homeAddress.change')} onPress={openHomeAddressForm} />;
    case 'account_frozen':
      return (
        <Button label={t('common.openSettings')} onPress={() => router.push('/settings/freeze')} />
      );
    default:
      return null;
  }
}

function AcceptanceActions({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const acceptance = useAcceptParcelMutation(parcel.id);
  return (
    <>
      <ErrorBanner error={acceptance.error} />
      <Button
        label={t('parcels.accept')}
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
      <DiscardParcelButton parcel={parcel} />
    </>
  );
}

function ShortfallActions({ missingMinor }: { missingMinor: number | undefined }) {
  const { t } = useTranslation();
  const canExchange = useWalletQuery().data?.balances.some(
    ({ currency, amountMinor }) => currency !== FEE_CURRENCY && amountMinor > 0,
  );
  if (!missingMinor) return null;
  return (
    <View style={styles.row}>
      {canExchange && (
        <Button
          variant="secondary"
          label={t('parcels.exchange')}
          onPress={() =>
            router.push(`/exchange?target=${FEE_CURRENCY}&targetAmountMinor=${missingMinor}`)
          }
          style={styles.button}
        />
      )}
      <Button
        label={t('parcels.topUp')}
        onPress={() => openTopUp(missingMinor)}
        style={styles.button}
      />
    </View>
  );
}

function TariffActions() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const homeAddress = useQuery(shippingAddressQuery).data?.homeAddress;
  return (
    <>
      <Button
        label={t('parcels.homeAddress.reviewPrices')}
        onPress={homeAddress ? () => setIsSheetOpen(true) : openHomeAddressForm}
      />
      {homeAddress && (
        <ForwardingAuthorizationSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          homeAddress={homeAddress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
