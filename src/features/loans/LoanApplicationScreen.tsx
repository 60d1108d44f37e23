import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { parseCurrencyCode } from '@/config/currencies';

import { LoanReviewStep, type ReviewedApplication } from './LoanReviewStep';
import { LoanTermsStep } from './LoanTermsStep';
import { NoOfferView } from './NoOfferView';
import { type LoanOffer, useLoansQuery } from './queries';
import { selectOffer } from './rules';
import { useApplicationForm } from './useApplicationForm';

export function LoanApplicationScreen() {
  const { t } = useTranslation();
  const { currency } = useLocalSearchParams<{ currency?: string }>();
  const query = useLoansQuery();
  const offer = selectOffer(query.data?.offers ?? [], parseCurrencyCode(currency));
  if (offer) return <ApplicationSteps key={offer.currency} offer={offer} />;
  return (
    <Screen header={<ScreenHeader title={t('loans.borrow')} />}>
      <QueryView query={query} errorTitle={t('loans.loadFailed')}>
        {() => <NoOfferView />}
      </QueryView>
    </Screen>
  );
}

function ApplicationSteps({ offer }: { offer: LoanOffer }) {
  const form = useApplicationForm(offer);
  const [application, setApplication] = useState<ReviewedApplication>();
  // All attempts share one key, also with edited terms, so a lost response cannot lead to two loans.
  const [idempotencyKey] = useState(randomUUID);
  return application ? (
    <LoanReviewStep
      {...application}
      idempotencyKey={idempotencyKey}
      onBack={() => setApplication(undefined)}
    />
  ) : (
    <LoanTermsStep
      form={form}
      onReview={(preview) => setApplication({ terms: form.terms, preview })}
    />
  );
}
