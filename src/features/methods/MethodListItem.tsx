import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import type { Tone } from '@/theme';

import type { LinkedMethod } from './queries';

type Props = { method: LinkedMethod; onPress?: () => void };

export function MethodListItem({ method, onPress }: Props) {
  const { t } = useTranslation();
  const { kind, status, expiry } = method;

  function getSubtitle() {
    if (status === 'pending') return t('methods.pendingHint');
    if (status === 'declined') return method.failureReason;
    if (!expiry) return t(`methods.kinds.${kind}`);
    return t(status === 'expired' ? 'methods.wasValidUntil' : 'methods.validUntil', { expiry });
  }

  function getBadge(): { label: string; tone: Tone } | undefined {
    if (status === 'active')
      return method.isDefault ? { label: t('methods.default'), tone: 'primary' } : undefined;
    return {
      label: t(`methods.statuses.${status}`),
      tone: status === 'pending' ? 'warning' : 'error',
    };
  }

  const badge = getBadge();
  return (
    <ListItem
      title={method.label}
      subtitle={getSubtitle()}
      leading={
        <IconBadge icon={kind === 'card' ? CreditCardIcon : WalletIcon} tone={badge?.tone} />
      }
      badge={badge}
      onPress={onPress}
    />
  );
}
