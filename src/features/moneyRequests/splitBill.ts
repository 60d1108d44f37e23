import type { Schemas, UserSummary } from '@/services/api';

export type PayerSelection = { payers: UserSummary[]; isRequesterIncluded: boolean };

type Split = Required<Pick<Schemas['MoneyRequestDraft'], 'shares' | 'requesterShareMinor'>>;

export function selectSolePayer(payer: UserSummary): PayerSelection {
  return { payers: [payer], isRequesterIncluded: false };
}

export function countParticipants({ payers, isRequesterIncluded }: PayerSelection): number {
  return payers.length + Number(isRequesterIncluded);
}

/**
 * Divides `totalMinor` into shares that add up exactly and differ by at most one minor unit. The
 * requester is the first to bear an extra unit. Returns undefined if a share would be zero.
 */
export function splitBill(totalMinor: number, selection: PayerSelection): Split | undefined {
  const participantCount = countParticipants(selection);
  if (totalMinor < participantCount) return undefined;
  const remainderMinor = totalMinor % participantCount;
  const baseShareMinor = (totalMinor - remainderMinor) / participantCount;
  const getShareMinor = (index: number) => baseShareMinor + Number(index < remainderMinor);

  const { payers, isRequesterIncluded } = selection;
  return {
    requesterShareMinor: isRequesterIncluded ? getShareMinor(0) : 0,
    shares: payers.map(({ id }, index) => ({
      payerId: id,
      amountMinor: getShareMinor(index + Number(isRequesterIncluded)),
    })),
  };
}
