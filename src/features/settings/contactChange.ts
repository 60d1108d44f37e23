import { createPinOptions } from '@/features/security';
import { profileQuery } from '@/hooks/useProfile';
import { callApi, type Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';

/** `pin` stays in memory, because a resend must present it again. */
export type ContactChallenge = { id: string; pin: string; resendAtMs: number };

export async function requestContactCode(
  body: Schemas['ContactChange'],
  pin: string,
): Promise<ContactChallenge> {
  const { challengeId, resendAfterSeconds } = await callApi(
    (api) => api.POST('/me/contact/code', { body }),
    createPinOptions(pin),
  );
  return { id: challengeId, pin, resendAtMs: Date.now() + resendAfterSeconds * 1000 };
}

export async function confirmContactChange(body: Schemas['CodeConfirmation']): Promise<void> {
  const profile = await callApi((api) => api.PUT('/me/contact', { body }));
  queryClient.setQueryData(profileQuery.queryKey, profile);
}
