// One file holds these tests, because each test file would load every screen again.
import {
  typePin,
  flushUpdates,
  launchApp,
  pressControl,
  storeQueries,
  storeSession,
} from './launchApp';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createProblemResponse, stubServer, transaction } from '../support/fixtures';

jest.mock('@/services/realtime/connection');
// With a cold cache, Jest transforms React Native's lazily loaded components inside the first tests.
jest.setTimeout(120_000);

const KEYPAD_LABELS = [...'0123456789', 'Delete last digit'];

const wallet = {
  displayCurrency: 'EUR',
  totalMinor: 123_456,
  balances: [{ currency: 'EUR', amountMinor: 123_456, displayAmountMinor: 123_456 }],
};

async function launchUnlockedApp(initialUrl?: string): Promise<void> {
  await storeSession();
  await launchApp(initialUrl);
  await typePin();
}

/** Answers requests for `path`, and leaves all others pending. */
function stubRoute(path: string, createResponse: () => Response): void {
  stubServer(({ url }) =>
    new URL(url).pathname === path ? createResponse() : new Promise(() => undefined),
  );
}

/** Returns the labels of the controls that `action` renders again, which replaces their props. */
async function listRenderedControls(labels: string[], action: () => Promise<void>) {
  const getProps = (label: string): unknown => screen.getByLabelText(label).props;
  const previousProps = labels.map(getProps);
  await action();
  return labels.filter((label, index) => getProps(label) !== previousProps[index]);
}

beforeEach(() => {
  // The server never responds.
  stubServer(() => new Promise(() => undefined));
});
afterEach(() => jest.useRealTimers());

describe('navigation', () => {
  test('a signed-out launch shows the sign-in screen, whatever the link', async () => {
    await launchApp('/settings');

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('each tab opens its screen', async () => {
    await launchUnlockedApp();

    for (const title of ['Wallet', 'Chats', 'Calls', 'Parcels']) {
      fireEvent.press(screen.getByText(title));
      await flushUpdates();
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    }
  });

  test('a deep link mounts nothing before the unlock', async () => {
    await storeSession();

    await launchApp('/settings');

    expect(screen.getByText('Welcome back, Maya')).toBeOnTheScreen();
    expect(screen.queryByText('Settings', { includeHiddenElements: true })).toBeNull();
  });

  test('a deep link opens after the unlock', async () => {
    await launchUnlockedApp('/settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('a deep link to a removed object offers a way back, not a retry', async () => {
    stubRoute(`/loans/${transaction.id}`, () => createProblemResponse(404, 'not_found'));

    await launchUnlockedApp(`/loans/${transaction.id}`);

    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  test('a new root view on a running JavaScript context starts locked', async () => {
    await launchUnlockedApp();
    screen.unmount();

    await launchApp();

    expect(screen.getByText('Welcome back, Maya')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('the hardware back button acts as the header’s button', async () => {
    await storeSession();
    await launchApp();
    fireEvent.press(screen.getByText('Forgot PIN?'));

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Welcome back, Maya')).toBeOnTheScreen();
  });
}

describe('rendering cost', () => {
  test('Home shows the cached balance without a response from the server', async () => {
    await storeQueries([
      [['wallet'], wallet],
      [['widgets'], [{ type: 'balances', color: 'blue' }]],
    ]);

    await launchUnlockedApp();

    expect(screen.getAllByText('€1,234.56')).toHaveLength(2);
  });

  test('a history of 10,000 transactions mounts only the rows near the screen', async () => {
    const items = Array.from({ length: 10_000 }, (_, index) => ({
      ...transaction,
      id: String(index),
      note: `Note ${index}`,
    }));
    stubRoute('/transactions', () => Response.json({ items }));

    await launchUnlockedApp('/transactions');
    await flushUpdates();

    expect(screen.getByText('Note 0')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Note \d+$/).length).toBeLessThan(30);
  });

  test('a press on the PIN pad renders no key again', async () => {
    await storeSession();
    await launchApp();

    const labels = await listRenderedControls(KEYPAD_LABELS, () => pressControl('7'));

    expect(screen.getByLabelText(/^1 of 6/)).toBeOnTheScreen();
    expect(labels).toEqual([]);
  });

  test('a press on the dial pad renders no key again', async () => {
    await launchUnlockedApp('/calls');

    const labels = await listRenderedControls([...'0123456789*#'], () => pressControl('7'));

    expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
    expect(labels).toEqual([]);
  });

  test('a press on the amount keypad renders no key again', async () => {
    await storeQueries([[['wallet'], wallet]]);
    await launchUnlockedApp('/exchange');

    const labels = await listRenderedControls(KEYPAD_LABELS, () => pressControl('7'));

    expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
    expect(labels).toEqual([]);
  });
});
