import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { CurrencyCode, Schemas } from '@/services/api';
import { createThemedStyles, size, spacing, useTheme } from '@/theme';
import { getUserName } from '@/utils/userNames';

import { getRequesterShareMinor } from './describeRequest';
import type { MoneyRequest } from './queries';

type Share = Schemas['MoneyRequestShare'];

const COLLAPSED_SHARE_COUNT = 5;

/** Shows who has paid a split bill. The requester's own share counts as paid. */
export function ShareList({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const requesterShare: Share = {
    payer: request.requester,
    amountMinor: getRequesterShareMinor(request),
    status: 'paid',
  };
  const shares = [requesterShare, ...request.shares].filter(({ amountMinor }) => amountMinor > 0);
  const visibleShares = isExpanded ? shares : shares.slice(0, COLLAPSED_SHARE_COUNT);

  return (
    <View style={styles.list}>
      <Text variant="badge" color="textMuted">
        {t('moneyRequests.splitProgress', {
          paidCount: shares.filter(({ status }) => status === 'paid').length,
          shareCount: shares.length,
          total: formatMoney(request.total),
        })}
      </Text>
      {visibleShares.map((share) => (
        <ShareRow key={share.payer.id} share={share} currency={request.total.currency} />
      ))}
      {visibleShares.length < shares.length && (
        <TextButton label={t('moneyRequests.showEveryone')} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

function ShareRow({ share, currency }: { share: Share; currency: CurrencyCode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { payer, amountMinor, status } = share;
  const name = payer.id === useProfile().id ? t('moneyRequests.you') : getUserName(payer, t);
  const amountText = useFormatter().formatMoney({ currency, amountMinor });
  const UnpaidIcon = status === 'open' ? ClockIcon : CircleXIcon;
  return (
    <View
      accessible
      aria-label={`${name}, ${amountText}, ${t(`moneyRequests.statuses.${status}`)}`}
      style={styles.row}
    >
      {status === 'paid' ? (
        <CircleCheckIcon size={size.iconSmall} color={colors.success} />
      ) : (
        <UnpaidIcon size={size.iconSmall} color={colors.textMuted} />
      )}
      <Text variant="detail" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text isTabular variant="detail" color={status === 'paid' ? 'success' : 'textMuted'}>
        {status === 'declined' ? t('moneyRequests.statuses.declined') : amountText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
