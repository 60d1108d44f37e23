import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import SirenIcon from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Money } from '@/services/api';
import { createThemedStyles, fontFamily, radius, size, spacing, useTheme } from '@/theme';

import { DestinationFlag } from '../DestinationFlag';
import { formatCallRate } from '../presentation';
import { type CallRate, countAffordableMinutes } from '../queries';
import type { useDialler } from './useDialler';

type Props = { dialler: ReturnType<typeof useDialler>; onPaste: () => void };

/** The line below the number: its price, or why it cannot be called. */
export function DiallerStatus({ dialler, onPaste }: Props) {
  const { number, account, rate, blockedReason, errorMessage } = dialler;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function renderContent() {
    if (errorMessage) return <FieldError message={errorMessage} align="center" />;
    if (number.isEmergency)
      return <Banner tone="error" icon={SirenIcon} message={t('calls.dialler.emergency')} />;
    if (blockedReason) return <Banner message={blockedReason} />;
    if (rate) return <RateSummary rate={rate} credit={account?.credit} />;
    if (number.formattedText) return null;
    return (
      <View style={styles.centered}>
        <Chip
          label={t('calls.dialler.paste')}
          leading={<ClipboardPasteIcon size={size.iconSmall} color={colors.primary} />}
          onPress={onPaste}
        />
      </View>
    );
  }

  return <View style={styles.status}>{renderContent()}</View>;
}

function RateSummary({ rate, credit }: { rate: CallRate; credit: Money | undefined }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const parts = [formatCallRate(rate, t, formatter)];
  if (credit)
    parts.push(t('calls.minutesShort', { minutes: countAffordableMinutes(credit, rate) }));
  return (
    <View style={[styles.centered, styles.rate]}>
      <DestinationFlag countryCode={rate.country} diameter={size.icon} />
      <Text variant="detail" aria-live="polite" style={styles.rateText}>
        {parts.join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { minHeight: size.button, justifyContent: 'center', paddingVertical: spacing.xs },
  centered: { alignSelf: 'center', maxWidth: '100%' },
  rate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.actionBar,
    backgroundColor: colors.surface,
  },
  rateText: { flexShrink: 1, fontFamily: fontFamily.medium },
}));
