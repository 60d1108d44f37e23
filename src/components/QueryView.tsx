import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { ListSkeleton } from './ListSkeleton';

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached or fresh, or else its offline, error or loading state. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton = <ListSkeleton />,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyView
        icon={WifiOffIcon}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return <ErrorView title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
