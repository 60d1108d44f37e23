import { screen } from '@testing-library/react-native';

import { MoneyRequestHost, OpenRequestsSection } from '@/features/moneyRequests';
import { MoneyRequestCard } from '@/features/moneyRequests/MoneyRequestCard';
import type { MoneyRequest } from '@/features/moneyRequests/queries';
import { UnknownRequesterBanner } from '@/features/moneyRequests/UnknownRequesterBanner';
import type { UserSummary } from '@/services/api';

import { profile, stubServer } from '../../support/fixtures';
import { createChat, peer } from '../chat/fixtures';
import { pressButton, renderWithProviders } from '../chat/renderWithProviders';
import { createRequest } from './fixtures';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const CLOSED_STATUSES = [
  ['declined', 'Declined'],
  ['cancelled', 'Cancelled'],
  ['expired', 'Expired'],
] as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(CLOSED_STATUSES)('the card of a request with status %s', (status, expectedLabel) => {
  beforeEach(() =>
    renderWithProviders(<MoneyRequestCard request={createRequest(peer, profile, status)} />),
  );

  test('shows the status', () => {
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('has no button', () => {
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

test.each([
  ['cancel', createRequest(profile, peer), 'Cancel request', 'Cancel request'],
  ['decline', createRequest(peer, profile), 'Decline', 'Decline request'],
])('a card can %s its request', async (action, request, buttonLabel, confirmationLabel) => {
  const httpRequests = stubServer(() => new Promise(() => undefined));
  await renderWithProviders(
    <>
      <MoneyRequestCard request={request} />
      <MoneyRequestHost />
    </>,
  );
  await pressButton(buttonLabel);

  await pressButton(confirmationLabel);

  expect(httpRequests.map(({ url }) => new URL(url).pathname)).toContain(
    `/money-requests/request-1/${action}`,
  );
});

describe('the unknown requester banner', () => {
  function renderBanner({ isPeerUnknown = false, isMemberUnknown = false }) {
    stubServer(({ url }) => {
      if (url.endsWith('/blocked-users')) return Response.json({ items: [] });
      if (url.endsWith('/members')) {
        return Response.json({
          items: [{ user: peer, role: 'owner', isUnknown: isMemberUnknown }],
        });
      }
      return Response.json({ ...createChat(1), isPeerUnknown });
    });
    return renderWithProviders(<UnknownRequesterBanner request={createRequest(peer, profile)} />);
  }

  test.each([{ isPeerUnknown: true }, { isMemberUnknown: true }])(
    'appears for %j',
    async (state) => {
      await renderBanner(state);

      expect(screen.getByText('Unknown sender')).toBeOnTheScreen();
    },
  );

  test('is absent for a known requester', async () => {
    await renderBanner({});

    expect(screen.queryByText('Unknown sender')).toBeNull();
  });
});

describe('the wallet’s row of a split bill', () => {
  function createSplit(requester: UserSummary, payer: UserSummary): MoneyRequest {
    return {
      ...createRequest(requester, payer),
      total: { currency: 'EUR', amountMinor: 100_00 },
      shares: [
        { payer, amountMinor: 25_00, status: 'open' },
        { payer: { ...peer, id: 'user-3' }, amountMinor: 25_00, status: 'open' },
        { payer: { ...peer, id: 'user-4' }, amountMinor: 25_00, status: 'paid' },
      ],
    };
  }

  test.each([
    ['the requester the sum of the open shares', createSplit(profile, peer), '€50.00'],
    ['a payer that payer’s share', createSplit(peer, profile), '€25.00'],
  ])('shows %s', async (_description, request, expectedAmount) => {
    stubServer(() => Response.json({ items: [request] }));

    await renderWithProviders(<OpenRequestsSection />);

    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  });
});
