import { router } from 'expo-router';

import { useOnboardingStore } from '@/features/onboarding/onboardingStore';
import { submitSignInPin } from '@/features/onboarding/signIn';
import { usePreferencesStore } from '@/store/preferencesStore';
import { getAccessToken } from '@/store/sessionStore';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { createProblemResponse, PIN, profile, stubServer } from '../../support/fixtures';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));

const token = 'pending-token';

beforeEach(() => {
  jest.clearAllMocks();
  fakeDevice.hasBiometrics = false;
});

test.each([
  ['unauthenticated', '/welcome', 401],
  ['account_exists', '/welcome', 409],
  ['handle_taken', '/create-profile', 409],
])('a registration rejected with %s returns to %s', async (code, expectedRoute, status) => {
  stubServer(() => createProblemResponse(status, code));
  useOnboardingStore.setState({
    profileForm: { displayName: 'Nina', handle: 'nina', homeCountry: 'DE' },
  });

  await expect(submitSignInPin({ token, nextStep: 'register' }, PIN)).rejects.toThrow(code);

  expect(router.dismissTo).toHaveBeenCalledWith(expectedRoute);
});

test('a new device stays signed out after a wrong PIN', async () => {
  stubServer(() => createProblemResponse(403, 'pin_incorrect'));

  await expect(submitSignInPin({ token, nextStep: 'verify_pin' }, PIN)).rejects.toThrow(
    'pin_incorrect',
  );

  expect(getAccessToken()).toBeUndefined();
});

test('a new device adopts the language of the profile', async () => {
  stubServer(() => Response.json({ ...profile, language: 'de' }));

  await submitSignInPin({ token, nextStep: 'verify_pin' }, PIN);

  expect(usePreferencesStore.getState().language).toBe('de');
});
