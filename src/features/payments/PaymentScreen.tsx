import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { BalanceList, useWalletQuery } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A `Screen` that takes a payment. Offline it shows the cached balances instead of its content. */
export function PaymentScreen(props: ComponentProps<typeof Screen>) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { data: wallet, dataUpdatedAt } = useWalletQuery();
  if (useIsOnline()) return <Screen {...props} />;

  return (
    <Screen header={props.header}>
      <EmptyView
        icon={WifiOffIcon}
        title={t('payments.blockedTitle')}
        message={t('payments.blockedMessage')}
      />
      {wallet && wallet.balances.length > 0 && (
        <Section title={t('payments.balancesAsOf', { time: formatTimestamp(dataUpdatedAt) })}>
          <BalanceList wallet={wallet} />
        </Section>
      )}
    </Screen>
  );
}
