import { callApi } from '@/services/api';

import { invalidateSecurityQueries } from './queries';

/** Returns the `callApi` options of an operation that requires the PIN and accepts no fingerprint. */
export function createPinOptions(pin: string) {
  return { createHeaders: () => Promise.resolve({ 'X-Payment-Pin': pin }) };
}

/** `accessToken` is required until the sign-in has stored its session. */
export async function createRecoveryCode(pin: string, accessToken?: string): Promise<string> {
  const { code } = await callApi((api) => api.POST('/me/recovery-code'), {
    ...createPinOptions(pin),
    accessToken,
  });
  void invalidateSecurityQueries();
  return code;
}
