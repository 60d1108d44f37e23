import { callApi } from '@/services/api';
import { isInCurrentYear } from '@/utils/dates';
import { formatIsoDate } from '@/utils/isoDates';

import type { IntentOf, Period } from '../intents/Intent';
import type { Answer, AnswerContext } from './Reply';

export async function answerBalance(
  { currency }: IntentOf<'get_balance'>,
  { t, formatter: { formatMoney } }: AnswerContext,
): Promise<Answer> {
  const { balances, displayCurrency, totalMinor } = await callApi((api) => api.GET('/wallet'));
  const link = { label: t('assistant.links.wallet'), route: '/wallet' };
  const requestedBalance = balances.find((balance) => balance.currency === currency);
  if (requestedBalance)
    return {
      text: t('assistant.answers.balance', { amount: formatMoney(requestedBalance) }),
      link,
    };

  const details = balances.map((balance) => ({
    label: t(`currencies.${balance.currency}`),
    value: formatMoney(balance),
  }));
  if (currency) return { text: t('assistant.answers.noBalance', { currency }), details, link };
  if (totalMinor === undefined) return { text: t('assistant.answers.balances'), details, link };
  return {
    text: t('assistant.answers.total', {
      amount: formatMoney({ currency: displayCurrency, amountMinor: totalMinor }),
    }),
    details,
    link,
  };
}

function describePeriod(
  { from, to }: Period,
  { t, formatter: { formatDate } }: AnswerContext,
): string {
  const today = formatIsoDate(new Date());
  const end = from <= today && today < to ? today : to;
  const style = isInCurrentYear(from) && isInCurrentYear(end) ? 'dayMonth' : 'date';
  return from === end
    ? t('assistant.answers.day', { date: formatDate(from, style) })
    : t('assistant.answers.period', {
        from: formatDate(from, style),
        to: formatDate(end, style),
      });
}

export async function answerSpending(
  { period, currency, transactionType, search }: IntentOf<'get_spending'>,
  context: AnswerContext,
): Promise<Answer> {
  const { t, formatter } = context;
  const query = { ...period, currency, type: transactionType, search };
  const { total, categories } = await callApi((api) =>
    api.GET('/assistant/spending', { params: { query } }),
  );

  const spendingKey = total ? 'spending' : 'spendingWithoutTotal';
  const summary = t(`assistant.answers.${categories.length > 0 ? spendingKey : 'noSpending'}`, {
    amount: total && formatter.formatMoney(total),
    period: describePeriod(period, context),
  });
  const filter = [transactionType && t(`transactions.types.${transactionType}`), search, currency]
    .filter(Boolean)
    .join(', ');
  return {
    text: filter ? `${summary} ${t('assistant.answers.spendingFilter', { filter })}` : summary,
    details: Array.from(new Set(categories.map(({ type }) => type)), (type) => ({
      label: t(`transactions.types.${type}`),
      value: categories
        .filter((category) => category.type === type)
        .map(({ amount }) => formatter.formatMoney(amount))
        .join(' + '),
    })),
    link: { label: t('assistant.links.transactions'), route: '/transactions' },
  };
}

export async function answerExchangeRate(
  intent: IntentOf<'get_exchange_rate'>,
  { t, formatter, profile: { displayCurrency } }: AnswerContext,
): Promise<Answer> {
  const { amountMinor, sourceCurrency = displayCurrency } = intent;
  const foreignCurrency = displayCurrency === 'USD' ? 'EUR' : 'USD';
  const targetCurrency =
    intent.targetCurrency ??
    (sourceCurrency === displayCurrency ? foreignCurrency : displayCurrency);
  const pair = { sourceCurrency, targetCurrency };
  const link = {
    label: t('assistant.links.exchange'),
    route: `/exchange?source=${sourceCurrency}&target=${targetCurrency}`,
  };
  const formatRate = (rate: string) => formatter.formatRate(sourceCurrency, targetCurrency, rate);

  if (!amountMinor) {
    const { rate, feePercent } = await callApi((api) =>
      api.GET('/rates/{sourceCurrency}/{targetCurrency}', { params: { path: pair } }),
    );
    return {
      text: t('assistant.answers.exchangeRate', { rate: formatRate(rate) }),
      details: [
        {
          label: t('assistant.answers.fee'),
          value: t('assistant.answers.percent', { value: formatter.formatDecimal(feePercent) }),
        },
      ],
      link,
    };
  }
  const quote = await callApi((api) =>
    api.POST('/quotes', { body: { ...pair, fixedSide: 'source', amountMinor } }),
  );
  return {
    text: t('assistant.answers.conversion', {
      source: formatter.formatMoney(quote.source),
      target: formatter.formatMoney(quote.target),
    }),
    details: [
      { label: t('assistant.answers.rate'), value: formatRate(quote.rate) },
      {
        label: t('assistant.answers.fee'),
        value: formatter.formatMoney({ currency: sourceCurrency, amountMinor: quote.feeMinor }),
      },
    ],
    link,
  };
}
