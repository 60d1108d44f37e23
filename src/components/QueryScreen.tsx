import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/services/api';
import { navigateBack } from '@/utils/navigation';

import { EmptyView } from './EmptyView';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type Props<Data> = ComponentProps<typeof QueryView<Data>> & {
  title?: string;
  /** Replaces the general view for an object that does not exist, or a link with a malformed ID. */
  notFoundView?: ReactNode;
};

/** A `QueryView` whose children render their own `Screen`. `title` heads the other states. */
export function QueryScreen<Data>({
  title,
  notFoundView = <NotFoundView />,
  ...props
}: Props<Data>): ReactNode {
  // This takes precedence over the data, because the cache keeps an object that has been removed.
  const isNotFound = hasErrorCode(props.query.error, 'not_found', 'invalid_request');
  if (props.query.data !== undefined && !isNotFound) return props.children(props.query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isNotFound ? notFoundView : <QueryView {...props} />}
    </Screen>
  );
}

function NotFoundView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={SearchXIcon}
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}
