import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, radius, spacing } from '@/theme';

import { formatWeight } from './fees';
import { formatEventDate, PARCEL_STATUSES } from './presentation';
import type { Parcel, ParcelStatus } from './types';

const LINE_WIDTH = 2;

type Step = { status: ParcelStatus; occurredAt?: string; note?: string };

/** Lists the recorded events, then the statuses still to come. A skipped status is omitted. */
export function ParcelTimeline({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const currentIndex = parcel.events.length - 1;
  const laterStatuses = PARCEL_STATUSES.slice(PARCEL_STATUSES.indexOf(parcel.status) + 1);
  const steps: Step[] = [...parcel.events, ...laterStatuses.map((status) => ({ status }))];

  function formatCaption({ status, occurredAt }: Step, index: number) {
    if (!occurredAt) {
      if (status === 'delivered') return t('parcels.lastStep');
      return index === currentIndex + 1 ? t('parcels.nextStep') : undefined;
    }
    const time = `${formatEventDate(occurredAt, formatter)}, ${formatter.formatDate(occurredAt, 'time')}`;
    return status === 'received_us' && parcel.weightGrams
      ? `${time} · ${formatWeight(parcel.weightGrams, formatter)}`
      : time;
  }

  return (
    <Card>
      <View role="list" aria-label={t('parcels.timeline')}>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          const caption = formatCaption(step, index);
          return (
            <View key={step.status} accessible role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.halo, index === currentIndex && styles.currentHalo]}>
                  <View style={[styles.dot, index <= currentIndex && styles.completed]} />
                </View>
                {!isLast && (
                  <View style={[styles.line, index < currentIndex && styles.completed]} />
                )}
              </View>
              <View style={[styles.text, !isLast && styles.spacedText]}>
                <Text variant="rowTitle" color={step.occurredAt ? 'text' : 'textMuted'}>
                  {step.status === 'received_us'
                    ? t('parcels.receivedStep')
                    : t(`parcels.statuses.${step.status}`)}
                </Text>
                {caption ? (
                  <Text variant="caption" color="textMuted">
                    {caption}
                  </Text>
                ) : null}
                {step.note ? (
                  <Text selectable variant="caption">
                    {step.note}
                  </Text>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  halo: { padding: spacing.xs, borderRadius: radius.full },
  currentHalo: { backgroundColor: colors.primarySoft },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radius.full,
    borderWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  line: { flex: 1, width: LINE_WIDTH, marginVertical: -spacing.xs, backgroundColor: colors.border },
  completed: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
}));
