import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Dialler } from '@/features/calls/dialler/Dialler';
import { EndedCallControls } from '@/features/calls/inCall/CallControls';
import { CallOutcomeDetails } from '@/features/calls/inCall/CallOutcomeDetails';
import type { ActiveCall } from '@/features/calls/session/callStore';
import { ProfileContext } from '@/hooks/useProfile';
import { ApiError } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/store/sessionStore';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { createProblemResponse, profile, stubServer } from '../../support/fixtures';
import { createCall } from './callFixtures';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), navigate: jest.fn() } }));

const PHONE_NUMBER = '+63255500142';

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(500));

async function renderElement(element: ReactElement): Promise<void> {
  render(
    <QueryClientProvider client={queryClient}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ProfileContext value={profile}>
          <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
        </ProfileContext>
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
  await flushUpdates();
}

async function pressControl(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers();
  stubServer(() => new Promise(() => undefined));
  useSessionStore.setState({ isLocked: false });
});
afterEach(() => jest.useRealTimers());

describe('dialler', () => {
  test('opens the system dialler for an emergency number', async () => {
    await renderElement(<Dialler characters="112" onChange={jest.fn()} />);

    await pressControl('Call');

    expect(fakeDevice.systemDiallerNumbers).toEqual(['112']);
  });

  test('takes the number of a picked contact', async () => {
    const onChange = jest.fn();
    await renderElement(<Dialler characters="" onChange={onChange} />);

    await pressControl('Choose a contact');

    expect(onChange).toHaveBeenCalledWith('+491713920012');
  });

  test('explains a number without a rate', async () => {
    stubServer(() => createProblemResponse(404, 'call_rate_not_found'));

    await renderElement(<Dialler characters={PHONE_NUMBER} onChange={jest.fn()} />);

    expect(screen.getByText('We can’t call this destination yet.')).toBeOnTheScreen();
  });

  test('opens the purchase for zero credit before the rate has loaded', async () => {
    queryClient.setQueryData(['callAccount'], {
      credit: { currency: 'EUR', amountMinor: 0 },
      phoneLink: { phoneNumber: '+491713920012' },
    });
    await renderElement(<Dialler characters={PHONE_NUMBER} onChange={jest.fn()} />);

    await pressControl('Call');

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/call-credit',
      params: { number: PHONE_NUMBER },
    });
  });
});

describe('ended call', () => {
  const busyCall: ActiveCall = {
    id: 'call-id',
    target: { kind: 'pstn', phoneNumber: PHONE_NUMBER },
    phase: 'calling',
    audioState: 'connecting',
    outcome: 'busy',
    record: createCall({ status: 'busy', minutePrice: { currency: 'EUR', amountMinor: 12 } }),
    isMicrophoneDenied: false,
    isMuted: false,
    isSpeakerOn: false,
    isMinimized: false,
  };

  test('says that an unanswered phone call was free', async () => {
    await renderElement(<CallOutcomeDetails call={busyCall} />);

    expect(screen.getByText('You weren’t charged.')).toBeOnTheScreen();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with isLocked=%s has %d controls that call again', async (isLocked, expectedCount) => {
    useSessionStore.setState({ isLocked });

    await renderElement(<EndedCallControls call={busyCall} />);

    expect(screen.queryAllByLabelText('Call again')).toHaveLength(expectedCount);
  });

  // A single control would be centred over the dialler's call button.
  test('keeps Close second after a completed phone call', async () => {
    await renderElement(<EndedCallControls call={{ ...busyCall, outcome: 'completed' }} />);

    expect(screen.getAllByRole('button')[1]).toHaveAccessibleName('Close');
  });

  test('opens number linking if the server has no link', async () => {
    const error = new ApiError('phone_link_required', { detail: 'no link' });
    await renderElement(<EndedCallControls call={{ ...busyCall, outcome: 'failed', error }} />);

    await pressControl('Link my number');

    expect(router.navigate).toHaveBeenCalledWith('/phone-link');
  });
});
