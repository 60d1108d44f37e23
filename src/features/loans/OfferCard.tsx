import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CurrencyChip } from '@/components/CurrencyChip';
import { DetailList, DetailRow } from '@/components/DetailList';
import type { CurrencyCode } from '@/services/api';

import { LabelledAmount } from './LabelledAmount';
import type { LoanOffer } from './queries';
import { useLoanFormatter } from './useLoanFormatter';

type Props = {
  offer: LoanOffer;
  offers: LoanOffer[];
  onSelectCurrency: (currency: CurrencyCode) => void;
};

export function OfferCard({ offer, offers, onSelectCurrency }: Props) {
  const { t } = useTranslation();
  const { currency, minTermMonths, maxTermMonths } = offer;
  const { formatMinor, formatPercent } = useLoanFormatter(currency);
  const termText =
    minTermMonths === maxTermMonths
      ? t('loans.months', { count: maxTermMonths })
      : t('loans.termRange', { minTermMonths, maxTermMonths });
  return (
    <>
      <LabelledAmount
        label={t('loans.available')}
        currency={currency}
        amountMinor={offer.availableMinor}
      />
      <Card>
        {offers.length > 1 && (
          <DetailRow label={t('loans.borrowIn')}>
            <CurrencyChip
              label={t('loans.borrowIn')}
              value={currency}
              options={offers}
              onSelect={onSelectCurrency}
            />
          </DetailRow>
        )}
        <DetailList
          details={[
            { label: t('loans.limit'), value: formatMinor(offer.limitMinor) },
            { label: t('loans.rate'), value: formatPercent(offer.aprPercent) },
            { label: t('loans.term'), value: termText },
            { label: t('loans.earlyRepayment'), value: t('payments.free') },
          ]}
        />
      </Card>
    </>
  );
}
