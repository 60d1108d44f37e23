import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ConversionFooter } from '@/features/transfers/ConversionFooter';
import { useConversionForm } from '@/features/transfers/useConversionForm';
import type { Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import { createProblemResponse, stubServer } from '../../support/fixtures';

const quote: Schemas['Quote'] = {
  id: '01940000-0000-7000-8000-000000000003',
  source: { currency: 'EUR', amountMinor: 1000 },
  target: { currency: 'JPY', amountMinor: 1600 },
  rate: '160',
  feeMinor: 4,
  totalMinor: 1004,
  expiresAt: '2027-01-08T09:46:00Z',
};

const isQuoteRequest = ({ url }: Request) => url.endsWith('/quotes');
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function ExchangeFooter() {
  return <ConversionFooter form={useConversionForm({ source: 'EUR', target: 'JPY' }, 1000)} />;
}

async function renderFooter(createQuoteResponse: () => Response): Promise<Request[]> {
  const requests = stubServer((request) =>
    isQuoteRequest(request) ? createQuoteResponse() : new Promise(() => undefined),
  );
  render(
    <QueryClientProvider client={queryClient}>
      <ExchangeFooter />
    </QueryClientProvider>,
  );
  await advanceTime(500);
  return requests;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['keeps', 230, 1],
  ['replaces', 250, 2],
])(
  'opening the review %s a quote that is %d seconds old',
  async (_, ageSeconds, expectedRequestCount) => {
    const requests = await renderFooter(() => Response.json(quote));
    await advanceTime(ageSeconds * 1000);

    fireEvent.press(screen.getByRole('button', { name: 'Review' }));
    await advanceTime(500);

    expect(requests.filter(isQuoteRequest)).toHaveLength(expectedRequestCount);
  },
);

test('an amount that is too small to convert disables the button', async () => {
  await renderFooter(() => createProblemResponse(422, 'amount_too_small'));

  expect(screen.getByRole('button', { name: 'Change the amount' })).toBeDisabled();
});

test('a rate-limited quote can be retried', async () => {
  await renderFooter(() => createProblemResponse(429, 'rate_limited'));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
