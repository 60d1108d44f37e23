import * as Device from 'expo-device';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { getDeviceTimeZone } from '@/config/device';
import { getLanguage, i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import {
  type ApiClient,
  type ApiResult,
  callApi,
  hasErrorCode,
  type Profile,
  type Schemas,
} from '@/services/api';
import { requestCodeChallenge } from '@/services/api/codeChallenge';
import { startSession } from '@/services/session';
import { usePreferencesStore } from '@/store/preferencesStore';
import { showToast } from '@/store/toastStore';

import { type Activation, useOnboardingStore } from './onboardingStore';

export async function requestSignInCode(
  channel: Schemas['ContactChannel'],
  destination: string,
): Promise<void> {
  const request = { channel, destination, language: getLanguage() };
  const challenge = await requestCodeChallenge((api) => api.POST('/auth/code', { body: request }));
  useOnboardingStore.setState({ challenge: { ...challenge, request } });
}

export async function verifySignInCode(challengeId: string, code: string): Promise<void> {
  const body = { challengeId, code, deviceName: Device.modelName ?? Device.osName ?? Platform.OS };
  const session = await callApi((api) => api.POST('/auth/verify', { body }));
  useOnboardingStore.setState({ session });
  router.replace(session.nextStep === 'register' ? '/create-profile' : '/enter-pin');
}

export function restartExpiredSignIn(): void {
  router.dismissTo('/welcome');
  showToast(i18n.t('onboarding.welcome.expired'));
}

/** Returns to the step at which the user can correct `error`, if that is an earlier one. */
function returnToFailedStep(error: unknown): void {
  if (hasErrorCode(error, 'unauthenticated')) {
    restartExpiredSignIn();
  } else if (hasErrorCode(error, 'account_exists')) {
    router.dismissTo('/welcome');
    showToast(i18n.t('account_exists', { ns: 'errors' }));
  } else if (hasErrorCode(error, 'handle_taken')) {
    router.dismissTo('/create-profile');
    showToast(i18n.t('handle_taken', { ns: 'errors' }));
  }
}

/** Calls the API with the token of a pending session. */
async function callPendingApi<Data>(
  accessToken: string,
  sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
): Promise<Data> {
  try {
    return await callApi(sendRequest, { accessToken });
  } catch (error) {
    returnToFailedStep(error);
    throw error;
  }
}

export async function checkHandleAvailability(
  handle: string,
  accessToken: string,
): Promise<boolean> {
  const { isAvailable } = await callPendingApi(accessToken, (api) =>
    api.GET('/auth/handles/{handle}', { params: { path: { handle } } }),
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
    return callPendingApi(token, (api) => api.POST('/auth/register', { body }));
  }
  return callPendingApi(token, (api) => api.POST('/auth/pin/verify', { body: { pin } }));
}

/** The session is active by now, so the earlier steps leave the history. */
function openOffer(route: '/recovery-offer' | '/fingerprint-offer', activation: Activation): void {
  useOnboardingStore.setState({ activation });
  if (router.canDismiss()) router.dismissAll();
  router.replace(route);
}

export function offerRecoveryCode(activation: Activation): void {
  openOffer('/recovery-offer', activation);
}

/** Adopts the account's language, then offers the fingerprint if the phone has one. */
export async function completeSignIn(activation: Activation): Promise<void> {
  const { token, profile, pin } = activation;
  if (profile.language !== getLanguage())
    usePreferencesStore.setState({ language: profile.language });
  if (await getAdapters().biometrics.isAvailable()) openOffer('/fingerprint-offer', activation);
  else await startSession(token, profile, pin);
}

/** Registers with the PIN or verifies it. A new account is offered a recovery code. */
export async function submitSignInPin(
  session: Schemas['PendingSession'],
  pin: string,
): Promise<void> {
  const activation = { token: session.token, profile: await activateSession(session, pin), pin };
  if (session.nextStep === 'register') offerRecoveryCode(activation);
  else await completeSignIn(activation);
}
