import { useQuery } from '@tanstack/react-query';
import CopyIcon from 'lucide-react-native/icons/copy';
import HouseIcon from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailList';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { size, spacing, useTheme } from '@/theme';

import { buildUsAddress, formatHomeAddress, formatUsAddress, type UsAddress } from './addresses';
import { FeeCalculator } from './FeeCalculator';
import { openHomeAddressForm } from './navigation';
import { shippingAddressQuery, tariffsQuery } from './queries';
import type { HomeAddress } from './types';

const FIELD_NAMES = ['name', 'street', 'suite', 'city', 'state', 'postalCode', 'phone'] as const;

export function UsAddressScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const copyText = useCopyText();
  const addressQuery = useQuery(shippingAddressQuery);
  const tariffs = useQuery(tariffsQuery).data ?? [];
  const usAddress = addressQuery.data && buildUsAddress(profile.displayName, addressQuery.data);

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('parcels.usAddress.title')} />}
      footer={
        usAddress && (
          <Button
            icon={CopyIcon}
            label={t('parcels.usAddress.copy')}
            onPress={() => copyText(formatUsAddress(usAddress))}
          />
        )
      }
    >
      <QueryView query={addressQuery} errorTitle={t('parcels.usAddress.loadFailed')}>
        {({ homeAddress }) => (
          <>
            {usAddress ? (
              <AddressFieldList address={usAddress} />
            ) : (
              <Banner message={t('parcels.usAddress.unavailable')} />
            )}
            <Section title={t('parcels.homeAddress.title')}>
              <HomeAddressRow address={homeAddress} />
            </Section>
            {tariffs.length > 0 && (
              <Section title={t('parcels.calculator.title')}>
                <FeeCalculator
                  tariffs={tariffs}
                  defaultCountryCode={homeAddress?.country ?? profile.homeCountry}
                />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AddressFieldList({ address }: { address: UsAddress }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{t('parcels.usAddress.hint')}</Text>
      <ListGroup>
        {FIELD_NAMES.map((name) =>
          address[name] ? (
            <CopyableRow key={name} label={t(`parcels.usAddress.${name}`)} value={address[name]} />
          ) : null,
        )}
      </ListGroup>
    </>
  );
}

function CopyableRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`${t('common.copy', { label })}: ${value}`}
      onPress={() => copyText(value)}
      style={styles.row}
    >
      <View style={styles.rowText}>
        <DetailRow label={label}>
          <Text variant="rowTitle" align="right">
            {value}
          </Text>
        </DetailRow>
      </View>
      <CopyIcon size={size.iconSmall} color={colors.primary} />
    </Touchable>
  );
}

function HomeAddressRow({ address }: { address: HomeAddress | undefined }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  return (
    <ListGroup>
      <ListItem
        hasChevron
        title={address?.recipientName ?? t('parcels.homeAddress.set')}
        subtitle={
          address
            ? formatHomeAddress(address, formatCountry(address.country))
            : t('parcels.homeAddress.missing')
        }
        leading={<IconBadge icon={HouseIcon} />}
        onPress={openHomeAddressForm}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  rowText: { flex: 1 },
});
