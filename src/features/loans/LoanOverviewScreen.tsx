import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useProfile } from '@/hooks/useProfile';

import { LoanListItem } from './LoanListItem';
import { NoOfferView } from './NoOfferView';
import { OfferCard } from './OfferCard';
import { type Loan, useLoansQuery } from './queries';
import { isOpenLoan, selectOffer } from './rules';

export function LoanOverviewScreen() {
  const { t } = useTranslation();
  const query = useLoansQuery();
  const [currency, setCurrency] = useState(useProfile().displayCurrency);
  const offer = selectOffer(query.data?.offers ?? [], currency);
  const overdueLoan = query.data?.loans.find(({ status }) => status === 'overdue');

  function renderFooter() {
    if (overdueLoan) {
      return (
        <Button
          label={t('loans.payLate')}
          onPress={() => router.push(`/loans/${overdueLoan.id}`)}
        />
      );
    }
    if (!offer) return undefined;
    const isLimitReached = offer.availableMinor < offer.minMinor;
    return (
      <Button
        label={t(isLimitReached ? 'loans.limitReached' : 'loans.borrow')}
        isDisabled={isLimitReached}
        onPress={() => router.push(`/loans/apply?currency=${offer.currency}`)}
      />
    );
  }

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title={t('loans.title')} />}
      footer={renderFooter()}
    >
      <QueryView query={query} errorTitle={t('loans.loadFailed')}>
        {({ offers, loans }) => (
          <>
            <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
            {overdueLoan && <Banner tone="error" message={t('loan_overdue', { ns: 'errors' })} />}
            {offer && !overdueLoan && (
              <OfferCard offer={offer} offers={offers} onSelectCurrency={setCurrency} />
            )}
            {!offer && loans.length === 0 && <NoOfferView />}
            <LoanSection title={t('loans.openLoans')} loans={loans.filter(isOpenLoan)} />
            <LoanSection
              title={t('loans.closedLoans')}
              loans={loans.filter((loan) => !isOpenLoan(loan))}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function LoanSection({ title, loans }: { title: string; loans: Loan[] }) {
  if (loans.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {loans.map((loan) => (
          <LoanListItem key={loan.id} loan={loan} />
        ))}
      </ListGroup>
    </Section>
  );
}
