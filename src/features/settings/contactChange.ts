import { createPinOptions } from '@/features/security';
import { profileQuery } from '@/hooks/useProfile';
import { callApi, type Schemas } from '@/services/api';
import { type CodeChallenge, requestCodeChallenge } from '@/services/api/codeChallenge';
import { queryClient } from '@/services/queryClient';

/** `pin` stays in memory, because a resend must present it again. */
export type ContactChallenge = CodeChallenge & { pin: string };

export async function requestContactCode(
  body: Schemas['ContactChange'],
  pin: string,
): Promise<ContactChallenge> {
  const challenge = await requestCodeChallenge(
    (api) => api.POST('/me/contact/code', { body }),
    createPinOptions(pin),
  );
  return { ...challenge, pin };
}

export async function confirmContactChange(body: Schemas['CodeConfirmation']): Promise<void> {
  const profile = await callApi((api) => api.PUT('/me/contact', { body }));
  queryClient.setQueryData(profileQuery.queryKey, profile);
}
