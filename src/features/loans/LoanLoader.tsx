import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';

import { type Loan, useLoanQuery } from './queries';

type Props = { title: string; children: (loan: Loan, updatedAtMs: number) => ReactNode };

/** Renders the screen of the route's loan once it has loaded. */
export function LoanLoader({ title, children }: Props) {
  const { t } = useTranslation();
  const query = useLoanQuery(useLocalSearchParams<{ loanId: string }>().loanId);
  return (
    <QueryScreen title={title} query={query} errorTitle={t('loans.loanLoadFailed')}>
      {(loan) => children(loan, query.dataUpdatedAt)}
    </QueryScreen>
  );
}
