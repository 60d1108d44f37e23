import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { type Loan, useLoanQuery } from './queries';

type Props = { title: string; children: (loan: Loan, updatedAtMs: number) => ReactNode };

/** Renders the screen of the route's loan once it has loaded, and a screen with the query's state before. */
export function LoanLoader({ title, children }: Props) {
  const { t } = useTranslation();
  const query = useLoanQuery(useLocalSearchParams<{ loanId: string }>().loanId);
  if (query.data) return children(query.data, query.dataUpdatedAt);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} errorTitle={t('loans.loanLoadFailed')}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
