import { useState } from 'react';

import { parseCurrencyCode } from '@/config/currencies';
import type { LinkedMethod } from '@/features/methods';
import { useDefaultSourceCurrency } from '@/features/wallet';
import { useAmountInput } from '@/hooks/useAmountInput';
import { parseAmountMinorParam } from '@/utils/routeParams';

import { calculateFeeMinor } from './amounts';
import { findDefaultOption, listChannels, listFundingOptions } from './fundingOptions';
import {
  type CountryRule,
  type FundingDirection,
  useAllowanceQuery,
  useRecentBeneficiariesQuery,
} from './queries';

export type FundingParams = {
  country?: string;
  channel?: string;
  currency?: string;
  amountMinor?: string;
  isForShortfall?: string;
};

export type FundingFormOptions = {
  direction: FundingDirection;
  rule: CountryRule;
  methods: LinkedMethod[];
  params: FundingParams;
};

export type FundingForm = ReturnType<typeof useFundingForm>;

export function useFundingForm({ direction, rule, methods, params }: FundingFormOptions) {
  const [selectedKey, selectOption] = useState(params.channel);
  const [selectedCurrency, selectCurrency] = useState(parseCurrencyCode(params.currency));

  const channels = listChannels(rule, direction);
  const options = listFundingOptions(channels, methods);
  const option =
    options.find(({ key }) => key === selectedKey) ??
    findDefaultOption(options, channels, direction);
  // A bank or an agent takes only the country's currency.
  const canSelectCurrency = !option || option.method !== undefined;
  const currency = (canSelectCurrency && selectedCurrency) || rule.dailyLimit.currency;

  const amountInput = useAmountInput(currency, parseAmountMinorParam(params.amountMinor));
  const [typedCurrency, setTypedCurrency] = useState(selectedCurrency ?? currency);
  if (typedCurrency !== currency) {
    setTypedCurrency(currency);
    amountInput.setText('');
  }

  const amountMinor = amountInput.amountMinor ?? 0;
  const feeMinor = calculateFeeMinor(amountMinor, rule.feePercent);
  const sourceCurrency = useDefaultSourceCurrency(currency, Math.max(amountMinor + feeMinor, 1));
  const allowanceQuery = useAllowanceQuery({ direction, country: rule.country, currency });
  const remaining = allowanceQuery.data?.remaining;
  const recentBeneficiary = useRecentBeneficiariesQuery(direction === 'cashout').data?.find(
    ({ country, channel }) => country === rule.country && channel === option?.channel,
  )?.beneficiary;

  return {
    direction,
    isForShortfall: Boolean(params.isForShortfall),
    rule,
    channels,
    options,
    option,
    selectOption,
    canSelectCurrency,
    selectCurrency,
    amountInput,
    amount: { currency, amountMinor },
    fee: { currency, amountMinor: feeMinor },
    total: { currency, amountMinor: amountMinor + feeMinor },
    /** The balance that pays a cash-out, unless the user picks another during review. */
    sourceCurrency,
    remaining,
    allowanceError: allowanceQuery.error,
    isOverLimit: remaining !== undefined && amountMinor > remaining.amountMinor,
    recentBeneficiary,
  };
}
