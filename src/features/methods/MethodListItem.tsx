import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { StatusBadge } from '@/components/StatusBadge';

import type { LinkedMethod } from './queries';

type Props = { method: LinkedMethod; onPress?: () => void };

export function MethodListItem({ method, onPress }: Props) {
  const { t } = useTranslation();
  const { kind, status, expiry } = method;

  function getSubtitle() {
    if (status === 'pending') return t('methods.pendingHint');
    if (status === 'declined') return method.failureReason;
    return expiry ? t('methods.validUntil', { expiry }) : t(`methods.kinds.${kind}`);
  }

  return (
    <ListItem
      title={method.label}
      subtitle={getSubtitle()}
      leading={
        <IconBadge
          icon={kind === 'card' ? CreditCardIcon : WalletIcon}
          tone={status === 'active' ? 'primary' : 'neutral'}
        />
      }
      trailing={
        status === 'active' ? (
          method.isDefault && <StatusBadge tone="primary" label={t('methods.default')} />
        ) : (
          <StatusBadge
            tone={status === 'pending' ? 'warning' : 'error'}
            label={t(`methods.statuses.${status}`)}
          />
        )
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
