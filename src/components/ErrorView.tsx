import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

import { EmptyView } from './EmptyView';

type Props = { title: string; error: unknown; onRetry: () => void };

export function ErrorView({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  return (
    <EmptyView
      icon={CloudOffIcon}
      title={title}
      message={formatError(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
