import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

type Props<Data> = {
  title: string;
  errorTitle: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** The frame of a list of the user's dates: its states without data, and "Add a date". */
export function DateListScreen<Data>({ title, errorTitle, query, children }: Props<Data>) {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={title}>
          <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
        </ScreenHeader>
      }
      footer={
        query.data !== undefined && (
          <Button label={t('facts.add')} onPress={() => router.push('/personal-details/new')} />
        )
      }
    >
      <QueryView query={query} errorTitle={errorTitle} skeleton={<ListSkeleton hasScreenInset />}>
        {children}
      </QueryView>
    </Screen>
  );
}
