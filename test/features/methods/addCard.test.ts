import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { addCard } from '@/features/methods/queries';
import { redirectCardFormReturn } from '@/features/methods/redirectCardFormReturn';
import { getAdapters, provideAdapters } from '@/services/adapters';
import { webBrowser } from '@/services/device/webBrowser';

import { stubServer } from '../../support/fixtures';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel', DISMISS: 'dismiss' },
}));

const SETUP = {
  methodId: 'card-id',
  formUrl: 'http://127.0.0.1/form',
  returnUrl: 'tidewire://card-form-return',
};
const openSession = jest.mocked(openAuthSessionAsync);

function stubCardSetup(card: object) {
  stubServer(({ url }) => Response.json(url.endsWith('/cards') ? SETUP : card));
}

beforeEach(() => {
  provideAdapters({ ...getAdapters(), webBrowser });
  openSession.mockResolvedValue({ type: 'success', url: SETUP.returnUrl });
});

test('a submitted card is returned although the browser reports a dismissal', async () => {
  stubCardSetup({ status: 'active' });
  openSession.mockResolvedValue({ type: WebBrowserResultType.DISMISS });

  await expect(addCard()).resolves.toEqual({ status: 'active' });
});

test('cancelling the form returns no card and no error', async () => {
  stubCardSetup({ status: 'pending' });
  openSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await expect(addCard()).resolves.toBeUndefined();
});

test('a declined card fails with the provider’s reason', async () => {
  stubCardSetup({ status: 'declined', failureReason: 'Card reported lost.' });

  await expect(addCard()).rejects.toMatchObject({
    code: 'method_declined',
    parameters: { reason: 'Card reported lost.' },
  });
});

test('a browser that cannot open fails the setup', async () => {
  stubCardSetup({ status: 'pending' });
  openSession.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(addCard()).rejects.toThrow('No matching browser activity found');
});

test.each([
  [SETUP.returnUrl, false, null],
  [SETUP.returnUrl, true, '/methods'],
  ['tidewire://send?handle=leo', false, 'tidewire://send?handle=leo'],
])('the link %s with initial=%s leads to %s', (path, initial, expectedPath) => {
  expect(redirectCardFormReturn({ path, initial })).toBe(expectedPath);
});
