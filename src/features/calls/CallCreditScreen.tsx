import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountEntryCard } from '@/components/AmountEntryCard';
import { AmountKeypad } from '@/components/AmountKeypad';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DetailList } from '@/components/DetailList';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { AmountDueSheet, PaymentScreen } from '@/features/payments';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas } from '@/services/api';
import { spacing } from '@/theme';
import { formatMoneyParts } from '@/utils/money';
import { normalizePhoneNumber } from '@/utils/phone';

import { PhoneCallsUnavailableView } from './PhoneCallsUnavailableView';
import { formatCallRate } from './presentation';
import { countAffordableMinutes, useCallAccountQuery, useCallRateQuery } from './queries';

const PRESET_AMOUNTS_MINOR = [500, 1000, 2000];

export function CallCreditScreen() {
  const { t } = useTranslation();
  const accountQuery = useCallAccountQuery();
  const isAvailable = useIsFeatureAvailable('phoneCalls');
  if (accountQuery.data && isAvailable) return <CreditPurchase account={accountQuery.data} />;
  return (
    <PaymentScreen header={<ScreenHeader title={t('calls.credit.title')} />}>
      <QueryView query={accountQuery} errorTitle={t('calls.credit.loadFailed')}>
        {() => <PhoneCallsUnavailableView />}
      </QueryView>
    </PaymentScreen>
  );
}

function CreditPurchase({ account: { credit, recentRate } }: { account: Schemas['CallAccount'] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatErrorCode, locale } = formatter;
  const { number } = useLocalSearchParams<{ number?: string }>();
  const { data: dialledRate } = useCallRateQuery(
    normalizePhoneNumber(String(number ?? ''), useProfile().homeCountry) ?? undefined,
  );
  const input = useAmountInput(credit.currency);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const rate = dialledRate ?? recentRate;
  const amount = { currency: credit.currency, amountMinor: input.amountMinor ?? 0 };
  const newCredit = { ...credit, amountMinor: credit.amountMinor + amount.amountMinor };
  const creditDetail = {
    label: t(input.amountMinor ? 'calls.credit.afterPurchase' : 'calls.credit.current'),
    value: formatMoney(newCredit),
  };
  const minuteDetail = rate && {
    label: formatCallRate(rate, t, formatter),
    value: t('calls.minutesShort', { minutes: countAffordableMinutes(newCredit, rate) }),
  };

  function formatPreset(amountMinor: number): string {
    const { prefix, integer, fraction, suffix } = formatMoneyParts(
      { ...credit, amountMinor },
      locale,
    );
    return prefix + integer + (/[1-9]/.test(fraction) ? fraction : '') + suffix;
  }

  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('calls.credit.title')} />}
        footer={
          <>
            <AmountKeypad input={input} />
            <Button
              label={t(input.amountMinor ? 'calls.credit.review' : 'calls.credit.enterAmount')}
              isDisabled={!input.amountMinor}
              onPress={() => setIsReviewOpen(true)}
            />
          </>
        }
      >
        {dialledRate && countAffordableMinutes(credit, dialledRate) === 0 && (
          <Banner message={formatErrorCode('call_credit_insufficient')} />
        )}
        <AmountEntryCard
          label={t('calls.credit.amount', { currency: credit.currency })}
          input={input}
        >
          <View style={styles.presets}>
            {PRESET_AMOUNTS_MINOR.map((amountMinor) => (
              <Chip
                key={amountMinor}
                label={formatPreset(amountMinor)}
                isSelected={amountMinor === input.amountMinor}
                onPress={() => input.setAmountMinor(amountMinor)}
              />
            ))}
          </View>
        </AmountEntryCard>
        <Card>
          <DetailList details={minuteDetail ? [creditDetail, minuteDetail] : [creditDetail]} />
        </Card>
      </PaymentScreen>
      <AmountDueSheet
        isOpen={isReviewOpen}
        onClose={() => setIsReviewOpen(false)}
        title={t('calls.credit.title')}
        amountDue={amount}
        details={[{ label: t('calls.credit.added'), value: formatMoney(amount) }]}
        createRequest={(quoteId) => (api, header) =>
          api.POST('/call-credit/purchases', { params: { header }, body: { ...amount, quoteId } })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
