import { formatDestination } from '@/features/calls';
import { describeParcel } from '@/features/parcels';
import { callApi, hasErrorCode, type Schemas } from '@/services/api';
import { getCountryName } from '@/utils/countries';

import type { IntentOf } from '../intents/Intent';
import { findBestMatches } from './findBestMatches';
import { type Answer, type AnswerContext, MAX_DETAIL_COUNT } from './Reply';

async function findCallRates({
  phoneNumber,
  countryCode = '',
}: IntentOf<'get_call_rate'>): Promise<Schemas['CallRate'][]> {
  if (phoneNumber) {
    try {
      return [await callApi((api) => api.POST('/call-rates/lookup', { body: { phoneNumber } }))];
    } catch (error) {
      if (hasErrorCode(error, 'call_rate_not_found', 'invalid_request')) return [];
      throw error;
    }
  }
  const { items } = await callApi((api) =>
    api.GET('/call-rates', { params: { query: { query: getCountryName(countryCode, 'en') } } }),
  );
  // A search for "Niger" also finds Nigeria.
  return items
    .filter(({ country = countryCode }) => country === countryCode)
    .slice(0, MAX_DETAIL_COUNT);
}

export async function answerCallRate(
  intent: IntentOf<'get_call_rate'>,
  { t, formatter: { formatMoney } }: AnswerContext,
): Promise<Answer> {
  const link = {
    label: t('assistant.links.calls'),
    route: intent.phoneNumber
      ? `/calls?number=${encodeURIComponent(intent.phoneNumber)}`
      : '/calls',
  };
  if (!intent.phoneNumber && !intent.countryCode) {
    const { credit } = await callApi((api) => api.GET('/call-account'));
    return { text: t('assistant.answers.callCredit', { amount: formatMoney(credit) }), link };
  }
  const rates = await findCallRates(intent);
  return {
    text: t(rates.length > 0 ? 'assistant.answers.callRates' : 'assistant.answers.noCallRate'),
    details: rates.map(({ destination, country, prefix, currency, perMinuteMinor }) => ({
      label: `${formatDestination(destination, country, t)} (+${prefix})`,
      value: formatMoney({ currency, amountMinor: perMinuteMinor }),
    })),
    link,
  };
}

export async function answerParcelStatus(
  { search = '' }: IntentOf<'get_parcel_status'>,
  { t, formatter }: AnswerContext,
): Promise<Answer> {
  const { items } = await callApi((api) => api.GET('/parcels'));
  const matches = findBestMatches(
    items,
    search,
    ({ description, store, trackingNumber }) => `${description} ${store} ${trackingNumber}`,
  );
  const parcels = (
    matches.length > 0 ? matches : items.filter(({ status }) => status !== 'delivered')
  )
    .slice(0, MAX_DETAIL_COUNT)
    .map((parcel) => ({ id: parcel.id, ...describeParcel(parcel, t, formatter) }));

  const [parcel] = parcels;
  if (parcel && parcels.length === 1) {
    return {
      text: t('assistant.answers.parcel', { title: parcel.title, status: parcel.statusLine }),
      link: { label: t('assistant.links.parcel'), route: `/parcels/${parcel.id}` },
    };
  }
  return {
    text: t(parcel ? 'assistant.answers.parcels' : 'assistant.answers.noParcels'),
    details: parcels.map(({ title, statusLabel }) => ({ label: title, value: statusLabel })),
    link: { label: t('assistant.links.parcels'), route: '/parcels' },
  };
}

export async function answerNextInstalment({
  t,
  formatter: { formatMoney, formatDate },
}: AnswerContext): Promise<Answer> {
  const { loans } = await callApi((api) => api.GET('/loans'));
  const [next] = loans
    .flatMap((loan) => (loan.nextInstalment ? [{ loan, ...loan.nextInstalment }] : []))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
  if (!next)
    return {
      text: t('assistant.answers.noInstalment'),
      link: { label: t('assistant.links.loans'), route: '/loans' },
    };

  const { id, currency, outstandingMinor } = next.loan;
  return {
    text: t(
      next.status === 'late' ? 'assistant.answers.lateInstalment' : 'assistant.answers.instalment',
      {
        amount: formatMoney({ currency, amountMinor: next.amountMinor - next.paidMinor }),
        date: formatDate(next.dueDate, 'longDate'),
      },
    ),
    details: [
      {
        label: t('assistant.answers.outstanding'),
        value: formatMoney({ currency, amountMinor: outstandingMinor }),
      },
    ],
    link: { label: t('assistant.links.loan'), route: `/loans/${id}` },
  };
}
