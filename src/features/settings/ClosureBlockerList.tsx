import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClockIcon from 'lucide-react-native/icons/clock';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import PackageIcon from 'lucide-react-native/icons/package';
import PhoneIcon from 'lucide-react-native/icons/phone';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Spinner } from '@/components/Spinner';
import { StepHeading } from '@/components/StepHeading';
import { SupportContact } from '@/features/security';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi, type Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';

type Blocker = Schemas['ClosureBlocker'];

const KIND_ICONS: Record<Blocker['kind'], LucideIcon> = {
  freeze: SnowflakeIcon,
  balance: WalletIcon,
  call_credit: PhoneIcon,
  debt: CreditCardIcon,
  loan: LandmarkIcon,
  pending_payment: ClockIcon,
  parcel: PackageIcon,
  call: PhoneIcon,
};

export function ClosureBlockerList({ blockers }: { blockers: Blocker[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const creditRefund = useMutation({
    mutationFn: () => callApi((api) => api.POST('/me/closure/call-credit-refund')),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  function getAction({ kind, amount, transactionId }: Blocker): (() => void) | undefined {
    switch (kind) {
      case 'freeze':
        return () => router.push('/settings/freeze');
      case 'balance':
        return () => router.push(`/balances/${amount?.currency}`);
      case 'call_credit':
        return creditRefund.mutate;
      case 'loan':
        return () => router.push('/loans');
      case 'pending_payment':
        return () => router.push(`/transactions/${transactionId}`);
      case 'parcel':
        return () => router.dismissTo('/parcels');
      case 'debt':
      case 'call':
        return undefined;
    }
  }

  function renderBlocker(blocker: Blocker) {
    const { kind, amount, transactionId } = blocker;
    const action = getAction(blocker);
    return (
      <ListItem
        key={transactionId ?? `${kind} ${amount?.currency}`}
        title={t(`closure.blockers.${kind}.title`, { amount: amount && formatMoney(amount) })}
        subtitle={t(`closure.blockers.${kind}.action`)}
        leading={<IconBadge icon={KIND_ICONS[kind]} tone="warning" />}
        accessory={kind === 'call_credit' && creditRefund.isPending && <Spinner />}
        hasChevron={action !== undefined}
        onPress={action}
      />
    );
  }

  return (
    <>
      <StepHeading title={t('closure.blockedTitle')} message={t('closure.blockedMessage')} />
      <ErrorBanner error={creditRefund.error} />
      <ListGroup>{blockers.map(renderBlocker)}</ListGroup>
      {blockers.some(({ kind }) => kind === 'debt') && <SupportContact />}
    </>
  );
}
