import type { TFunction } from 'i18next';

import type { Money, Schemas } from '@/services/api';
import type { Tone } from '@/theme';
import { getUserFirstName } from '@/utils/userNames';

import type { MoneyRequest } from './queries';

const DAY_MS = 86_400_000;

const STATUS_TONES: Record<Schemas['MoneyRequestStatus'], Tone> = {
  open: 'warning',
  paid: 'success',
  partly_paid: 'primary',
  declined: 'error',
  cancelled: 'neutral',
  expired: 'neutral',
};

/** Returns the part that `userId` has in `request`. A payer sees only the own share as the amount. */
export function getUserPosition(request: MoneyRequest, userId: string) {
  const ownShare = request.shares.find(({ payer }) => payer.id === userId);
  const isRequester = request.requester.id === userId;
  return {
    isRequester,
    isPayer: ownShare !== undefined,
    amount: { ...request.total, amountMinor: (ownShare ?? request.total).amountMinor },
    status: (ownShare ?? request).status,
    canPay: ownShare?.status === 'open',
    canCancel: isRequester && request.status === 'open',
  };
}

/** Returns what `userId` still has to pay or, as the requester, to receive. */
export function getOutstandingAmount(
  { requester, shares, total }: MoneyRequest,
  userId: string,
): Money {
  const amountMinor = shares
    .filter(({ status, payer }) => status === 'open' && [requester.id, payer.id].includes(userId))
    .reduce((sumMinor, share) => sumMinor + share.amountMinor, 0);
  return { currency: total.currency, amountMinor };
}

export function getRequesterShareMinor({ total, shares }: MoneyRequest): number {
  return shares.reduce((restMinor, share) => restMinor - share.amountMinor, total.amountMinor);
}

/** Returns the payer of a request that is not a split bill. */
export function getSolePayer({ shares: [share], total }: MoneyRequest) {
  return share?.amountMinor === total.amountMinor ? share.payer : undefined;
}

export function describeHeading(request: MoneyRequest, userId: string, t: TFunction): string {
  const { isRequester, isPayer, status } = getUserPosition(request, userId);
  const name = getUserFirstName(request.requester, t);
  if (!getSolePayer(request))
    return t(isPayer ? 'moneyRequests.yourShare' : 'moneyRequests.splitBill');
  if (isRequester) return t('moneyRequests.youRequested');
  return t(status === 'open' ? 'moneyRequests.userRequests' : 'moneyRequests.userRequested', {
    name,
  });
}

export function describeStatus(request: MoneyRequest, userId: string, t: TFunction) {
  const { status } = getUserPosition(request, userId);
  const tone = STATUS_TONES[status];
  if (status !== 'open') return { tone, label: t(`moneyRequests.statuses.${status}`) };
  const count = Math.floor((Date.parse(request.expiresAt) - Date.now()) / DAY_MS);
  return {
    tone,
    label: count > 0 ? t('moneyRequests.daysLeft', { count }) : t('moneyRequests.lastDay'),
  };
}

/** Returns the other user, or undefined for the requester of a split bill. */
export function getCounterparty(request: MoneyRequest, userId: string) {
  return request.requester.id === userId ? getSolePayer(request) : request.requester;
}
