import type { TFunction } from 'i18next';

import { getFirstName } from './text';

/** The server gives this reserved handle, and an English name, to every closed account. */
const CLOSED_HANDLE = 'closed';

type NamedUser = { displayName: string; handle: string };

export function isClosedUser(user: NamedUser | undefined): boolean {
  return user?.handle === CLOSED_HANDLE;
}

export function getUserName(user: NamedUser, t: TFunction): string {
  return isClosedUser(user) ? t('closure.closedUser') : user.displayName;
}

export function getUserFirstName(user: NamedUser, t: TFunction): string {
  return isClosedUser(user) ? t('closure.closedUser') : getFirstName(user.displayName);
}
