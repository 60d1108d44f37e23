import '../../support/flashList';

import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { OpenRequestsScreen, OpenRequestsSection } from '@/features/moneyRequests';

import { profile, stubServer } from '../../support/fixtures';
import { peer } from '../chat/fixtures';
import { renderWithProviders } from '../chat/renderWithProviders';
import { createRequest } from './fixtures';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

const OPEN_REQUESTS = ['1', '2', '3', '4'].map((id) => ({ ...createRequest(peer, profile), id }));

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  stubServer(({ url }) => {
    const limit = Number(new URL(url).searchParams.get('limit'));
    return Response.json({ items: OPEN_REQUESTS.slice(0, limit) });
  });
  await renderWithProviders(<OpenRequestsSection />);
});
afterEach(() => jest.useRealTimers());

test('the wallet shows three of four open requests', () => {
  expect(screen.getAllByText('Dinner')).toHaveLength(3);
});

test('offline, the list also has the requests that the wallet omits', async () => {
  screen.unmount();
  onlineManager.setOnline(false);

  await renderWithProviders(<OpenRequestsScreen />);

  expect(screen.getAllByText('Dinner')).toHaveLength(4);
});
