import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';

/** Replaces a screen that needs the payment provider while the server has none. */
export function ProviderGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  if (useIsFeatureAvailable('paymentProvider')) return children;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyView
        icon={UnplugIcon}
        title={t('methods.unavailableTitle')}
        message={t('methods.unavailableMessage')}
      />
    </Screen>
  );
}
