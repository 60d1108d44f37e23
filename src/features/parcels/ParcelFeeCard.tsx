import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { formatFee } from './fees';
import { formatEventDate } from './presentation';
import type { Parcel } from './types';

export function ParcelFeeCard({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { feeMinor, feeTransactionId, weightGrams } = parcel;
  const paidAt = parcel.events.find(({ status }) => status === 'in_transit')?.occurredAt;
  const feeText = feeMinor
    ? formatFee(feeMinor, formatter)
    : t(weightGrams ? 'parcels.fee.afterAddress' : 'parcels.fee.afterWeighing');

  const details = [
    { label: t('parcels.fee.label'), value: feeText },
    paidAt
      ? {
          label: t('parcels.fee.paid'),
          value: t('parcels.fee.paidOn', { date: formatEventDate(paidAt, formatter) }),
        }
      : { label: t('parcels.fee.due'), value: t('parcels.fee.dueAtDispatch') },
  ];
  if (parcel.isFeeRefunded) details.push({ label: t('parcels.fee.refunded'), value: feeText });

  return (
    <Card>
      <DetailList details={details} />
      {feeTransactionId ? (
        <View style={styles.link}>
          <TextButton
            label={t('parcels.fee.viewReceipt')}
            onPress={() => router.push(`/transactions/${feeTransactionId}`)}
          />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
