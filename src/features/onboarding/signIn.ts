import * as Device from 'expo-device';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { getDeviceTimeZone } from '@/config/device';
import { getLanguage } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { callApi, type Profile, type Schemas } from '@/services/api';
import { startSession } from '@/services/session';

import { useOnboardingStore } from './onboardingStore';

export async function requestSignInCode(
  channel: Schemas['ContactChannel'],
  destination: string,
): Promise<void> {
  const request = { channel, destination, language: getLanguage() };
  const { challengeId, resendAfterSeconds } = await callApi((api) =>
    api.POST('/auth/code', { body: request }),
  );
  useOnboardingStore.setState({
    challenge: { id: challengeId, request, resendAtMs: Date.now() + resendAfterSeconds * 1000 },
  });
}

export async function verifySignInCode(challengeId: string, code: string): Promise<void> {
  const body = { challengeId, code, deviceName: Device.modelName ?? Device.osName ?? Platform.OS };
  const session = await callApi((api) => api.POST('/auth/verify', { body }));
  useOnboardingStore.setState({ session });
  router.replace(session.nextStep === 'register' ? '/create-profile' : '/enter-pin');
}

export async function checkHandleAvailability(
  handle: string,
  accessToken: string,
): Promise<boolean> {
  const { isAvailable } = await callApi(
    (api) => api.GET('/auth/handles/{handle}', { params: { path: { handle } } }),
    { accessToken },
  );
  return isAvailable;
}

function activateSession(
  { token, nextStep }: Schemas['PendingSession'],
  pin: string,
): Promise<Profile> {
  const { profileForm } = useOnboardingStore.getState();
  if (nextStep === 'register' && profileForm) {
    const body = { ...profileForm, pin, timeZone: getDeviceTimeZone(), language: getLanguage() };
    return callApi((api) => api.POST('/auth/register', { body }), { accessToken: token });
  }
  return callApi((api) => api.POST('/auth/pin/verify', { body: { pin } }), { accessToken: token });
}

/** Registers or verifies the PIN, then offers the fingerprint if the phone has one. */
export async function submitSignInPin(
  session: Schemas['PendingSession'],
  pin: string,
): Promise<void> {
  const profile = await activateSession(session, pin);
  if (await getAdapters().biometrics.isAvailable()) {
    useOnboardingStore.setState({ activation: { token: session.token, profile, pin } });
    router.dismissAll();
    router.replace('/fingerprint-offer');
  } else {
    await startSession(session.token, profile, pin);
  }
}
