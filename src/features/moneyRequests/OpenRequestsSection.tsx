import { router } from 'expo-router';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { HIDDEN_AMOUNT } from '@/components/AmountDisplay';
import { UserAvatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { usePreferencesStore } from '@/store/preferencesStore';

import {
  describeStatus,
  getCounterparty,
  getOutstandingAmount,
  getUserPosition,
} from './describeRequest';
import { type MoneyRequest, useRecentRequestsQuery } from './queries';

const WALLET_REQUEST_COUNT = 3;

function openRequestList(): void {
  router.push('/requests');
}

/** The wallet's newest open requests. Without any, it renders nothing. */
export function OpenRequestsSection() {
  const { t } = useTranslation();
  const { data: requests = [] } = useRecentRequestsQuery();
  if (requests.length === 0) return null;
  return (
    <Section
      title={t('moneyRequests.openTitle')}
      action={{ label: t('moneyRequests.seeAll'), onPress: openRequestList }}
    >
      <ListGroup>
        {requests.slice(0, WALLET_REQUEST_COUNT).map((request) => (
          <RequestListItem key={request.id} request={request} />
        ))}
      </ListGroup>
    </Section>
  );
}

function RequestListItem({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const userId = useProfile().id;
  const isAmountHidden = usePreferencesStore((state) => state.areBalancesHidden);
  const { canPay } = getUserPosition(request, userId);
  const counterparty = getCounterparty(request, userId);
  return (
    <ListItem
      title={counterparty?.displayName ?? t('moneyRequests.splitBill')}
      subtitle={request.note || describeStatus(request, userId, t).label}
      leading={counterparty ? <UserAvatar user={counterparty} /> : <IconBadge icon={UsersIcon} />}
      trailing={
        <>
          <Text isTabular variant="rowTitle">
            {isAmountHidden ? HIDDEN_AMOUNT : formatMoney(getOutstandingAmount(request, userId))}
          </Text>
          <Text variant="caption" color={canPay ? 'warning' : 'textMuted'}>
            {t(canPay ? 'moneyRequests.toPay' : 'moneyRequests.toReceive')}
          </Text>
        </>
      }
      onPress={openRequestList}
    />
  );
}
